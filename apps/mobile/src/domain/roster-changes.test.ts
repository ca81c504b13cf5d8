import { listDates } from './local-time';
import { createPresetRoster } from './roster';
import { getRosterTime, setRosterLength, setRosterStartDate, toggleRosterDay } from './roster-changes';

const ALARM_TIME = '06:30';
const MONDAY = '2027-01-18';
const fourOnFourOff = createPresetRoster('fourOnFourOff', MONDAY);
const nineDayFortnight = createPresetRoster('nineDayFortnight', MONDAY);

describe('toggleRosterDay', () => {
  test('a day that has the selected time is rostered off', () => {
    const roster = toggleRosterDay(fourOnFourOff, MONDAY, ALARM_TIME, ALARM_TIME);

    expect(roster.days[0]).toEqual({ isWorkDay: false, time: null });
  });

  test('a day that is given the alarm time follows the alarm time', () => {
    const roster = toggleRosterDay(fourOnFourOff, '2027-01-22', ALARM_TIME, ALARM_TIME);

    expect(roster.days[4]).toEqual({ isWorkDay: true, time: null });
  });

  test('a date in a later cycle changes its day of the cycle', () => {
    const roster = toggleRosterDay(fourOnFourOff, '2027-01-27', '18:00', ALARM_TIME);

    expect(roster.days[1]).toEqual({ isWorkDay: true, time: '18:00' });
  });

  test('a new time on a work day keeps the preset', () => {
    expect(toggleRosterDay(fourOnFourOff, MONDAY, '18:00', ALARM_TIME).presetId).toBe('fourOnFourOff');
  });

  test('a change of the work days clears the preset', () => {
    expect(toggleRosterDay(fourOnFourOff, MONDAY, ALARM_TIME, ALARM_TIME).presetId).toBeNull();
  });
});

describe('setRosterLength', () => {
  test('a longer cycle ends with a day that is rostered off', () => {
    expect(setRosterLength(fourOnFourOff, 9).days).toEqual([...fourOnFourOff.days, { isWorkDay: false, time: null }]);
  });

  test('a shorter cycle keeps its first days', () => {
    expect(setRosterLength(fourOnFourOff, 5).days.map((day) => day.isWorkDay)).toEqual([true, true, true, true, false]);
  });
});

describe('setRosterStartDate', () => {
  test('a weekday preset keeps its weekends off', () => {
    const roster = setRosterStartDate(nineDayFortnight, '2027-01-22');

    const offDates = listDates('2027-01-22', 14).filter((date) => getRosterTime(roster, date, ALARM_TIME) === null);
    expect(offDates).toEqual(['2027-01-22', '2027-01-23', '2027-01-24', '2027-01-30', '2027-01-31']);
  });

  test('a weekday preset keeps a per-day time on its weekday', () => {
    const earlyThursday = toggleRosterDay(nineDayFortnight, '2027-01-21', '05:00', ALARM_TIME);

    const roster = setRosterStartDate(earlyThursday, '2027-02-03');

    expect(getRosterTime(roster, '2027-02-04', ALARM_TIME)).toBe('05:00');
  });

  test('a shift preset moves its per-day times with the cycle', () => {
    const nightOnThirdDay = toggleRosterDay(fourOnFourOff, '2027-01-20', '18:00', ALARM_TIME);

    const roster = setRosterStartDate(nightOnThirdDay, '2027-01-22');

    expect(getRosterTime(roster, '2027-01-24', ALARM_TIME)).toBe('18:00');
  });
});
