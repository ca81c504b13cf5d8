import type { HolidayMode, RepeatMode } from './alarm';
import {
  convertToDraft,
  getOnceDate,
  setCustomRoster,
  setHolidayMode,
  setRepeatMode,
  setRoster,
  setRosterPreset,
} from './alarm-draft';
import { createPresetRoster, type RosterPresetId } from './roster';
import { setRosterLength, toggleRosterDay } from './roster-changes';
import { buildAlarm, buildDraft } from '../../test/factories';

const TODAY = '2027-01-25';
const NOW = '2027-01-25T21:40';

describe('setRepeatMode', () => {
  test.each<[RepeatMode, HolidayMode]>([
    ['daily', 'ring'],
    ['weekly', 'ring'],
    ['once', 'ring'],
    ['custom', 'skip'],
  ])('%s defaults to the holiday mode %s', (repeat, expectedMode) => {
    expect(setRepeatMode(buildDraft(), repeat, NOW, 'skip').holidayMode).toBe(expectedMode);
  });

  test('weekdays takes the default holiday mode of the settings', () => {
    expect(setRepeatMode(buildDraft({ repeat: 'daily' }), 'weekdays', NOW, 'altTime').holidayMode).toBe('altTime');
  });

  test('a holiday mode that the user chose is kept', () => {
    expect(setRepeatMode(setHolidayMode(buildDraft(), 'skip'), 'daily', NOW, 'skip').holidayMode).toBe('skip');
  });

  test('weekly starts on the weekday of the next occurrence', () => {
    expect(setRepeatMode(buildDraft(), 'weekly', NOW, 'skip').days).toEqual([2]);
  });

  test('custom starts with Monday to Friday', () => {
    expect(setRepeatMode(buildDraft(), 'custom', NOW, 'skip').days).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('rosters', () => {
  const roster = createPresetRoster('nineDayFortnight', '2027-02-01');
  const rdoDraft = buildDraft({ repeat: 'roster', roster });

  test.each<[RosterPresetId, HolidayMode]>([
    ['nineDayFortnight', 'skip'],
    ['fourWeeklyRdo', 'skip'],
    ['alternateWeeks', 'skip'],
    ['fourOnFourOff', 'ring'],
    ['fourteenOnSevenOff', 'ring'],
  ])('the %s preset defaults to the holiday mode %s', (presetId, expectedMode) => {
    expect(setRosterPreset(buildDraft(), presetId, TODAY).holidayMode).toBe(expectedMode);
  });

  test('a custom cycle rings on holidays by default', () => {
    expect(setCustomRoster(rdoDraft, roster).holidayMode).toBe('ring');
  });

  test('a weekday preset with another weekday off still skips holidays', () => {
    expect(setRoster(rdoDraft, toggleRosterDay(roster, '2027-02-05', '06:30', '06:30')).holidayMode).toBe('skip');
  });

  test('a weekday preset that is edited into shift work rings on holidays', () => {
    expect(setRoster(rdoDraft, setRosterLength(roster, 8)).holidayMode).toBe('ring');
  });

  test('an edit of the cycle keeps a holiday mode that the user chose', () => {
    expect(setRoster(setHolidayMode(rdoDraft, 'skip'), setRosterLength(roster, 8)).holidayMode).toBe('skip');
  });
});

describe('the Once date', () => {
  test.each([
    ['21:41', '2027-01-25'],
    ['21:40', '2027-01-26'],
  ])('at 21:40, the next occurrence of %s is on %s', (time, expectedDate) => {
    expect(getOnceDate(buildDraft({ repeat: 'once', time }), NOW)).toBe(expectedDate);
  });

  test('a passed date is cleared for editing', () => {
    expect(convertToDraft(buildAlarm({ repeat: 'once', onceDate: TODAY }), NOW, false).onceDate).toBeNull();
  });

  test('a passed date is kept while its ring is active', () => {
    expect(convertToDraft(buildAlarm({ repeat: 'once', onceDate: TODAY }), NOW, true).onceDate).toBe(TODAY);
  });
});
