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
