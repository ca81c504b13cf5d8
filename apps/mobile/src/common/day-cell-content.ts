import type { LucideIcon } from 'lucide-react-native';

import type { DayAgenda } from '@/domain/day-agenda';
import { formatCompactTime, getMonthName, getWeekdayName } from '@/domain/format';
import { getDayOfMonth, getWeekday, type LocalDate } from '@/domain/local-time';

/** What a cell shows in place of a time, by the reason for its silence. */
type SilenceSymbols = Record<'holiday' | 'dayOff' | 'skipped' | 'other', LucideIcon | string>;

/** "Monday, February 1". The day comes last, so that a cell's name contains its visible text (WCAG 2.5.3). */
export function formatCellDate(date: LocalDate): string {
  return `${getWeekdayName(getWeekday(date))}, ${getMonthName(date)} ${getDayOfMonth(date)}`;
}

/** Returns the name of the day off or holiday that is in force on the agenda's date, or null on a work day. */
export function getTimeOffName({ dayOffName, holidayName }: DayAgenda): string | null {
  return dayOffName ?? holidayName;
}

/** Returns the first ring time of the agenda, or one of `symbols` if nothing rings. */
export function getCellDetail(
  agenda: DayAgenda,
  symbols: SilenceSymbols,
  uses24HourFormat: boolean,
): LucideIcon | string {
  if (agenda.firstRingTime !== null) return formatCompactTime(agenda.firstRingTime, uses24HourFormat);
  if (agenda.holidayName !== null) return symbols.holiday;
  if (agenda.dayOffName !== null) return symbols.dayOff;
  const isSkipped = agenda.entries.some(({ day }) => day.cause === 'override' && day.time === null);
  return isSkipped ? symbols.skipped : symbols.other;
}
