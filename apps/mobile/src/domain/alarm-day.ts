import { getDayOffMode, type Alarm, type AlarmDraft, type HolidayMode } from './alarm';
import { getWeekdayOfDayNumber, toDayNumber, type LocalDate, type LocalTime } from './local-time';
import { getRosterTimeOfDayNumber } from './roster';
import type { WorkCalendar } from './work-calendar';

/** What one alarm does on one date, and why. */
export type AlarmDay = {
  /** Null is silent. */
  time: LocalTime | null;
  /** The time by the repeat rule alone. */
  normalTime: LocalTime | null;
} & ({ cause: 'repeatRule' | 'override'; name: null } | { cause: 'dayOff' | 'holiday'; name: string });

/** Returns the time that the repeat rule gives on `date`, whose day number is `dayNumber`. */
export function getNormalTime(alarm: AlarmDraft, date: LocalDate, dayNumber: number): LocalTime | null {
  switch (alarm.repeat) {
    case 'daily':
      return alarm.time;
    case 'weekdays':
      return getWeekdayOfDayNumber(dayNumber) <= 5 ? alarm.time : null;
    case 'weekly':
    case 'custom':
      return alarm.days.includes(getWeekdayOfDayNumber(dayNumber)) ? alarm.time : null;
    case 'once':
      return date === alarm.onceDate ? alarm.time : null;
    case 'roster':
      return alarm.roster && getRosterTimeOfDayNumber(alarm.roster, dayNumber, alarm.time);
  }
}

function getTimeInMode(mode: HolidayMode, alarm: Alarm, normalTime: LocalTime): LocalTime | null {
  if (mode === 'skip') return null;
  return mode === 'altTime' ? (alarm.altTime ?? normalTime) : normalTime;
}

/** Applies, in order of precedence: an override, the repeat rule's silence, a day off, a holiday, the normal time. */
export function resolveAlarmDay(
  alarm: Alarm,
  calendar: WorkCalendar,
  date: LocalDate,
  dayNumber: number = toDayNumber(date),
): AlarmDay {
  const normalTime = getNormalTime(alarm, date, dayNumber);

  const override = alarm.overrides[date];
  if (override?.action === 'skip') return { time: null, normalTime, cause: 'override', name: null };
  if (override) {
    const time = override.action === 'ringAt' ? override.time : (normalTime ?? alarm.time);
    return { time, normalTime, cause: 'override', name: null };
  }

  const calendarDay = calendar.get(date);
  if (normalTime !== null && calendarDay?.dayOffName) {
    const time = getTimeInMode(getDayOffMode(alarm), alarm, normalTime);
    return { time, normalTime, cause: 'dayOff', name: calendarDay.dayOffName };
  }
  if (normalTime !== null && calendarDay?.holidayName) {
    const time = getTimeInMode(alarm.holidayMode, alarm, normalTime);
    return { time, normalTime, cause: 'holiday', name: calendarDay.holidayName };
  }
  return { time: normalTime, normalTime, cause: 'repeatRule', name: null };
}
