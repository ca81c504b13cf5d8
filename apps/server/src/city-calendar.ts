import { CITIES, type City, type HolidayResponse } from '@workday-alarm/holiday-api';

import type { HolidayRow } from './holiday-row';
import type { HolidayTable } from './holiday-table';

export type CityCalendar = Pick<HolidayResponse, 'holidays' | 'advisories'>;

const POSSIBLY_REPLACED: HolidayRow['advisory'] = {
  kind: 'unconfirmed',
  detail: 'A local holiday may replace it here.',
};

function normalizeCityName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

const CITIES_BY_NAME = new Map(CITIES.map((city) => [normalizeCityName(city.name), city]));

/** Ignores letter case and extra whitespace. Aliases serve the app's search and do not match. */
export function findCity(name: string): City | undefined {
  return CITIES_BY_NAME.get(normalizeCityName(name));
}

function appliesToCity(row: HolidayRow, city: City): boolean {
  return row.stateCode === city.stateCode && (row.regionId === null || city.regionIds.includes(row.regionId));
}

/** A confirmed replacement removes the state-wide row; an unconfirmed one makes it an advisory, so the alarm rings. */
function applyReplacements(rows: HolidayRow[]): HolidayRow[] {
  return rows.flatMap((row) => {
    const replacement = rows.find(({ replacedId }) => replacedId === row.id);
    if (!replacement) return [row];
    return replacement.advisory?.kind === 'unconfirmed' ? [{ ...row, advisory: POSSIBLY_REPLACED }] : [];
  });
}

/** Returns the holidays and advisories of `city` from `fromYear` to `toYear` inclusive, in table order. */
export function getCityCalendar(table: HolidayTable, city: City, fromYear: number, toYear: number): CityCalendar {
  const rows = table.filter((row) => appliesToCity(row, city) && row.year >= fromYear && row.year <= toYear);
  const calendar: CityCalendar = { holidays: [], advisories: [] };

  for (const { id, year, date, name, tier, regionId, advisory } of applyReplacements(rows)) {
    if (advisory) calendar.advisories.push({ id, year, date, name, tier, regionId, ...advisory });
    else if (date !== null) calendar.holidays.push({ id, date, name, tier, regionId });
  }
  return calendar;
}
