import {
  clampToMinimumDate,
  convertDateToInstant,
  convertInstantToDate,
  convertInstantToTime,
  convertTimeToInstant,
} from './picker-values';
import { FakeClock } from '../../../../test/fakes/fake-clock';

const TIME_ZONES = ['Australia/Sydney', 'Australia/Lord_Howe', 'Australia/Eucla', 'Pacific/Kiritimati', 'Pacific/Niue'];
const SYDNEY_DAYLIGHT_SAVING_START = '2027-10-03';
const SYDNEY_DAYLIGHT_SAVING_END = '2027-04-04';

function createClock(timeZone) {
  return new FakeClock({ now: `${SYDNEY_DAYLIGHT_SAVING_START}T01:00`, timeZone });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const clock = createClock(timeZone);

  test.each(['00:00', '02:30', '23:59'])('the time picker displays %s', (time) => {
    const instant = convertTimeToInstant(time, clock);

    expect(instant.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' })).toBe(time);
  });

  test.each(['00:00', '02:30', '23:59'])('the picked time %s is returned', (time) => {
    expect(convertInstantToTime(convertTimeToInstant(time, clock), clock)).toBe(time);
  });

  test.each([SYDNEY_DAYLIGHT_SAVING_START, SYDNEY_DAYLIGHT_SAVING_END])('the date picker displays %s', (date) => {
    expect(convertDateToInstant(date, clock).toLocaleDateString('sv-SE', { timeZone })).toBe(date);
  });

  test.each(['2027-01-01T00:00', '2027-12-31T23:59', '2027-10-03T12:00', '2027-04-04T23:59'])(
    'the picked instant %s gives its local date',
    (dateTime) => {
      const instant = new Date(clock.convertToEpochMs(dateTime));

      expect(convertInstantToDate(instant, clock)).toBe(dateTime.slice(0, 10));
    },
  );
});

test('the reference date lasts 24 hours in every zone', () => {
  const irregularZones = Intl.supportedValuesOf('timeZone').filter((timeZone) => {
    const clock = createClock(timeZone);
    return convertTimeToInstant('23:59', clock) - convertTimeToInstant('00:00', clock) !== 1439 * 60_000;
  });

  expect(irregularZones).toEqual([]);
});

test.each([
  ['2027-01-10', '2027-01-26', '2027-01-26'],
  ['2027-02-01', '2027-01-26', '2027-02-01'],
  ['2027-01-10', undefined, '2027-01-10'],
])('%s with minimumDate %s opens on %s', (date, minimumDate, expectedDate) => {
  expect(clampToMinimumDate(date, minimumDate)).toBe(expectedDate);
});
