import type { Alarm } from './alarm';
import { getNormalTime, resolveAlarmDay, type AlarmDay } from './alarm-day';
import type { AlarmPlan } from './alarm-plan';
import { DEFAULT_DAY_OFF_NAME } from './day-off';
import { addDays, listDates, toDayNumber, type LocalDate } from './local-time';
import type { WorkCalendar } from './work-calendar';

/** A Monday. A fixed date keeps a weekly plan the same from one day to the next. */
const WEEKLY_CYCLE_START_DATE = '2024-01-01';

function buildCycle(alarm: Alarm): Pick<AlarmPlan, 'cycleStartDate' | 'cycleTimes'> {
  if (alarm.repeat === 'once') return { cycleStartDate: WEEKLY_CYCLE_START_DATE, cycleTimes: [null] };

  const cycleStartDate = alarm.roster?.startDate ?? WEEKLY_CYCLE_START_DATE;
  const startDayNumber = toDayNumber(cycleStartDate);
  const cycleTimes = listDates(cycleStartDate, alarm.roster?.days.length ?? 7).map((date, dayIndex) =>
    getNormalTime(alarm, date, startDayNumber + dayIndex),
  );
  return { cycleStartDate, cycleTimes };
}

/** Returns the ringing screen's text for a ring that a holiday or a day off has moved. */
function getRingReason(day: AlarmDay): string | null {
  if (day.name === null || day.time === null || day.time === day.normalTime) return null;
  if (day.cause === 'holiday') return `Holiday: ${day.name}`;
  return day.name === DEFAULT_DAY_OFF_NAME ? day.name : `Day off: ${day.name}`;
}

function buildDateExceptions(alarm: Alarm, calendar: WorkCalendar, today: LocalDate): AlarmPlan['dateExceptions'] {
  const dateExceptions: AlarmPlan['dateExceptions'] = {};
  // A late or snoozed ring can still belong to yesterday.
  const yesterday = addDays(today, -1);
  const addException = (date: LocalDate, dayNumber?: number): void => {
    if (date < yesterday) return;
    const day = resolveAlarmDay(alarm, calendar, date, dayNumber);
    const cycleTime = alarm.repeat === 'once' ? null : day.normalTime;
    if (day.time !== cycleTime) dateExceptions[date] = { time: day.time, reason: getRingReason(day) };
  };

  calendar.forEach(({ dayNumber }, date) => addException(date, dayNumber));
  Object.keys(alarm.overrides).forEach((date) => addException(date));
  if (alarm.onceDate !== null) addException(alarm.onceDate);
  return dateExceptions;
}

/** Compiles `alarm` into a cycle, plus an exception for each date from yesterday on that differs from the cycle. */
export function buildAlarmPlan(alarm: Alarm, calendar: WorkCalendar, today: LocalDate): AlarmPlan {
  return {
    alarmId: alarm.id,
    scheduleRevision: alarm.scheduleRevision,
    label: alarm.label,
    toneId: alarm.toneId,
    vibrate: alarm.vibrate,
    snoozeMinutes: alarm.snoozeMinutes,
    maxSnoozeCount: alarm.maxSnoozeCount,
    ...buildCycle(alarm),
    dateExceptions: buildDateExceptions(alarm, calendar, today),
  };
}
