import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { playHaptic } from './haptics';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { useSelectionProgress } from './use-selection-progress';

export type ChipOption<Value> = { value: Value; label: string; accessibleName?: string };

export const SELECTED_CHIP_RADIUS = 22;
const DEFAULT_RADIUS = 14;

type ChipProps = {
  role: 'radio' | 'checkbox';
  option: ChipOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
  leftRadius?: number;
  rightRadius?: number;
  style?: ViewProps['style'];
};

/** One option of a selection control. Its corners morph into a pill when it is selected. */
export function Chip({
  role,
  option,
  isSelected,
  onPress,
  leftRadius = DEFAULT_RADIUS,
  rightRadius = DEFAULT_RADIUS,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSelectionProgress(isSelected);
  const shapeStyle = useAnimatedStyle(() => {
    const left = interpolate(progress.get(), [0, 1], [leftRadius, SELECTED_CHIP_RADIUS]);
    const right = interpolate(progress.get(), [0, 1], [rightRadius, SELECTED_CHIP_RADIUS]);
    return {
      backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.surfaceRaised, colors.accent]),
      borderTopLeftRadius: left,
      borderBottomLeftRadius: left,
      borderTopRightRadius: right,
      borderBottomRightRadius: right,
    };
  });

  function selectOption(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={option.accessibleName ?? option.label}
      aria-checked={isSelected}
      onPress={selectOption}
      style={[styles.target, style]}
    >
      <Animated.View style={[styles.shape, shapeStyle]}>
        <Text variant="label" color={isSelected ? 'onAccent' : 'text'} align="center">
          {option.label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 3, borderRadius: radii.badge },
  shape: {
    flexGrow: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
});
