import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database as Sqlite } from 'sql.js';

import { listAlarms } from './alarm-repository';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/migrations';
import * as schema from './schema';
import { readSettings } from './settings-repository';

const FIRST_VERSION_ROWS = `
  INSERT INTO settings VALUES (1, 'geelong', 'Geelong', 'VIC', 1, 'geelong', '2027-01-09T07:02', 'offline', 'altTime');
  INSERT INTO cities VALUES ('geelong', 0, 'Geelong', 'VIC', '["geelong"]', '["Lara"]', 'Greater Geelong');
  INSERT INTO holidays VALUES ('cup', '2027-10-20', 'Geelong Cup', 'regional', 'geelong');
  INSERT INTO advisories VALUES ('afl', 2027, NULL, 'AFL Grand Final Friday', 'state', NULL, 'unconfirmed', 'Soon');
  INSERT INTO holiday_ignores VALUES ('cup', 100);
  INSERT INTO days_off VALUES ('bali', 'Bali 🌴', '2027-02-01', '2027-02-12', 200);
  INSERT INTO alarms VALUES ('work', '06:30', 'Work', 1, 'custom', '[1,3]', NULL, 'altTime', 1, '09:00', 4, 0, 5, 2, 7, 300, 400);
`;
const TABLE_NAMES = ['settings', 'cities', 'holidays', 'advisories', 'holiday_ignores', 'days_off', 'alarms'];

async function openEmptyDatabase() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return { sqlite, database: drizzle(sqlite) };
}

/** Opens a database that has only migration 0000, with a row in every table. */
async function openFirstVersion() {
  const { sqlite, database } = await openEmptyDatabase();
  await migrate(database, { ...migrations, journal: { entries: migrations.journal.entries.slice(0, 1) } });
  sqlite.exec(FIRST_VERSION_ROWS);
  return { sqlite, database };
}

function readRows(sqlite: Sqlite, query: string) {
  const [{ columns, values }] = sqlite.exec(query);
  return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
}

function readColumns(sqlite: Sqlite) {
  return readRows(
    sqlite,
    `SELECT tables.name AS table_name, columns.name, columns.type, columns."notnull", columns.dflt_value, columns.pk
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name != '__drizzle_migrations'
     ORDER BY tables.name, columns.name`,
  );
}

describe('a database of migration 0000', () => {
  test.each(TABLE_NAMES)('keeps every value in %s', async (tableName) => {
    const { sqlite, database } = await openFirstVersion();
    const oldRows = readRows(sqlite, `SELECT * FROM ${tableName}`);

    await migrateDatabase(database);

    expect(readRows(sqlite, `SELECT * FROM ${tableName}`)).toMatchObject(oldRows);
  });

  test('gives an alarm no roster, no overrides and no day-off mode', async () => {
    const { database } = await openFirstVersion();

    await migrateDatabase(database);

    const [{ days, roster, overrides, dayOffMode }] = listAlarms(database);
    expect({ days, roster, overrides, dayOffMode }).toEqual({
      days: [1, 3],
      roster: null,
      overrides: {},
      dayOffMode: null,
    });
  });

  test('has both notices switched on', async () => {
    const { database } = await openFirstVersion();

    await migrateDatabase(database);

    expect(readSettings(database)).toMatchObject({ showsDayOffNotices: true, showsUpcomingAlarmNotices: true });
  });

  test('is unchanged by a migration that fails part-way', async () => {
    const { sqlite, database } = await openFirstVersion();
    sqlite.exec('ALTER TABLE settings ADD shows_upcoming_alarm_notices integer');
    const oldColumns = readColumns(sqlite);

    await expect(migrateDatabase(database)).rejects.toThrow();

    expect(readColumns(sqlite)).toEqual(oldColumns);
  });

  test('applies each migration once when the app and the background task launch together', async () => {
    const { sqlite, database } = await openFirstVersion();

    await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

    expect(readRows(sqlite, 'SELECT * FROM __drizzle_migrations')).toHaveLength(migrations.journal.entries.length);
  });
});

test('the committed migrations create the columns of schema.ts', async () => {
  const [emptySnapshot, snapshot] = await Promise.all(
    [{}, { ...schema }].map((tables) => generateSQLiteDrizzleJson(tables)),
  );
  const expected = await openEmptyDatabase();
  expected.sqlite.exec((await generateSQLiteMigration(emptySnapshot, snapshot)).join('\n'));
  const { sqlite, database } = await openEmptyDatabase();

  await migrateDatabase(database);

  expect(readColumns(sqlite)).toEqual(readColumns(expected.sqlite));
});

test('journal timestamps increase, because the migrator skips a migration older than the last applied one', () => {
  const timestamps = migrations.journal.entries.map((entry) => entry.when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((left, right) => left - right));
});
