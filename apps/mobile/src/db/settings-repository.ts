import type { Settings } from '@/domain/settings';

import type { Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export const DEFAULT_SETTINGS: Settings = {
  cityId: null,
  cityName: null,
  stateCode: null,
  isOnboarded: false,
  syncedCityId: null,
  syncedAt: null,
  syncFailure: null,
  defaultHolidayMode: 'skip',
  showsDayOffNotices: true,
  showsUpcomingAlarmNotices: true,
};

export function readSettings(database: Database): Settings {
  return database.select().from(settings).all()[0] ?? DEFAULT_SETTINGS;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values({ ...DEFAULT_SETTINGS, ...changes, id: SETTINGS_ROW_ID })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}
