import { DEFAULT_SETTINGS } from '@/db/settings-repository';

import { getSyncStatus, type Settings, type SyncStatus } from './settings';

const NOW = '2027-01-12T07:00';
const SYNCED_SETTINGS = { ...DEFAULT_SETTINGS, cityId: 'melbourne', syncedCityId: 'melbourne', syncedAt: NOW };

test.each<[string, SyncStatus, Partial<Settings>]>([
  ['on a fresh install', 'never', DEFAULT_SETTINGS],
  ['with the data of another city', 'never', { cityId: 'sydney' }],
  ['7 days after a sync', 'ok', { syncedAt: '2027-01-05T07:00' }],
  ['over 7 days after a sync', 'stale', { syncedAt: '2027-01-05T06:59' }],
  ['after a sync in a zone that is 3 hours ahead', 'ok', { syncedAt: '2027-01-12T10:00' }],
  ['after a sync on a clock that was a year ahead', 'stale', { syncedAt: '2028-01-12T07:00' }],
  ['after a failure, despite fresh data', 'failed', { syncFailure: 'offline' }],
])('%s the sync status is %s', (_, expectedStatus, fields) => {
  expect(getSyncStatus({ ...SYNCED_SETTINGS, ...fields }, NOW)).toBe(expectedStatus);
});
