import type { Holiday } from '@workday-alarm/holiday-api';

import type { Alarm } from '@/domain/alarm';
import type { DayOffDraft } from '@/domain/day-off';

// A day-by-day reading of the rules, on UTC `Date` arithmetic. It must import nothing but types from the domain.

export type Schedule = { alarm: Alarm; holidays: Holiday[]; ignoredHolidayIds: string[]; daysOff: DayOffDraft[] };

const DAY_MS = 86_400_000;

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

function getRepeatTime(alarm: Alarm, date: string): string | null {
  if (alarm.repeat === 'roster' && alarm.roster) {
    const { startDate, days } = alarm.roster;
    const day = days.at(((Date.parse(date) - Date.parse(startDate)) / DAY_MS) % days.length);
    return day?.isWorkDay ? (day.time ?? alarm.time) : null;
  }
  if (alarm.repeat === 'once') return date === alarm.onceDate ? alarm.time : null;
  if (alarm.repeat === 'daily') return alarm.time;
  const weekdays: number[] = alarm.repeat === 'weekdays' ? [1, 2, 3, 4, 5] : alarm.days;
  return weekdays.includes(getIsoWeekday(date)) ? alarm.time : null;
}

export function getExpectedTime(
  { alarm, holidays, ignoredHolidayIds, daysOff }: Schedule,
  date: string,
): string | null {
  const repeatTime = getRepeatTime(alarm, date);
  const override = alarm.overrides[date];
  if (override?.action === 'skip') return null;
  if (override?.action === 'ringAt') return override.time;
  if (override?.action === 'ring') return repeatTime ?? alarm.time;
  if (repeatTime === null) return null;

  const timesByMode = { ring: repeatTime, skip: null, altTime: alarm.altTime };
  if (daysOff.some(({ startDate, endDate }) => startDate <= date && date <= endDate)) {
    return timesByMode[alarm.dayOffMode ?? alarm.holidayMode];
  }
  if (holidays.some((holiday) => holiday.date === date && !ignoredHolidayIds.includes(holiday.id))) {
    return timesByMode[alarm.holidayMode];
  }
  return repeatTime;
}

/** Returns the local date and time of the first ring after `now`, or null if there is none in 400 days. */
export function findExpectedRing(schedule: Schedule, now: string): string | null {
  for (let dayOffset = 0; dayOffset < 400; dayOffset++) {
    const date = shiftDate(now.slice(0, 10), dayOffset);
    const time = getExpectedTime(schedule, date);
    if (time !== null && `${date}T${time}` > now) return `${date}T${time}`;
  }
  return null;
}
