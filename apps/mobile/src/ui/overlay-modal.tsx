import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type OverlayModalProps = { isVisible: boolean; label: string; onClose: () => void; children: ReactNode };

/** False while another route covers the screen. A modal's window would cover that route, even the ringing screen. */
export const ShowsModalsContext = createContext(true);

/** A transparent edge-to-edge window. Android's back action calls `onClose`. */
export function OverlayModal({ isVisible, label, onClose, children }: OverlayModalProps): ReactElement {
  const showsModals = use(ShowsModalsContext);
  return (
    <Modal
      visible={isVisible && showsModals}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* An Android modal is a separate native root, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
