import {
  countDaysBetween,
  getDayOfMonth,
  getWeekday,
  getYear,
  splitTime,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from './local-time';

// Fixed names, because `Intl` output for en-AU ("Sept", "July") differs between OS versions.
const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');

export type TimeParts = { digits: string; period: 'am' | 'pm' | null };

export function getTimeParts(time: LocalTime, uses24HourFormat: boolean): TimeParts {
  if (uses24HourFormat) return { digits: time, period: null };
  const { hour } = splitTime(time);
  return { digits: `${hour % 12 || 12}${time.slice(2)}`, period: hour < 12 ? 'am' : 'pm' };
}

/** "6:30 am" or "06:30". */
export function formatTime(time: LocalTime, uses24HourFormat: boolean): string {
  const { digits, period } = getTimeParts(time, uses24HourFormat);
  return period === null ? digits : `${digits} ${period}`;
}

/** "Tuesday". */
export function getWeekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** "Tue". */
export function getShortWeekdayName(weekday: Weekday): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** "January". */
export function getMonthName(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "26 Jan". */
export function formatDayAndMonth(date: LocalDate): string {
  return `${getDayOfMonth(date)} ${getMonthName(date).slice(0, 3)}`;
}

/** "Tue 26 Jan". The year is added if `today` is given and `date` is more than 300 days from it. */
export function formatDate(date: LocalDate, today?: LocalDate): string {
  const text = `${getShortWeekdayName(getWeekday(date))} ${formatDayAndMonth(date)}`;
  return today !== undefined && Math.abs(countDaysBetween(today, date)) > 300 ? `${text} ${getYear(date)}` : text;
}

/** "Tuesday 26 January". */
export function formatLongDate(date: LocalDate): string {
  return `${getWeekdayName(getWeekday(date))} ${getDayOfMonth(date)} ${getMonthName(date)}`;
}

/** "January 2027". */
export function formatMonth(date: LocalDate): string {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** "yesterday", "today", "tomorrow" or "Tue 26 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return ['yesterday', 'today', 'tomorrow'][countDaysBetween(today, date) + 1] ?? formatDate(date, today);
}

/** "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "7 h 50 min" or "2 days 8 h", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(durationMs / 60_000));
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  const parts = [
    dayCount > 0 && formatCount(dayCount, 'day'),
    hourCount % 24 > 0 && `${hourCount % 24} h`,
    dayCount === 0 && minuteCount % 60 > 0 && `${minuteCount % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "6:30", "5:00 pm" or "17:00", for a calendar cell. Most alarms are in the morning, so only pm is marked. */
export function formatCompactTime(time: LocalTime, uses24HourFormat: boolean): string {
  const { digits, period } = getTimeParts(time, uses24HourFormat);
  return period === 'pm' ? `${digits} pm` : digits;
}
