import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from './theme';

/** Dims the screen behind an overlay. It is hidden from screen readers, which use the overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
