import { CITIES, type City } from '@workday-alarm/holiday-api';

import type { Database } from './database';
import { cities } from './schema';

/** Returns the cities of the latest sync in the server's order, or the bundled list before the first sync. */
export function listCities(database: Database): readonly City[] {
  const syncedCities = database.select().from(cities).orderBy(cities.sortIndex).all();
  return syncedCities.length > 0 ? syncedCities : CITIES;
}

export function replaceCities(database: Database, newCities: City[]): void {
  database.delete(cities).run();
  const rows = newCities.map((city, sortIndex) => ({ ...city, sortIndex }));
  if (rows.length > 0) database.insert(cities).values(rows).run();
}
