import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShortWeekdayName } from '@/domain/format';
import { getDayOfMonth, getWeekday, type LocalDate } from '@/domain/local-time';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing, tones } from '@/ui/tokens';

export const DATE_TILE_WIDTH = 48;
const MAX_FONT_SCALE = 1.2;

/** A null `date` has not been announced. */
export function DateTile({ date, isDayOff }: { date: LocalDate | null; isDayOff: boolean }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isDayOff ? tones.dayOff : tones.info;
  const textProps = { color: foreground, weight: 'bold', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {date === null ? (
        <Icon icon={CalendarClock} color={foreground} size={22} />
      ) : (
        <>
          <Text variant="caption" {...textProps}>
            {getShortWeekdayName(getWeekday(date)).toUpperCase()}
          </Text>
          <Text variant="subheading" {...textProps} style={styles.dayOfMonth}>
            {getDayOfMonth(date)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: DATE_TILE_WIDTH,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  dayOfMonth: { marginTop: -spacing.xxs },
});
