import { addDays, addMinutes, getTimePart, joinDateTime, type LocalDate, type LocalTime } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

// A native picker exchanges instants and displays them in the OS zone. Hermes may still hold an earlier zone, so
// these conversions take every offset from `clock` and none from `Date`.

/** No zone changed its offset on this date, so each time of day exists on it exactly once. */
const REFERENCE_DATE = '2025-01-15';
const MS_PER_MINUTE = 60_000;

export function convertTimeToInstant(time: LocalTime, clock: Clock): Date {
  return new Date(clock.convertToEpochMs(joinDateTime(REFERENCE_DATE, time)));
}

/** `instant` must come from a time picker that was given a value of `convertTimeToInstant`. */
export function convertInstantToTime(instant: Date, clock: Clock): LocalTime {
  const midnight = joinDateTime(REFERENCE_DATE, '00:00');
  const minuteCount = Math.floor((instant.getTime() - clock.convertToEpochMs(midnight)) / MS_PER_MINUTE);
  return getTimePart(addMinutes(midnight, minuteCount));
}

/** Returns noon on `date`, which no daylight-saving change moves to another day. */
export function convertDateToInstant(date: LocalDate, clock: Clock): Date {
  return new Date(clock.convertToEpochMs(joinDateTime(date, '12:00')));
}

export function convertInstantToDate(instant: Date, clock: Clock): LocalDate {
  const utcDate = instant.toISOString().slice(0, 10);
  const hasStarted = (date: LocalDate): boolean =>
    clock.convertToEpochMs(joinDateTime(date, '00:00')) <= instant.getTime();
  // A local date is within one day of the UTC date.
  return [addDays(utcDate, 1), utcDate].find(hasStarted) ?? addDays(utcDate, -1);
}

/** A picker would otherwise open on, and could confirm, a date that it disables. */
export function clampToMinimumDate(date: LocalDate, minimumDate: LocalDate | undefined): LocalDate {
  return minimumDate !== undefined && date < minimumDate ? minimumDate : date;
}
