import type { StateCode } from '@workday-alarm/holiday-api';

import type { HolidayMode } from './alarm';
import { addMinutes, type LocalDateTime } from './local-time';

export const STALE_AFTER_DAY_COUNT = 7;

/** `offline` includes a timeout; `server` includes an invalid response body. */
export type SyncFailure = 'offline' | 'server' | 'cityNotSupported';
export type SyncStatus = 'never' | 'ok' | 'stale' | 'failed';

export type Preferences = {
  defaultHolidayMode: HolidayMode;
  /** The evening notifications before a silenced holiday and before alarms resume. */
  showsDayOffNotices: boolean;
  showsUpcomingAlarmNotices: boolean;
};

export type Settings = Preferences & {
  /** The three city fields are null until the user has chosen a city. */
  cityId: string | null;
  cityName: string | null;
  stateCode: StateCode | null;
  isOnboarded: boolean;
  /** The city of the stored holidays. They apply only while it equals `cityId`. */
  syncedCityId: string | null;
  /** The time of the last successful sync of `syncedCityId`. */
  syncedAt: LocalDateTime | null;
  /** Why the latest sync of `cityId` failed; null if it succeeded or none has ended. */
  syncFailure: SyncFailure | null;
};

/** Returns the time of the chosen city's last successful sync, or null if it has no stored holidays. */
export function getLastSyncAt(settings: Settings): LocalDateTime | null {
  return settings.syncedCityId === settings.cityId ? settings.syncedAt : null;
}

/** A sync time more than a day ahead of `now` came from a wrong clock, so that data counts as old. */
export function isSyncOlderThan(settings: Settings, dayCount: number, now: LocalDateTime): boolean {
  const lastSyncAt = getLastSyncAt(settings);
  return (
    lastSyncAt === null || lastSyncAt < addMinutes(now, -dayCount * 24 * 60) || lastSyncAt > addMinutes(now, 24 * 60)
  );
}

export function getSyncStatus(settings: Settings, now: LocalDateTime): SyncStatus {
  if (settings.syncFailure !== null) return 'failed';
  if (getLastSyncAt(settings) === null) return 'never';
  return isSyncOlderThan(settings, STALE_AFTER_DAY_COUNT, now) ? 'stale' : 'ok';
}
