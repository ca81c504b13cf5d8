import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { playHaptic } from './haptics';
import { Pressable } from './pressable';
import { useTheme } from './theme';
import { radii } from './tokens';
import { useSelectionProgress } from './use-selection-progress';

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSelectionProgress(value);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.surfaceRaised, colors.accent]),
    borderColor: interpolateColor(progress.get(), [0, 1], [colors.textSecondary, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.textSecondary, colors.onAccent]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [2.5, 22.5]) },
      { scale: interpolate(progress.get(), [0, 1], [2 / 3, 1]) },
    ],
  }));

  function toggleValue(): void {
    playHaptic('toggle');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}

      onPress={toggleValue}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: 52, borderRadius: radii.pill },
  track: { height: 32, justifyContent: 'center', borderWidth: 1.5, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
