import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShortWeekdayName } from '@/domain/format';
import { countDaysBetween, getWeekStart, listDates, WEEKDAYS, type LocalDate } from '@/domain/local-time';
import { DAY_CELL_MAX_FONT_SCALE } from '@/ui/day-cell';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type CalendarGridProps = {
  /** Both dates are inclusive. The other cells of their weeks stay empty. */
  startDate: LocalDate;
  endDate: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
};

export function CalendarGrid({ startDate, endDate, renderDay }: CalendarGridProps): ReactElement {
  const firstMonday = getWeekStart(startDate);
  const weekCount = Math.floor(countDaysBetween(firstMonday, endDate) / 7) + 1;
  const dates = listDates(firstMonday, weekCount * 7);
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) => dates.slice(weekIndex * 7, weekIndex * 7 + 7));

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.header]}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {getShortWeekdayName(weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {date >= startDate && date <= endDate && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xxs },
  header: { marginBottom: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xxs },
  cell: { flex: 1, minWidth: 0 },
});
