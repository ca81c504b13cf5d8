import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** The second tap of a double tap on the opening control lands on the scrim. */
const DOUBLE_TAP_INTERVAL_MS = 350;

/** Dims the screen behind an overlay. It takes no focus: keyboards and screen readers use the overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const [acceptsPress, setAcceptsPress] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsPress(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={acceptsPress ? onPress : undefined}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
