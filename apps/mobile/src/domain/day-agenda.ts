import type { Alarm } from './alarm';
import { resolveAlarmDay, type AlarmDay } from './alarm-day';
import { isRingUpcoming, type AlarmStatus } from './alarm-status';
import { formatTime } from './format';
import { toDayNumber, type LocalDate, type LocalDateTime, type LocalTime } from './local-time';
import type { WorkCalendar } from './work-calendar';

export type AgendaEntry = {
  alarm: Alarm;
  day: AlarmDay;
  /** False if the alarm is silent on the date, has already rung, or its time has passed. */
  isUpcoming: boolean;
};

export type DayAgenda = {
  date: LocalDate;
  holidayName: string | null;
  dayOffName: string | null;
  /** One entry for each enabled alarm, silent ones included. */
  entries: AgendaEntry[];
  /** The earliest ring on the date that is still to come. */
  firstRingTime: LocalTime | null;
};

export function getDayAgenda(
  date: LocalDate,
  statuses: readonly AlarmStatus[],
  calendar: WorkCalendar,
  now: LocalDateTime,
): DayAgenda {
  const dayNumber = toDayNumber(date);
  const entries = statuses.map((status) => {
    const day = resolveAlarmDay(status.alarm, calendar, date, dayNumber);
    return { alarm: status.alarm, day, isUpcoming: day.time !== null && isRingUpcoming(status, date, day.time, now) };
  });
  const upcomingTimes = entries.filter((entry) => entry.isUpcoming).map((entry) => entry.day.time);
  return {
    date,
    holidayName: calendar.get(date)?.holidayName ?? null,
    dayOffName: calendar.get(date)?.dayOffName ?? null,
    entries,
    firstRingTime: upcomingTimes.sort()[0] ?? null,
  };
}

/**
 * The spoken name of a calendar cell, such as "Tue 26, no alarm, Australia Day". `dateText` and the time are adjacent,
 * as they are on screen, so that voice control finds the cell by its visible text.
 */
export function describeDayAgenda(agenda: DayAgenda, dateText: string, uses24HourFormat: boolean): string {
  const { holidayName, dayOffName, firstRingTime } = agenda;
  const ringText = firstRingTime === null ? 'no alarm' : `${formatTime(firstRingTime, uses24HourFormat)} alarm`;
  return [dateText, ringText, holidayName, dayOffName].filter(Boolean).join(', ');
}
