import type { LocalDateTime } from '@/domain/local-time';
import { getLastSyncAt, isSyncOlderThan, STALE_AFTER_DAY_COUNT, type Settings } from '@/domain/settings';
import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';

export type SyncNoticeModel = {
  tone: 'warning' | 'error';
  message: string;
  action: { label: string; type: 'sync' | 'changeCity' };
};

const RETRY_ACTION = { label: 'Retry', type: 'sync' } as const;

/** Returns what is wrong with the holiday data and how to fix it, or null if the data is current. */
export function getSyncNotice(settings: Settings, now: LocalDateTime): SyncNoticeModel | null {
  const { syncFailure } = settings;
  if (syncFailure === 'cityNotSupported') {
    const action = { label: 'Change city', type: 'changeCity' } as const;
    return { tone: 'error', message: SYNC_FAILURE_MESSAGES.cityNotSupported, action };
  }
  if (getLastSyncAt(settings) === null) {
    if (syncFailure !== null)
      return { tone: 'warning', message: SYNC_FAILURE_MESSAGES[syncFailure], action: RETRY_ACTION };
    const message = 'Without them, your alarms ring on public holidays too.';
    return { tone: 'warning', message, action: { label: 'Download', type: 'sync' } };
  }

  const isStale = isSyncOlderThan(settings, STALE_AFTER_DAY_COUNT, now);
  if (syncFailure !== null) {
    const cause = syncFailure === 'offline' ? 'No connection.' : 'Couldn’t refresh.';
    const consequence = isStale ? 'These holidays may be out of date.' : 'Your saved holidays still apply.';
    return { tone: 'warning', message: `${cause} ${consequence}`, action: RETRY_ACTION };
  }
  if (!isStale) return null;
  return { tone: 'warning', message: 'These holidays may be out of date.', action: { label: 'Update', type: 'sync' } };
}
