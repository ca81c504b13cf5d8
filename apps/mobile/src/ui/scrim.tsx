import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** Dims the screen behind an overlay. It takes no focus: keyboards and screen readers use the overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
