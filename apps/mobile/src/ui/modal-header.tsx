import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { spacing } from './tokens';

const NAVIGATION_BUTTONS = {
  close: { icon: X, label: 'Close' },
  back: { icon: ArrowLeft, label: 'Back' },
};

type ModalHeaderProps = {
  title: string;
  onClose: () => void;
  navigation?: keyof typeof NAVIGATION_BUTTONS;
  action?: ReactNode;
};

export function ModalHeader({ title, onClose, navigation = 'close', action }: ModalHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={onClose} />
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
