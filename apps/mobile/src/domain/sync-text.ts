import { formatRelativeDate, formatTime } from './format';
import { getDatePart, getTimePart, type LocalDate, type LocalDateTime } from './local-time';
import type { SyncFailure } from './settings';

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'Connect to download holidays for this city',
  server: 'Couldn’t download holidays. Try again soon.',
  cityNotSupported: 'City not supported',
};

/** "today, 7:02 am" or "Tue 26 Jan, 7:02 am". */
export function formatSyncTime(syncedAt: LocalDateTime, today: LocalDate, uses24HourFormat: boolean): string {
  return `${formatRelativeDate(getDatePart(syncedAt), today)}, ${formatTime(getTimePart(syncedAt), uses24HourFormat)}`;
}
