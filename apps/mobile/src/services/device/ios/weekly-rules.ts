import { getRingOnDate, type AlarmPlan } from '@/domain/alarm-plan';
import { getWeekday, listDates, WEEKDAYS, type LocalDate } from '@/domain/local-time';

import type { IosWeeklyRule } from '../../../../modules/alarm-clock/src/ios-binding';

/** Returns one rule per distinct time if weekly alarms express `plan` exactly from `today` on, and otherwise none. */
export function listWeeklyRules(plan: AlarmPlan, today: LocalDate): IosWeeklyRule[] {
  const hasWeeklyCycle = plan.cycleTimes.length === WEEKDAYS.length;
  const hasException = Object.keys(plan.dateExceptions).some((date) => date >= today);
  if (!hasWeeklyCycle || hasException) return [];

  const weekdaysByTime = new Map<string, number[]>();
  for (const date of listDates(today, WEEKDAYS.length)) {
    const time = getRingOnDate(plan, date)?.time;
    if (time) weekdaysByTime.set(time, [...(weekdaysByTime.get(time) ?? []), getWeekday(date)]);
  }
  // Sorting keeps a rule equal from one day to the next, so that its alarm is not replaced.
  return [...weekdaysByTime].map(([time, weekdays]) => ({ time, weekdays: weekdays.sort((a, b) => a - b) }));
}
