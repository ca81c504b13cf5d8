import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

/** Installed apps hold their data under this name, so it must not change. */
const DATABASE_FILE_NAME = 'workday-alarm.db';

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  // Commits run on the JavaScript thread, and a write-ahead log needs one disk sync for each instead of several.
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
