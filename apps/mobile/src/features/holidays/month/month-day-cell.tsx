import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { formatCellDate, getCellDetail, getTimeOffName } from '@/common/day-cell-content';
import { describeDayAgenda, type DayAgenda } from '@/domain/day-agenda';
import { getDayOfMonth, type LocalDate } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { DayCell, type DayCellVariant } from '@/ui/day-cell';

export const DAY_ICONS = { holiday: Sun, dayOff: TreePalm, skipped: AlarmClockOff };
const SILENCE_SYMBOLS = { ...DAY_ICONS, other: '' };

function getCellVariant(agenda: DayAgenda): DayCellVariant {
  if (getTimeOffName(agenda) !== null) return 'dayOff';
  return agenda.firstRingTime === null ? 'plain' : 'tonal';
}

export function MonthDayCell({ date }: { date: LocalDate }): ReactElement {
  const agenda = useAtomValue(agendaGetterAtom)(date);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const isToday = date === useAtomValue(todayAtom);

  const description = describeDayAgenda(agenda, formatCellDate(date), uses24HourFormat);
  return (
    <DayCell
      label={isToday ? `${description}, today` : description}
      dayOfMonth={getDayOfMonth(date)}
      variant={getCellVariant(agenda)}
      detail={getCellDetail(agenda, SILENCE_SYMBOLS, uses24HourFormat)}
      isOutlined={isToday}
      onPress={() => router.navigate(`/day/${date}`)}
    />
  );
}
