import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  // This migrator takes bundled SQL instead of a directory, and works on every synchronous drizzle driver.
  await migrate(database as ExpoSQLiteDatabase, migrations);
}
