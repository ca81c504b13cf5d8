import type { Alarm } from './alarm';
import type { DayOffDraft } from './day-off';
import { describeNextRing } from './next-ring-text';
import { buildStatus } from '../../test/build-status';
import { buildCalendar } from '../../test/factories';

const SKIP = { action: 'skip' } as const;

function describeAt(now: string, fields: Partial<Alarm> = {}, daysOff: DayOffDraft[] = []) {
  const calendar = buildCalendar({ daysOff });
  return describeNextRing(buildStatus(fields, calendar, now), calendar, now, false);
}

test.each([
  ['2027-01-12T06:00', 'today'],
  ['2027-01-12T06:30', 'tomorrow'],
  ['2027-01-15T21:00', 'Mon 18 Jan'],
])('at %s an ordinary ring reads "%s" without an explanation', (now, when) => {
  expect(describeAt(now)).toEqual({ when, explanation: null });
});

test('one skipped holiday is named with its weekday', () => {
  expect(describeAt('2027-01-25T21:40')).toEqual({ when: 'Wed 27 Jan', explanation: 'Tue is Australia Day' });
});

test('a holiday is "today" before the usual time', () => {
  expect(describeAt('2027-01-26T05:00')?.explanation).toBe('today is Australia Day');
});

test('a holiday needs no explanation after the usual time', () => {
  expect(describeAt('2027-01-26T07:00')).toEqual({ when: 'tomorrow', explanation: null });
});

test('a holiday a week away is named with its date', () => {
  const text = describeAt('2027-01-19T07:00', { repeat: 'weekly', days: [2] });

  expect(text).toEqual({ when: 'Tue 2 Feb', explanation: '26 Jan is Australia Day' });
});

test('Good Friday to Easter Monday is "Easter"', () => {
  expect(describeAt('2027-03-25T21:00')).toEqual({ when: 'Tue 30 Mar', explanation: 'after Easter' });
});

test('the Christmas holidays are "Christmas"', () => {
  expect(describeAt('2027-12-24T21:00')).toEqual({ when: 'Wed 29 Dec', explanation: 'after Christmas' });
});

test('leave is named', () => {
  const leave = { name: 'Bali', startDate: '2027-01-13', endDate: '2027-01-22' };

  expect(describeAt('2027-01-12T21:00', {}, [leave])).toEqual({ when: 'Mon 25 Jan', explanation: 'after Bali' });
});

test('Easter followed by leave names both', () => {
  const leave = { name: 'Bali', startDate: '2027-03-30', endDate: '2027-04-02' };

  expect(describeAt('2027-03-25T21:00', {}, [leave])?.explanation).toBe('after Easter and Bali');
});

test('unnamed leave is counted in silenced days', () => {
  const leave = { name: 'Day off', startDate: '2027-01-14', endDate: '2027-01-18' };

  expect(describeAt('2027-01-13T21:00', {}, [leave])?.explanation).toBe('after 3 days off');
});

test('one day off is named with its weekday', () => {
  const dayOff = { name: 'Dentist', startDate: '2027-01-13', endDate: '2027-01-13' };

  expect(describeAt('2027-01-12T21:00', {}, [dayOff])?.explanation).toBe('Wed is a day off');
});

test('one skipped date is named with its weekday', () => {
  expect(describeAt('2027-01-12T21:00', { overrides: { '2027-01-13': SKIP } })?.explanation).toBe('Wed skipped');
});

test('several skipped dates are counted', () => {
  const overrides = { '2027-01-13': SKIP, '2027-01-14': SKIP };

  expect(describeAt('2027-01-12T21:00', { overrides })?.explanation).toBe('2 days skipped');
});

test('a holiday time is shown with its holiday', () => {
  const text = describeAt('2027-01-25T21:40', { holidayMode: 'altTime', altTime: '09:00' });

  expect(text).toEqual({ when: 'Tue 26 Jan, 9:00 am', explanation: 'Australia Day' });
});

test('a moved ring is a one-day change', () => {
  const text = describeAt('2027-01-12T21:00', { overrides: { '2027-01-13': { action: 'ringAt', time: '05:00' } } });

  expect(text).toEqual({ when: 'Wed 13 Jan, 5:00 am', explanation: 'one-day change' });
});

test('an alarm that never rings has no text', () => {
  expect(describeAt('2027-01-25T21:40', { repeat: 'once', onceDate: '2027-01-26' })).toBeNull();
});
