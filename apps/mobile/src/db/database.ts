import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous drizzle connection or a transaction on one. A transaction callback must not be async. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
