import { addDays, addMinutes, addMonths, countDaysBetween, getWeekday, getWeekStart } from './local-time';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('a month after 31 January is the last day of February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-12-31T23:55', 9, '2028-01-01T00:04'],
  ['2027-03-01T00:30', -60, '2027-02-28T23:30'],
])('%s plus %i minutes is %s', (dateTime, minuteCount, expectedDateTime) => {
  expect(addMinutes(dateTime, minuteCount)).toBe(expectedDateTime);
});

test('a leap year has 366 days', () => {
  expect(countDaysBetween('2028-01-01', '2029-01-01')).toBe(366);
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

describe('at the limits of the calendar', () => {
  test.each([
    ['9999-12-31', 1],
    ['0001-01-01', -1],
  ])('%s plus %i days stays on that date', (date, dayCount) => {
    expect(addDays(date, dayCount)).toBe(date);
  });

  test('a conversion past the last date changes no later result', () => {
    addDays('9999-12-31', 1);

    expect(countDaysBetween('9999-01-01', '9999-12-31')).toBe(364);
  });

  test('a conversion of year 0000 changes no later result', () => {
    getWeekday('0000-06-02');

    expect(addDays('0001-06-01', 1)).toBe('0001-06-02');
  });
});
