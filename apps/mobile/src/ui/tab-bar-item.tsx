import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useSelectionProgress } from './use-selection-progress';

export type Tab = { label: string; icon: LucideIcon };

type TabBarItemProps = Tab & { isSelected: boolean; onPress: () => void };

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSelectionProgress(isSelected);
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleX: interpolate(progress.get(), [0, 1], [0.5, 1]) }],
  }));

  return (
    <Pressable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={styles.iconContainer}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.indicator,
            { backgroundColor: colors.accentContainer },
            indicatorStyle,
          ]}
        />
        <Icon icon={icon} color={isSelected ? 'accentText' : 'textSecondary'} size={22} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6, borderRadius: radii.card },
  iconContainer: { width: 64, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { borderRadius: radii.pill },
});
