import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks its children above the keyboard. It must start at the top of the window. Android needs the padding too,
 * because an edge-to-edge window is not resized.
 */
export function KeyboardAvoidingContainer({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset that the children already pad.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
