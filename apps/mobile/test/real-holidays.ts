import path from 'node:path';

import type { City } from '@workday-alarm/holiday-api';
import { getCityCalendar, type CityCalendar } from '@workday-alarm/server/city-calendar';
import { loadHolidayTable } from '@workday-alarm/server/holiday-table';

const table = loadHolidayTable(path.join(__dirname, '../../server/data'));

/** Returns the server's holidays and advisories of `city` for 2026 to 2028. */
export function getRealCalendar(city: City): CityCalendar {
  return getCityCalendar(table, city, 2026, 2028);
}
