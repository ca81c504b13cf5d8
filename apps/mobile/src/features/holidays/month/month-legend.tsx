import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing, type ColorRole } from '@/ui/tokens';

import { DAY_ICONS } from './month-day-cell';

const LEGEND_ENTRIES: { label: string; icon: LucideIcon; color: ColorRole }[] = [
  { label: 'Rings', icon: AlarmClock, color: 'accentText' },
  { label: 'Holiday', icon: DAY_ICONS.holiday, color: 'dayOff' },
  { label: 'Day off', icon: DAY_ICONS.dayOff, color: 'dayOff' },
  { label: 'Skipped', icon: DAY_ICONS.skipped, color: 'textSecondary' },
];

/** Hidden from screen readers, because each cell's name says the same in words. */
export function MonthLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({ label, icon, color }) => (
        <View key={label} style={styles.entry}>
          <Icon icon={icon} color={color} size={14} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
