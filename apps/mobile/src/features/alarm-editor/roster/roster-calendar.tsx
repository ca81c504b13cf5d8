import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarGrid } from '@/common/calendar-grid';
import { formatCellDate } from '@/common/day-cell-content';
import { formatMonth, formatTime, getTimeParts } from '@/domain/format';
import { getDayOfMonth, type LocalDate, type LocalTime } from '@/domain/local-time';
import type { Roster } from '@/domain/roster';
import { getRosterTime } from '@/domain/roster-changes';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { DayCell } from '@/ui/day-cell';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { listCalendarMonths } from './calendar-months';

type RosterCalendarProps = {
  roster: Roster;
  alarmTime: LocalTime;
  /** Days with this time are highlighted. */
  selectedTime: LocalTime;
  hasSeveralTimes: boolean;
  onPressDay: (date: LocalDate) => void;
};

export function RosterCalendar({
  roster,
  alarmTime,
  selectedTime,
  hasSeveralTimes,
  onPressDay,
}: RosterCalendarProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  // Day and night shifts can have the same digits, so a roster with several times adds am or pm on a second line.
  const showsPeriod = !uses24HourFormat && hasSeveralTimes;

  function formatDetail(time: LocalTime | null): string {
    if (time === null) return 'Off';
    const { digits, period } = getTimeParts(time, uses24HourFormat);
    return showsPeriod ? `${digits}\n${period}` : digits;
  }

  function renderDay(date: LocalDate): ReactElement {
    const time = getRosterTime(roster, date, alarmTime);
    const workDayVariant = time === selectedTime ? 'accent' : 'tonal';
    return (
      <DayCell
        label={`${formatCellDate(date)}, ${time === null ? 'off' : formatTime(time, uses24HourFormat)}`}
        dayOfMonth={getDayOfMonth(date)}
        detail={formatDetail(time)}
        variant={time === null ? 'plain' : workDayVariant}
        isOutlined={date === today}
        onPress={() => onPressDay(date)}
        style={showsPeriod && styles.tallCell}
      />
    );
  }

  return (
    <>
      {listCalendarMonths(roster, today).map((month) => (
        <View key={month.startDate} style={styles.month}>
          <Text role="heading" weight="semibold">
            {formatMonth(month.startDate)}
          </Text>
          <View style={styles.grid}>
            <CalendarGrid {...month} renderDay={renderDay} />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.sm, marginTop: spacing.sm },
  // Extends into the panel's padding, which gives the seven columns 48 dp each on a 390 dp screen.
  grid: { marginHorizontal: -spacing.md },
  tallCell: { flexGrow: 1, minHeight: 68, justifyContent: 'flex-start' },
});
