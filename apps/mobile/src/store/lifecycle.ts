import { migrateDatabase } from '@/db/migrate-database';
import { STALE_AFTER_DAY_COUNT } from '@/domain/settings';
import type { Services } from '@/services/services';

import { getAppStore, servicesAtom, type AppStore } from './app-store';
import { readScheduler, restoreAlarms } from './rearm';
import { rearmErrorAtom } from './scheduler-atoms';
import { reloadStoredData } from './stored-data';
import { syncHolidaysIfOlderThan } from './sync';

/** A holiday can be declared a week ahead, so an open app syncs sooner than the background task. */
const FOREGROUND_SYNC_AGE_DAYS = 1;

/** A database failure leaves the stored holidays and their age unchanged, so the next occasion tries again. */
function syncUnattended(store: AppStore, maxAgeDays: number): Promise<boolean> {
  return syncHolidaysIfOlderThan(store, maxAgeDays).then(
    (result) => result === 'ok' || result === 'superseded',
    () => false,
  );
}

/**
 * Migrates and loads the database, then arms the alarms; it makes no network request. Rejects if the database fails,
 * and otherwise has the result of `rearmAlarms`. The scheduler's state is loaded in either case, because an alarm may
 * be sounding.
 */
export async function launchStore(store: AppStore): Promise<boolean> {
  try {
    await migrateDatabase(store.get(servicesAtom).database);
    reloadStoredData(store);
  } catch (error) {
    await readScheduler(store);
    throw error;
  }
  return restoreAlarms(store);
}

/** Runs after launch and on each return to the foreground. Resolves to false if the sync fails. */
export function syncInForeground(store: AppStore): Promise<boolean> {
  return syncUnattended(store, FOREGROUND_SYNC_AGE_DAYS);
}

/** The background task: re-arms and syncs stale holidays, without React. Resolves to false if either fails. */
export async function runBackgroundRefresh(services: Services): Promise<boolean> {
  const store = getAppStore(services);
  try {
    await launchStore(store);
  } catch {
    return false;
  }
  const isSynced = await syncUnattended(store, STALE_AFTER_DAY_COUNT);
  return isSynced && store.get(rearmErrorAtom) === null;
}
