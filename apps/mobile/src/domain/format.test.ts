import {
  formatCompactTime,
  formatDate,
  formatDuration,
  formatLongDate,
  formatMonth,
  formatRelativeDate,
  formatTime,
} from './format';

test.each([
  ['00:05', '12:05 am'],
  ['06:30', '6:30 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('%s is %s on a 12-hour clock', (time, expectedText) => {
  expect(formatTime(time, false)).toBe(expectedText);
});

test('a 24-hour time keeps its leading zero', () => {
  expect(formatTime('06:30', true)).toBe('06:30');
});

test.each([
  ['06:30', false, '6:30'],
  ['17:00', false, '5:00 pm'],
  ['17:00', true, '17:00'],
])('the compact form of %s with uses24HourFormat %s is %s', (time, uses24HourFormat, expectedText) => {
  expect(formatCompactTime(time, uses24HourFormat)).toBe(expectedText);
});

test.each([
  ['2027-09-05', 'Sun 5 Sep'],
  ['2027-10-28', 'Thu 28 Oct'],
  ['2027-10-29', 'Fri 29 Oct 2027'],
])('%s is "%s" on 1 January', (date, expectedText) => {
  expect(formatDate(date, '2027-01-01')).toBe(expectedText);
});

test('a long date has full names', () => {
  expect(formatLongDate('2027-01-26')).toBe('Tuesday 26 January');
});

test('a month has its year', () => {
  expect(formatMonth('2027-12-31')).toBe('December 2027');
});

test.each([
  ['2026-12-30', 'Wed 30 Dec'],
  ['2026-12-31', 'yesterday'],
  ['2027-01-01', 'today'],
  ['2027-01-02', 'tomorrow'],
  ['2027-01-03', 'Sun 3 Jan'],
])('relative to 1 January, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expectedText);
});

test.each([
  [0, '1 min'],
  [1.1, '2 min'],
  [59.5, '1 h'],
  [470, '7 h 50 min'],
  [1440, '1 day'],
  [3390, '2 days 8 h'],
])('a duration of %d minutes is "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expectedText);
});
