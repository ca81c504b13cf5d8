import { drizzle } from 'drizzle-orm/sql-js';
import { fromUint8Array, toUint8Array } from 'js-base64';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/db/database';

import type { Faults } from '../device/faults';

const STORAGE_KEY = 'database';
const READ_QUERY_PATTERN = /^\s*select\b/i;
const ROW_CHANGE_PATTERN = /^\s*(insert|update|delete)\b/i;

/** Opens SQLite in memory from the copy in localStorage, and replaces that copy after each write. */
export async function openBrowserDatabase(faults: Faults): Promise<Database> {
  const sqlJs = await initSqlJs();
  const storedBase64 = localStorage.getItem(STORAGE_KEY);
  const connection = new sqlJs.Database(storedBase64 === null ? undefined : toUint8Array(storedBase64));

  let isSaveQueued = false;

  function saveDatabase(): void {
    isSaveQueued = false;
    localStorage.setItem(STORAGE_KEY, fromUint8Array(connection.export()));
  }

  function handleQuery(query: string): void {
    if (faults.database === 'allQueries' || (faults.database === 'writes' && ROW_CHANGE_PATTERN.test(query))) {
      throw new Error(`Simulated database fault: ${faults.database}`);
    }
    if (isSaveQueued || READ_QUERY_PATTERN.test(query)) return;
    isSaveQueued = true;
    // A transaction is synchronous, so it has ended before the microtask runs.
    queueMicrotask(saveDatabase);
  }

  // drizzle calls the logger before it executes each query.
  return drizzle(connection, { logger: { logQuery: handleQuery } });
}
