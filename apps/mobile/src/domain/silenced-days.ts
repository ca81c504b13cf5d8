import type { Alarm } from './alarm';
import { resolveAlarmDay, type AlarmDay } from './alarm-day';
import { fromDayNumber, toDayNumber, type LocalDate, type LocalTime } from './local-time';
import { SEARCH_DAY_COUNT } from './next-ring';
import type { WorkCalendar } from './work-calendar';

/** A date on which the repeat rule rings, but an override, a day off or a holiday silences the alarm. */
export type SilencedDay = AlarmDay & { date: LocalDate; normalTime: LocalTime };

export type ResumingRing = { date: LocalDate; time: LocalTime };

/** Silenced days of one alarm with no ring between them, so a weekend does not end a run. */
export type SilentRun = { days: SilencedDay[]; resumingRing: ResumingRing | null };

/** Returns the silenced days of `alarm` from `startDate` to before `endDate`, in date order. */
export function listSilencedDays(
  alarm: Alarm,
  calendar: WorkCalendar,
  startDate: LocalDate,
  endDate: LocalDate,
): SilencedDay[] {
  const candidateDates = [...calendar.keys(), ...Object.keys(alarm.overrides).filter((date) => !calendar.has(date))];
  return candidateDates
    .filter((date) => date >= startDate && date < endDate)
    .sort()
    .flatMap((date) => {
      const day = resolveAlarmDay(alarm, calendar, date, calendar.get(date)?.dayNumber);
      return day.time === null && day.normalTime !== null ? [{ ...day, date, normalTime: day.normalTime }] : [];
    });
}

/** Unlike `getNextRing`, this reads no plan, so `silencedDate` may be earlier than yesterday. */
function findResumingRing(alarm: Alarm, calendar: WorkCalendar, silencedDate: LocalDate): ResumingRing | null {
  const firstDayNumber = toDayNumber(silencedDate) + 1;
  for (let dayNumber = firstDayNumber; dayNumber < firstDayNumber + SEARCH_DAY_COUNT; dayNumber++) {
    const date = fromDayNumber(dayNumber);
    const { time } = resolveAlarmDay(alarm, calendar, date, dayNumber);
    if (time !== null) return { date, time };
  }
  return null;
}

export function listSilentRuns(
  alarm: Alarm,
  calendar: WorkCalendar,
  startDate: LocalDate,
  endDate: LocalDate,
): SilentRun[] {
  const runs: SilentRun[] = [];
  for (const day of listSilencedDays(alarm, calendar, startDate, endDate)) {
    const run = runs.at(-1);
    if (run && (run.resumingRing === null || day.date < run.resumingRing.date)) run.days.push(day);
    else runs.push({ days: [day], resumingRing: findResumingRing(alarm, calendar, day.date) });
  }
  return runs;
}
