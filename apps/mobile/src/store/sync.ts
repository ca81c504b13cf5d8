import type { City, HolidayResponse } from '@workday-alarm/holiday-api';
import { atom } from 'jotai/vanilla';

import { replaceCities } from '@/db/city-repository';
import type { Database } from '@/db/database';
import { deleteOrphanedIgnores, replaceAdvisories, replaceHolidays } from '@/db/holiday-repository';
import { readSettings, updateSettings } from '@/db/settings-repository';
import { getYear, type LocalDateTime } from '@/domain/local-time';
import { getSyncStatus, isSyncOlderThan, type SyncFailure } from '@/domain/settings';
import { HolidaySourceError } from '@/services/holiday-source';

import { servicesAtom, type AppStore } from './app-store';
import { commitChange } from './rearm';
import { settingsAtom } from './stored-data';
import { nowAtom, refreshTime } from './time';

/** `superseded`: the user chose another city before the response arrived. */
export type SyncResult = 'ok' | 'superseded' | SyncFailure;

const activeSyncAtom = atom<{ cityId: string; result: Promise<SyncResult> } | null>(null);

const requestCountAtom = atom(0);

export const isSyncingAtom = atom((get) => get(activeSyncAtom) !== null);

export const syncStatusAtom = atom((get) => getSyncStatus(get(settingsAtom), get(nowAtom)));

function storeResponse(transaction: Database, cityId: string, response: HolidayResponse, now: LocalDateTime): void {
  replaceHolidays(transaction, response.holidays);
  replaceAdvisories(transaction, response.advisories);
  replaceCities(transaction, response.cities);
  // A routine sync keeps every ignore: dropping one would silence a work day if its holiday came back.
  if (readSettings(transaction).syncedCityId !== cityId) deleteOrphanedIgnores(transaction);
  updateSettings(transaction, { syncedCityId: cityId, syncedAt: now, syncFailure: null });
}

async function runSync(store: AppStore, cityId: string, cityName: string): Promise<SyncResult> {
  const { database, holidaySource, clock } = store.get(servicesAtom);
  const requestNumber = store.get(requestCountAtom) + 1;
  store.set(requestCountAtom, requestNumber);
  const year = getYear(clock.getLocalDateTime());
  const outcome = await holidaySource
    .fetchHolidays(cityName, year, year + 1)
    .catch((error: unknown): SyncFailure => (error instanceof HolidaySourceError ? error.failure : 'server'));

  // After a change to another city and back, the city matches but a newer request exists.
  if (readSettings(database).cityId !== cityId || store.get(requestCountAtom) !== requestNumber) return 'superseded';
  if (typeof outcome === 'string') {
    await commitChange(store, (transaction) => updateSettings(transaction, { syncFailure: outcome }));
    return outcome;
  }
  await commitChange(store, (transaction) => storeResponse(transaction, cityId, outcome, clock.getLocalDateTime()));
  return 'ok';
}

/**
 * Downloads this year's and next year's holidays, or joins the request that is already running for the same city.
 * Rejects only if the database fails.
 */
export async function syncHolidays(store: AppStore): Promise<SyncResult> {
  const { cityId, cityName } = readSettings(store.get(servicesAtom).database);
  if (cityId === null || cityName === null) throw new Error('syncHolidays requires a city; settings.cityId is null');

  const activeSync = store.get(activeSyncAtom);
  if (activeSync?.cityId === cityId) return activeSync.result;

  const sync = { cityId, result: runSync(store, cityId, cityName) };
  store.set(activeSyncAtom, sync);
  try {
    return await sync.result;
  } finally {
    if (store.get(activeSyncAtom) === sync) store.set(activeSyncAtom, null);
  }
}

/** Syncs if a city is chosen and its data is absent or older than `maxAgeDays`; otherwise resolves to `ok`. */
export async function syncHolidaysIfOlderThan(store: AppStore, maxAgeDays: number): Promise<SyncResult> {
  const settings = store.get(settingsAtom);
  const isDue = settings.cityId !== null && isSyncOlderThan(settings, maxAgeDays, refreshTime(store).dateTime);
  return isDue ? syncHolidays(store) : 'ok';
}

/** Stores the city before it syncs, so the previous city's holidays stop applying even if the download fails. */
export async function changeCity(store: AppStore, city: City): Promise<SyncResult> {
  const changes = { cityId: city.id, cityName: city.name, stateCode: city.stateCode, syncFailure: null };
  await commitChange(store, (transaction) => updateSettings(transaction, changes));
  // `settingsAtom` still holds the previous city if the reload failed.
  const { cityId } = readSettings(store.get(servicesAtom).database);
  return cityId === city.id ? syncHolidays(store) : 'superseded';
}
