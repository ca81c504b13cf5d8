import { floorMod, getWeekday, toDayNumber, type LocalDate, type LocalTime } from './local-time';
import {
  createPresetRoster,
  getRosterDayIndex,
  getRosterTimeOfDayNumber,
  ROSTER_PRESETS,
  type Roster,
  type RosterDay,
} from './roster';

const OFF_DAY: RosterDay = { isWorkDay: false, time: null };

/** Returns the roster's time on `date`, or null if that date is rostered off. */
export function getRosterTime(roster: Roster, date: LocalDate, alarmTime: LocalTime): LocalTime | null {
  return getRosterTimeOfDayNumber(roster, toDayNumber(date), alarmTime);
}

/** Gives the cycle day of `date` the time `time`, or rosters it off if it already has that time. */
export function toggleRosterDay(roster: Roster, date: LocalDate, time: LocalTime, alarmTime: LocalTime): Roster {
  const currentTime = getRosterTime(roster, date, alarmTime);
  const newDay = currentTime === time ? OFF_DAY : { isWorkDay: true, time: time === alarmTime ? null : time };
  const dayIndex = getRosterDayIndex(roster, toDayNumber(date));
  const isSamePattern = currentTime !== null && newDay.isWorkDay;
  return {
    ...roster,
    presetId: isSamePattern ? roster.presetId : null,
    days: roster.days.map((day, index) => (index === dayIndex ? newDay : day)),
  };
}

/** Removes days from the end of the cycle, or appends days that are rostered off. */
export function setRosterLength(roster: Roster, dayCount: number): Roster {
  const days = Array.from({ length: dayCount }, (_, dayIndex) => roster.days[dayIndex] ?? OFF_DAY);
  return { ...roster, presetId: null, days };
}

/**
 * Moves the cycle to `startDate`. A weekday preset is rebuilt, so that its weekends stay off, and each per-day time
 * stays on its weekday in the same week of the cycle.
 */
export function setRosterStartDate(roster: Roster, startDate: LocalDate): Roster {
  if (roster.presetId === null || !ROSTER_PRESETS[roster.presetId].isWeekdayWork) return { ...roster, startDate };

  const weekdayOffset = getWeekday(startDate) - getWeekday(roster.startDate);
  const days = createPresetRoster(roster.presetId, startDate).days.map((day, dayIndex) => {
    const weekStartIndex = dayIndex - (dayIndex % 7);
    const previousDay = roster.days[weekStartIndex + floorMod(dayIndex + weekdayOffset, 7)];
    return day.isWorkDay ? { ...day, time: previousDay?.time ?? null } : day;
  });
  return { ...roster, startDate, days };
}
