import { createPresetRoster, hasWeekendsOff, type RosterPresetId } from './roster';

const MONDAY = '2027-01-18';

test.each<[RosterPresetId, string]>([
  ['nineDayFortnight', '01111001111100'],
  ['fourWeeklyRdo', '0111100111110011111001111100'],
  ['alternateWeeks', '11111000000000'],
  ['fourOnFourOff', '11110000'],
  ['fourteenOnSevenOff', '111111111111110000000'],
])('the %s preset from a Monday has the work days %s', (presetId, expectedPattern) => {
  const { days } = createPresetRoster(presetId, MONDAY);

  expect(days.map((day) => Number(day.isWorkDay)).join('')).toBe(expectedPattern);
});

test('a weekday preset has weekends off', () => {
  expect(hasWeekendsOff(createPresetRoster('nineDayFortnight', '2027-01-22'))).toBe(true);
});

test('a cycle with a weekend work day does not have weekends off', () => {
  expect(hasWeekendsOff(createPresetRoster('fourteenOnSevenOff', MONDAY))).toBe(false);
});

test('a cycle that reaches a weekend only in a later repeat does not have weekends off', () => {
  expect(hasWeekendsOff(createPresetRoster('fourOnFourOff', MONDAY))).toBe(false);
});
