import type { Advisory, Holiday } from '@workday-alarm/holiday-api';

import type { DayOff } from '@/domain/day-off';
import { addMonths, getYear, type LocalDate } from '@/domain/local-time';

import { getAdvisoryDayOffName } from './advisory-name';

const UPCOMING_MONTH_COUNT = 12;

export type CalendarSources = {
  holidays: readonly Holiday[];
  advisories: readonly Advisory[];
  daysOff: readonly DayOff[];
};

/** `date` is the date under which the entry is listed. */
export type DatedEntry = { key: string; date: LocalDate } & (
  { type: 'holiday'; holiday: Holiday } | { type: 'advisory'; advisory: Advisory } | { type: 'dayOff'; dayOff: DayOff }
);

/** `startDate` is inclusive and `limitDate` is exclusive. */
type DateWindow = { startDate: LocalDate; limitDate: LocalDate };

/** Returns whether "I’m off" has made a day off from `advisory`, which then takes its place in the list. */
function isAdvisoryAccepted(advisory: Advisory, daysOff: readonly DayOff[]): boolean {
  const { date, year } = advisory;
  const dayOffName = getAdvisoryDayOffName(advisory);
  return daysOff.some(
    ({ name, startDate, endDate }) =>
      name === dayOffName && (date === null ? getYear(startDate) === year : startDate <= date && date <= endDate),
  );
}

function listHolidayEntries({ holidays }: CalendarSources, { startDate, limitDate }: DateWindow): DatedEntry[] {
  return holidays
    .filter(({ date }) => date >= startDate && date < limitDate)
    .map((holiday) => ({ type: 'holiday', key: `holiday:${holiday.id}`, date: holiday.date, holiday }));
}

function listAdvisoryEntries({ advisories, daysOff }: CalendarSources, dateWindow: DateWindow): DatedEntry[] {
  return advisories.flatMap((advisory): DatedEntry[] => {
    const { id, date } = advisory;
    const isInWindow = date !== null && date >= dateWindow.startDate && date < dateWindow.limitDate;
    if (!isInWindow || isAdvisoryAccepted(advisory, daysOff)) return [];
    return [{ type: 'advisory', key: `advisory:${id}`, date, advisory }];
  });
}

/** A range that began before `startDate` is listed under `startDate`. */
function listDayOffEntries({ daysOff }: CalendarSources, startDate: LocalDate): DatedEntry[] {
  return daysOff
    .filter(({ endDate }) => endDate >= startDate)
    .map((dayOff) => ({
      type: 'dayOff',
      key: `dayOff:${dayOff.id}`,
      date: dayOff.startDate < startDate ? startDate : dayOff.startDate,
      dayOff,
    }));
}

function sortByDate(entries: DatedEntry[]): DatedEntry[] {
  return entries.sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}

export function getUpcomingLimitDate(today: LocalDate): LocalDate {
  return addMonths(today, UPCOMING_MONTH_COUNT);
}

/** Lists the holidays and advisories of the next 12 months, and every day off that has not ended. */
export function listUpcomingEntries(sources: CalendarSources, today: LocalDate): DatedEntry[] {
  const dateWindow = { startDate: today, limitDate: getUpcomingLimitDate(today) };
  return sortByDate([
    ...listHolidayEntries(sources, dateWindow),
    ...listAdvisoryEntries(sources, dateWindow),
    ...listDayOffEntries(sources, today),
  ]);
}

export function listMonthEntries(sources: CalendarSources, monthStart: LocalDate): DatedEntry[] {
  const dateWindow = { startDate: monthStart, limitDate: addMonths(monthStart, 1) };
  return sortByDate([
    ...listHolidayEntries(sources, dateWindow),
    ...listAdvisoryEntries(sources, dateWindow),
    ...listDayOffEntries(sources, monthStart).filter(({ date }) => date < dateWindow.limitDate),
  ]);
}

/** Lists the advisories without a date whose year overlaps the next 12 months. */
export function listUndatedAdvisories({ advisories, daysOff }: CalendarSources, today: LocalDate): Advisory[] {
  const lastYear = getYear(getUpcomingLimitDate(today));
  return advisories
    .filter(({ date, year }) => date === null && year >= getYear(today) && year <= lastYear)
    .filter((advisory) => !isAdvisoryAccepted(advisory, daysOff));
}
