import { GregorianCalendar, parseDate } from '@internationalized/date';

/** A wall-clock date, `2027-01-26`. Values of the three local types sort as strings. */
export type LocalDate = string;
/** A wall-clock time, `06:30`. */
export type LocalTime = string;
/** A wall-clock date and time, `2027-01-26T06:30`. */
export type LocalDateTime = string;
/** An ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY: readonly Weekday[] = [1, 2, 3, 4, 5];

const MINUTES_PER_DAY = 24 * 60;
const calendar = new GregorianCalendar();
const MIN_DATE = '0001-01-01';
const MIN_DAY_NUMBER = calendar.toJulianDay(parseDate(MIN_DATE));
const MAX_DAY_NUMBER = calendar.toJulianDay(parseDate('9999-12-31'));

// Without a JIT these conversions dominate every calendar loop, and each alarm converts the same few hundred dates.
const dayNumbersByDate = new Map<LocalDate, number>();
const datesByDayNumber = new Map<number, LocalDate>();

function cacheConversion(date: LocalDate, dayNumber: number): void {
  dayNumbersByDate.set(date, dayNumber);
  datesByDayNumber.set(dayNumber, date);
}

/** Returns the Julian day number of `date`, on which day arithmetic is integer arithmetic. */
export function toDayNumber(date: LocalDate): number {
  const cachedDayNumber = dayNumbersByDate.get(date);
  if (cachedDayNumber !== undefined) return cachedDayNumber;

  const dayNumber = calendar.toJulianDay(parseDate(date));
  // `parseDate` reads year 0000 as 0001, so that day number belongs to another date.
  if (date >= MIN_DATE) cacheConversion(date, dayNumber);
  return dayNumber;
}

/** Clamps the result to the range from 0001-01-01 to 9999-12-31, outside which `fromJulianDay` gives a wrong date. */
export function fromDayNumber(dayNumber: number): LocalDate {
  const cachedDate = datesByDayNumber.get(dayNumber);
  if (cachedDate !== undefined) return cachedDate;

  const clampedDayNumber = Math.min(Math.max(dayNumber, MIN_DAY_NUMBER), MAX_DAY_NUMBER);
  const date = calendar.fromJulianDay(clampedDayNumber).toString();
  cacheConversion(date, clampedDayNumber);
  return date;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return parseDate(date).add({ months: monthCount }).toString();
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns `dayCount` consecutive dates, of which the first is `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  const startDayNumber = toDayNumber(startDate);
  return Array.from({ length: dayCount }, (_, offset) => fromDayNumber(startDayNumber + offset));
}

export function floorMod(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  // Julian day 0 is a Monday.
  return ((dayNumber % 7) + 1) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function joinTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Adds wall-clock minutes, without regard to daylight saving. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const { hour, minute } = splitTime(getTimePart(dateTime));
  const totalMinutes = hour * 60 + minute + minuteCount;
  const minuteOfDay = floorMod(totalMinutes, MINUTES_PER_DAY);
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const date = dayCount === 0 ? getDatePart(dateTime) : addDays(getDatePart(dateTime), dayCount);
  return joinDateTime(date, joinTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60));
}

/** Returns the date on which `time` next occurs strictly after `now`. */
export function getNextDateOfTime(time: LocalTime, now: LocalDateTime): LocalDate {
  return time > getTimePart(now) ? getDatePart(now) : addDays(getDatePart(now), 1);
}
