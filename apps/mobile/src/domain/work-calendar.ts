import type { Holiday } from '@workday-alarm/holiday-api';

import type { DayOffDraft } from './day-off';
import { fromDayNumber, toDayNumber, type LocalDate } from './local-time';

/** How far back the calendar and overrides reach: a silent run can end up to one roster cycle before its next ring. */
export const HISTORY_DAY_COUNT = 60;

export type CalendarDay = {
  dayNumber: number;
  /** The first holiday on the date that is not ignored. */
  holidayName: string | null;
  dayOffName: string | null;
};

/** Every date that is a holiday or a personal day off. */
export type WorkCalendar = ReadonlyMap<LocalDate, CalendarDay>;

type WorkCalendarInput = {
  holidays: readonly Holiday[];
  ignoredHolidayIds: readonly string[];
  daysOff: readonly DayOffDraft[];
  today: LocalDate;
};

export function buildWorkCalendar({ holidays, ignoredHolidayIds, daysOff, today }: WorkCalendarInput): WorkCalendar {
  const calendar = new Map<LocalDate, CalendarDay>();
  const firstDayNumber = toDayNumber(today) - HISTORY_DAY_COUNT;
  const firstDate = fromDayNumber(firstDayNumber);

  for (const { id, date, name } of holidays) {
    if (date < firstDate || calendar.has(date) || ignoredHolidayIds.includes(id)) continue;
    calendar.set(date, { dayNumber: toDayNumber(date), holidayName: name, dayOffName: null });
  }

  for (const { name, startDate, endDate } of daysOff) {
    if (endDate < firstDate) continue;
    const endDayNumber = toDayNumber(endDate);
    for (let dayNumber = Math.max(toDayNumber(startDate), firstDayNumber); dayNumber <= endDayNumber; dayNumber++) {
      const date = fromDayNumber(dayNumber);
      const day = calendar.get(date);
      calendar.set(date, { dayNumber, holidayName: day?.holidayName ?? null, dayOffName: day?.dayOffName ?? name });
    }
  }
  return calendar;
}
