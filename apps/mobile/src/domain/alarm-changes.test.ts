import type { AlarmDraft } from './alarm';
import { applyDraft, applyEnabled, applyOverride, createAlarm } from './alarm-changes';
import { createPresetRoster } from './roster';
import { buildAlarm, buildDraft } from '../../test/factories';

const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';
const NOW = '2027-01-12T07:00';
const SKIP = { action: 'skip' } as const;
const ROSTER = createPresetRoster('fourOnFourOff', TODAY);

function getRevisionAfterEdit(fields: Partial<AlarmDraft>, changes: Partial<AlarmDraft>) {
  const alarm = createAlarm('alarm-1', buildDraft(fields), NOW, 0);
  return applyDraft(alarm, buildDraft({ ...fields, ...changes }), NOW).scheduleRevision;
}

describe('scheduleRevision', () => {
  test.each<[string, Partial<AlarmDraft>, Partial<AlarmDraft>]>([
    ['the time', {}, { time: '07:30' }],
    ['the holiday time', { holidayMode: 'altTime' }, { altTime: '10:00' }],
    ['the repeat mode', {}, { repeat: 'daily' }],
    ['the days', { repeat: 'custom', days: [1] }, { days: [1, 2] }],
    ['the Once date', { repeat: 'once', onceDate: TOMORROW }, { onceDate: '2027-01-14' }],
    ['the roster start', { repeat: 'roster', roster: ROSTER }, { roster: { ...ROSTER, startDate: TOMORROW } }],
    ['the roster days', { repeat: 'roster', roster: ROSTER }, { roster: { ...ROSTER, days: ROSTER.days.slice(1) } }],
  ])('increases with a change to %s', (_, fields, changes) => {
    expect(getRevisionAfterEdit(fields, changes)).toBe(2);
  });

  test.each<[string, Partial<AlarmDraft>, Partial<AlarmDraft>]>([
    ['the label', {}, { label: 'Work' }],
    ['the sound', {}, { toneId: 5, vibrate: false }],
    ['the snooze settings', {}, { snoozeMinutes: 5, maxSnoozeCount: 1 }],
    ['the holiday mode', {}, { holidayMode: 'ring' }],
    ['an unused holiday time', {}, { altTime: '10:00' }],
    ['unused days', {}, { days: [3] }],
    ['the order of the days', { repeat: 'custom', days: [1, 2] }, { days: [2, 1] }],
    ['the roster preset alone', { repeat: 'roster', roster: ROSTER }, { roster: { ...ROSTER, presetId: null } }],
  ])('stays with a change to %s', (_, fields, changes) => {
    expect(getRevisionAfterEdit(fields, changes)).toBe(1);
  });

  test('increases when a save switches the alarm on', () => {
    expect(applyDraft(buildAlarm({ enabled: false }), buildDraft(), NOW).scheduleRevision).toBe(2);
  });

  test.each([
    [false, true, 2],
    [true, true, 1],
    [true, false, 1],
  ])('after a change of enabled from %s to %s is %i', (wasEnabled, enabled, expectedRevision) => {
    expect(applyEnabled(buildAlarm({ enabled: wasEnabled }), enabled, NOW).scheduleRevision).toBe(expectedRevision);
  });

  test.each([
    [TODAY, 2],
    [TOMORROW, 1],
  ])('after an override on %s is %i', (date, expectedRevision) => {
    expect(applyOverride(buildAlarm(), date, SKIP, TODAY).scheduleRevision).toBe(expectedRevision);
  });
});

describe('a Once alarm', () => {
  test.each([
    ['07:01', TODAY],
    ['07:00', TOMORROW],
  ])('without a date, at %s, is saved for %s', (time, expectedDate) => {
    expect(createAlarm('alarm-1', buildDraft({ repeat: 'once', time }), NOW, 0).onceDate).toBe(expectedDate);
  });

  test('keeps a future date when it is switched on', () => {
    const alarm = buildAlarm({ repeat: 'once', onceDate: '2027-02-01', enabled: false });

    expect(applyEnabled(alarm, true, NOW).onceDate).toBe('2027-02-01');
  });

  test('loses its overrides when it is rescheduled', () => {
    const alarm = buildAlarm({ repeat: 'once', onceDate: TOMORROW, overrides: { [TOMORROW]: SKIP } });

    expect(applyDraft(alarm, { ...alarm, time: '08:00' }, NOW).overrides).toEqual({});
  });
});

describe('overrides', () => {
  test('survive a new time of a repeating alarm', () => {
    const alarm = buildAlarm({ overrides: { [TOMORROW]: SKIP } });

    expect(applyDraft(alarm, buildDraft({ time: '08:00' }), NOW).overrides).toEqual({ [TOMORROW]: SKIP });
  });

  test('a null override resets only its date', () => {
    const alarm = buildAlarm({ overrides: { [TODAY]: SKIP, [TOMORROW]: SKIP } });

    expect(applyOverride(alarm, TOMORROW, null, TODAY).overrides).toEqual({ [TODAY]: SKIP });
  });

  test('are dropped after 60 days', () => {
    const alarm = buildAlarm({ overrides: { '2026-11-12': SKIP, '2026-11-13': SKIP } });

    expect(applyOverride(alarm, TOMORROW, null, TODAY).overrides).toEqual({ '2026-11-13': SKIP });
  });
});
