import { type CalendarDate, parseDate } from '@internationalized/date';
import { CITIES, STATE_CODES, type StateCode } from '@workday-alarm/holiday-api';

import type { HolidayRow } from './holiday-row';
import { type HolidayTable, listYears } from './holiday-table';

type UnconfirmedRow = HolidayRow & { lastKnownDate: string | null };

function isUnconfirmed(row: HolidayRow): boolean {
  return row.advisory?.kind === 'unconfirmed';
}

function describeCoverage(table: HolidayTable, stateCode: StateCode, year: number): string {
  const rows = table.filter((row) => row.stateCode === stateCode && row.year === year);
  if (rows.length === 0) return 'no data';
  return `${rows.filter((row) => !isUnconfirmed(row)).length} of ${rows.length}`;
}

/** Returns "<confirmed rows> of <all rows>" by state and year. The next year is included even without data. */
export function getCoverage(table: HolidayTable, today: CalendarDate): Record<string, Record<number, string>> {
  const years = [...new Set([...listYears(table), today.year, today.year + 1])];
  return Object.fromEntries(
    STATE_CODES.map((stateCode) => [
      stateCode,
      Object.fromEntries(years.map((year) => [year, describeCoverage(table, stateCode, year)])),
    ]),
  );
}

/** Returns "<region> <year>" for each region that has neither a date nor an undated row in a year of its state. */
export function listRegionGaps(table: HolidayTable): string[] {
  const gaps = CITIES.flatMap((city) => {
    const stateRows = table.filter((row) => row.stateCode === city.stateCode);
    return city.regionIds.flatMap((regionId) =>
      listYears(stateRows)
        .filter((year) => !stateRows.some((row) => row.regionId === regionId && row.year === year))
        .map((year) => `${regionId} ${year}`),
    );
  });
  return [...new Set(gaps)];
}

function findLastKnownDate(table: HolidayTable, { stateCode, regionId, key, year }: HolidayRow): string | null {
  const earlierRow = table.findLast(
    (row) => row.stateCode === stateCode && row.regionId === regionId && row.key === key && row.year < year && row.date,
  );
  return earlierRow?.date ?? null;
}

/** Orders the report only; an estimate is never served. */
function estimateDate(row: UnconfirmedRow): CalendarDate {
  return parseDate(row.date ?? row.lastKnownDate ?? `${row.year}-12-31`).set({ year: row.year });
}

/** Returns the unconfirmed rows due within 12 months, soonest first. An undated row stays until its year ends. */
export function listUpcomingUnconfirmedRows(table: HolidayTable, today: CalendarDate): UnconfirmedRow[] {
  const lastDate = today.add({ months: 12 });
  return table
    .filter(isUnconfirmed)
    .filter((row) => (row.date === null ? row.year >= today.year : row.date >= today.toString()))
    .map((row) => ({ ...row, lastKnownDate: findLastKnownDate(table, row) }))
    .filter((row) => estimateDate(row).compare(lastDate) <= 0)
    .sort((left, right) => estimateDate(left).compare(estimateDate(right)));
}
