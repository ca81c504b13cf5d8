import type { Holiday } from '@workday-alarm/holiday-api';

import type { Alarm } from './alarm';
import { findMissingHolidayYear } from './holiday-coverage';
import { buildStatus } from '../../test/build-status';
import { buildCalendar } from '../../test/factories';

const HOLIDAYS_2027: Holiday[] = [
  { id: 'australia-day', date: '2027-01-26', name: 'Australia Day', tier: 'national', regionId: null },
];

function findMissingYear(now: string, fields: Partial<Alarm> = {}, holidays = HOLIDAYS_2027) {
  return findMissingHolidayYear([buildStatus(fields, buildCalendar({ holidays }), now)], holidays, now);
}

test('a year is missing when its first ring is 60 days away', () => {
  expect(findMissingYear('2027-11-04T12:00')).toBe(2028);
});

test('no year is missing when its first ring is 61 days away', () => {
  expect(findMissingYear('2027-11-03T12:00')).toBeNull();
});

test('the year of the next ring is missing however distant it is', () => {
  expect(findMissingYear('2027-01-12T12:00', { repeat: 'once', onceDate: '2028-06-01' })).toBe(2028);
});

test('the earlier of two missing years is returned', () => {
  expect(findMissingYear('2027-12-20T12:00', {}, [])).toBe(2027);
});

test('an alarm that rings on holidays needs no data', () => {
  expect(findMissingYear('2027-12-20T12:00', { holidayMode: 'ring', dayOffMode: 'skip' })).toBeNull();
});

test('an alarm without a next ring needs no data', () => {
  expect(findMissingYear('2028-02-01T12:00', { repeat: 'once', onceDate: '2028-01-10' })).toBeNull();
});
