import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CITIES, STATE_CODES } from '@workday-alarm/holiday-api';

import { type DataFile, HolidayDataError, readDataFile } from './data-file';
import { createHolidayRow, type HolidayRow } from './holiday-row';

/** Sorted by date; an undated row follows the dated rows of its year. */
export type HolidayTable = readonly HolidayRow[];

function createRows(file: DataFile): HolidayRow[] {
  return file.holidays.flatMap((definition, holidayIndex) =>
    definition.dates.flatMap((dateRow, dateIndex) => {
      const location = file.getLocation(['holidays', holidayIndex, 'dates', dateIndex]);
      if (!Object.hasOwn(file.sources, dateRow.source)) {
        throw new HolidayDataError(location, `source must be a key of sources; received ${dateRow.source}`);
      }
      return (definition.regions ?? [null]).map((regionId) =>
        createHolidayRow(definition, dateRow, { stateCode: file.state, regionId, location }),
      );
    }),
  );
}

function validateRegion({ stateCode, regionId, location }: HolidayRow): void {
  if (regionId === null) return;
  if (!CITIES.some((city) => city.stateCode === stateCode && city.regionIds.includes(regionId))) {
    throw new HolidayDataError(
      location,
      `region must be in the regionIds of a ${stateCode} city; received ${regionId}`,
    );
  }
}

function validateUniqueId(row: HolidayRow, rows: HolidayRow[]): void {
  const firstRow = rows.find(({ id }) => id === row.id);
  if (firstRow && firstRow !== row) {
    throw new HolidayDataError(row.location, `id ${row.id} is already defined at ${firstRow.location}`);
  }
}

function validateReplacement({ replacedId, regionId, location }: HolidayRow, rows: HolidayRow[]): void {
  if (replacedId === null) return;
  if (regionId === null) throw new HolidayDataError(location, 'replaces is allowed only when tier is regional');
  if (!rows.some(({ id }) => id === replacedId)) {
    throw new HolidayDataError(location, `replaces must name a state-wide holiday; no row has id ${replacedId}`);
  }
}

/** The app treats a year with any holiday as complete, so a regional row must not precede its state's list. */
function validateStateYear({ stateCode, year, location }: HolidayRow, rows: HolidayRow[]): void {
  if (!rows.some((row) => row.stateCode === stateCode && row.year === year && row.regionId === null)) {
    throw new HolidayDataError(location, `${stateCode} has no state-wide rows for year ${year}; add them first`);
  }
}

function getSortKey(row: HolidayRow): string {
  return `${row.date ?? `${row.year}-99-99`} ${row.id}`;
}

/** Reads every YAML file in `dataDirectory`. Throws a `HolidayDataError` that names the file, line and cause. */
export function loadHolidayTable(dataDirectory: string): HolidayTable {
  const rows = readdirSync(dataDirectory)
    .filter((fileName) => /\.ya?ml$/i.test(fileName))
    .flatMap((fileName) => createRows(readDataFile(path.join(dataDirectory, fileName))));

  for (const row of rows) {
    validateRegion(row);
    validateUniqueId(row, rows);
    validateReplacement(row, rows);
    validateStateYear(row, rows);
  }

  const missingStateCode = STATE_CODES.find((stateCode) => !rows.some((row) => row.stateCode === stateCode));
  if (missingStateCode) throw new HolidayDataError(dataDirectory, `no file has rows for state ${missingStateCode}`);

  return rows.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Returns the years that have rows, in ascending order. */
export function listYears(table: HolidayTable): number[] {
  return [...new Set(table.map((row) => row.year))];
}
