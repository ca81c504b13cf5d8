import type { Alarm } from '@/domain/alarm';
import { buildAlarmPlan } from '@/domain/build-alarm-plan';

import { listDayOffRings } from './day-off-rings';
import { buildAlarm, buildCalendar } from '../../../test/factories';

const WORK_WEEK = { startDate: '2027-02-08', endDate: '2027-02-12' };

function listRingTimes(fields: Partial<Alarm>, now = '2027-01-25T21:40') {
  const alarm = buildAlarm(fields);
  const plan = buildAlarmPlan(alarm, buildCalendar(), '2027-01-25');
  const status = { alarm, plan, lastRingDate: null, nextRing: null, activeRing: null, isFinished: false };
  return listDayOffRings(WORK_WEEK, [status], now).map(({ date, time }) => `${date}T${time}`);
}

test('an alarm that rings on holidays but skips days off is silent', () => {
  expect(listRingTimes({ holidayMode: 'ring', dayOffMode: 'skip' })).toEqual([]);
});

test('an override rings on a day off', () => {
  expect(listRingTimes({ overrides: { '2027-02-10': { action: 'ring' } } })).toEqual(['2027-02-10T06:30']);
});

test('a Once alarm on the last day rings', () => {
  expect(listRingTimes({ repeat: 'once', onceDate: '2027-02-12', holidayMode: 'ring' })).toEqual(['2027-02-12T06:30']);
});

test('an alarm that repeats only outside the range is silent', () => {
  expect(listRingTimes({ repeat: 'weekly', days: [6], holidayMode: 'ring' })).toEqual([]);
});

test('a running range reports the next ring and not a past one', () => {
  expect(listRingTimes({ holidayMode: 'ring' }, '2027-02-10T12:00')).toEqual(['2027-02-11T06:30']);
});
