import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ComponentProps, ReactElement } from 'react';

import { describeDayAgenda, type DayAgenda } from '@/domain/day-agenda';
import { formatCompactTime, getMonthName, getWeekdayName } from '@/domain/format';
import { getDayOfMonth, getWeekday, type LocalDate } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { DayCell } from '@/ui/day-cell';

import { getTimeOffName } from '../row-text';

export const DAY_ICONS = { holiday: Sun, dayOff: TreePalm, skipped: AlarmClockOff };

type CellProps = ComponentProps<typeof DayCell>;

function getCellVariant(agenda: DayAgenda): CellProps['variant'] {
  if (getTimeOffName(agenda) !== null) return 'dayOff';
  return agenda.firstRingTime === null ? 'plain' : 'tonal';
}

function getCellDetail(agenda: DayAgenda, uses24HourFormat: boolean): CellProps['detail'] {
  if (agenda.firstRingTime !== null) return formatCompactTime(agenda.firstRingTime, uses24HourFormat);
  if (agenda.holidayName !== null) return DAY_ICONS.holiday;
  if (agenda.dayOffName !== null) return DAY_ICONS.dayOff;
  const isSkipped = agenda.entries.some(({ day }) => day.cause === 'override' && day.time === null);
  return isSkipped ? DAY_ICONS.skipped : '';
}

export function MonthDayCell({ date }: { date: LocalDate }): ReactElement {
  const agenda = useAtomValue(agendaGetterAtom)(date);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const isToday = date === useAtomValue(todayAtom);
  const dateText = `${getWeekdayName(getWeekday(date))}, ${getMonthName(date)} ${getDayOfMonth(date)}`;
  const description = describeDayAgenda(agenda, dateText, uses24HourFormat);
  return (
    <DayCell
      label={isToday ? `${description}, today` : description}
      dayOfMonth={getDayOfMonth(date)}
      variant={getCellVariant(agenda)}
      detail={getCellDetail(agenda, uses24HourFormat)}
      isOutlined={isToday}
      onPress={() => router.navigate(`/day/${date}`)}
    />
  );
}
