import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { type CityCalendar, findCity, getCityCalendar } from '../src/city-calendar';
import { loadHolidayTable } from '../src/holiday-table';
import { DEFAULT_DATA_DIRECTORY } from '../src/settings';

export const table = loadHolidayTable(DEFAULT_DATA_DIRECTORY);

export function getCalendar(cityName: string, year: number, holidayTable = table): CityCalendar {
  const city = findCity(cityName);
  assert.ok(city, `cityName must be in the city list; received ${cityName}`);
  return getCityCalendar(holidayTable, city, year, year);
}

export function createTemporaryDirectory(context: TestContext): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'holiday-data-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns a copy of the data directory with `text` added as `vic2.yaml`, which loads after Victoria's files. */
export function createDataDirectory(context: TestContext, text: string): string {
  const directory = createTemporaryDirectory(context);
  cpSync(DEFAULT_DATA_DIRECTORY, directory, { recursive: true });
  writeFileSync(path.join(directory, 'vic2.yaml'), text);
  return directory;
}
