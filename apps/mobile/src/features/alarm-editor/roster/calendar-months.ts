import { addDays, addMonths, countDaysBetween, getMonthStart, getWeekStart, type LocalDate } from '@/domain/local-time';
import type { Roster } from '@/domain/roster';

/** The inclusive dates that the calendar shows of one month. */
export type CalendarMonth = { startDate: LocalDate; endDate: LocalDate };

/** Returns the first date of the cycle that contains `today`, or `startDate` if that is still to come. */
function getCycleStartDate({ startDate, days }: Roster, today: LocalDate): LocalDate {
  const elapsedDayCount = Math.max(0, countDaysBetween(startDate, today));
  return addDays(startDate, elapsedDayCount - (elapsedDayCount % days.length));
}

/** Covers one whole cycle and the week in which the next one starts, so that the repeat is visible. */
export function listCalendarMonths(roster: Roster, today: LocalDate): CalendarMonth[] {
  const firstDate = getCycleStartDate(roster, today);
  const lastDate = addDays(getWeekStart(addDays(firstDate, roster.days.length)), 6);

  const months: CalendarMonth[] = [];
  let startDate = firstDate;
  while (startDate <= lastDate) {
    const nextMonthStart = addMonths(getMonthStart(startDate), 1);
    months.push({ startDate, endDate: nextMonthStart > lastDate ? lastDate : addDays(nextMonthStart, -1) });
    startDate = nextMonthStart;
  }
  return months;
}
