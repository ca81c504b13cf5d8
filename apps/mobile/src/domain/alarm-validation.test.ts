import type { AlarmDraft } from './alarm';
import { validateAlarmDraft, validateOverride } from './alarm-validation';
import { buildDraft } from '../../test/factories';

const NOW = '2027-01-12T07:00';

function buildRosterFields(dayCount: number, { isWorkDay = true, startDate = '2027-01-12' } = {}): Partial<AlarmDraft> {
  const days = Array.from({ length: dayCount }, () => ({ isWorkDay, time: null }));
  return { repeat: 'roster', roster: { presetId: null, startDate, days } };
}

test.each<[string, Partial<AlarmDraft>]>([
  ['the defaults', {}],
  ['a label of 40 emoji', { label: '😀'.repeat(40) }],
  ['a label of 40 characters between spaces', { label: `  ${'a'.repeat(40)}\n` }],
  ['the lowest snooze settings', { snoozeMinutes: 1, maxSnoozeCount: 0 }],
  ['the highest snooze settings', { snoozeMinutes: 30, maxSnoozeCount: 10 }],
  ['an unused holiday time equal to the time', { altTime: '06:30' }],
  ['Once in the next minute', { repeat: 'once', onceDate: '2027-01-12', time: '07:01' }],
  ['Once without a date', { repeat: 'once', onceDate: null }],
  ['a roster of 2 days', buildRosterFields(2)],
  ['a roster of 56 days', buildRosterFields(56)],
])('a draft with %s is valid', (_, fields) => {
  expect(validateAlarmDraft(buildDraft(fields), NOW)).toEqual({});
});

test.each<[string, Partial<AlarmDraft>, object]>([
  ['the time 24:00', { time: '24:00' }, { time: 'Choose a time' }],
  ['a label of 41 characters', { label: 'a'.repeat(41) }, { label: 'Keep the label to 40 characters' }],
  ['an unknown tone', { toneId: 12 }, { toneId: 'Choose a tone' }],
  ['a snooze of 0 minutes', { snoozeMinutes: 0 }, { snoozeMinutes: 'Choose a snooze between 1 and 30 minutes' }],
  ['a snooze of 31 minutes', { snoozeMinutes: 31 }, { snoozeMinutes: 'Choose a snooze between 1 and 30 minutes' }],
  ['11 snoozes', { maxSnoozeCount: 11 }, { maxSnoozeCount: 'Choose between 0 and 10 snoozes' }],
  ['1.5 snoozes', { maxSnoozeCount: 1.5 }, { maxSnoozeCount: 'Choose between 0 and 10 snoozes' }],
  ['Custom without days', { repeat: 'custom', days: [] }, { days: 'Choose at least one day' }],
  ['Weekly with two days', { repeat: 'weekly', days: [1, 2] }, { days: 'Choose a day' }],
  ['no holiday time', { holidayMode: 'altTime', altTime: null }, { altTime: 'Choose a time' }],
  [
    'a holiday time equal to the time',
    { holidayMode: 'altTime', altTime: '06:30' },
    { altTime: 'Choose a time that differs from the alarm time' },
  ],
  [
    'a day-off time equal to the time',
    { dayOffMode: 'altTime', altTime: '06:30' },
    { altTime: 'Choose a time that differs from the alarm time' },
  ],
  [
    'Once in the current minute',
    { repeat: 'once', onceDate: '2027-01-12', time: '07:00' },
    { onceDate: 'That date and time have passed' },
  ],
  ['Once on 30 February', { repeat: 'once', onceDate: '2027-02-30' }, { onceDate: 'Choose a date' }],
  ['no roster', { repeat: 'roster', roster: null }, { roster: 'Choose a roster' }],
  ['a roster of 1 day', buildRosterFields(1), { roster: 'Choose a cycle of 2 to 56 days' }],
  ['a roster of 57 days', buildRosterFields(57), { roster: 'Choose a cycle of 2 to 56 days' }],
  ['no work day', buildRosterFields(7, { isWorkDay: false }), { roster: 'Choose at least one work day' }],
  ['a roster from 30 February', buildRosterFields(7, { startDate: '2027-02-30' }), { roster: 'Choose a date' }],
])('a draft with %s is invalid', (_, fields, expectedErrors) => {
  expect(validateAlarmDraft(buildDraft(fields), NOW)).toEqual(expectedErrors);
});

test('a Once alarm may keep the passed date and time of its unfinished ring', () => {
  const draft = buildDraft({ repeat: 'once', onceDate: '2027-01-12' });

  expect(validateAlarmDraft(draft, NOW, { date: '2027-01-12', time: '06:30' })).toEqual({});
});

test('a Once alarm with an unfinished ring may not take another passed time', () => {
  const draft = buildDraft({ repeat: 'once', onceDate: '2027-01-12', time: '06:45' });

  expect(validateAlarmDraft(draft, NOW, { date: '2027-01-12', time: '06:30' })).toHaveProperty('onceDate');
});

test.each(['2027-02-30', '2027-1-5', 'constructor', ''])('an override on %j is invalid', (date) => {
  expect(validateOverride(date, { action: 'skip' })).toEqual({ date: 'Choose a date' });
});

test('an override at 25:00 is invalid', () => {
  expect(validateOverride('2027-01-13', { action: 'ringAt', time: '25:00' })).toEqual({ time: 'Choose a time' });
});
