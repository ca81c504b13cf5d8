import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

/** Installed apps hold their data under this name, so it must not change. */
const DATABASE_FILE_NAME = 'workday-alarm.db';

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  // SQLite enforces foreign keys only on a connection that asks for it.
  connection.execSync('PRAGMA foreign_keys = ON');
  return drizzle(connection);
}
