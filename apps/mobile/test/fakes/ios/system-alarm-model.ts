import { addDays, getDatePart, getTimePart, getWeekday, joinDateTime, type LocalDate } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

import type { IosOccurrence, IosPlan, IosSchedule } from '../../../modules/alarm-clock/src/ios-binding';

// A model of Schedule.swift and SystemAlarm.swift. An undefined field is a Swift nil.

export const MS_PER_MINUTE = 60_000;

export type SystemAlarm = Omit<IosPlan, 'weeklyRules' | 'occurrences' | 'pastOccurrences'> & {
  snoozeCount: number;
  time: string;
  weekdays: number[];
  date?: string;
  epochMs?: number;
};

export type LastRing = { scheduleRevision: number; date: string; time: string; epochMs: number };

function buildAlarm(plan: IosPlan, fields: Pick<SystemAlarm, 'time'> & Partial<SystemAlarm>): SystemAlarm {
  const { alarmId, scheduleRevision, title, soundName, snoozeMinutes, maxSnoozeCount } = plan;
  const planFields = { alarmId, scheduleRevision, title, soundName, snoozeMinutes, maxSnoozeCount };
  return { ...planFields, snoozeCount: 0, weekdays: [], ...fields };
}

export function getSortKey(alarm: SystemAlarm | undefined): number {
  return alarm?.epochMs ?? 0;
}

export function getRingDate(alarm: SystemAlarm, clock: Clock): LocalDate {
  const now = clock.getLocalDateTime();
  return alarm.date ?? addDays(getDatePart(now), alarm.time <= getTimePart(now) ? 0 : -1);
}

export function isDue({ epochMs, time, weekdays }: SystemAlarm, clock: Clock): boolean {
  const now = clock.getLocalDateTime();
  if (epochMs === undefined) return now.endsWith(time) && weekdays.includes(getWeekday(getDatePart(now)));
  return epochMs <= clock.getEpochMs() && clock.getEpochMs() - epochMs <= MS_PER_MINUTE;
}

export function getOccurrenceEpochMs({ epochMs, date, time }: IosOccurrence, clock: Clock): number {
  return epochMs ?? clock.convertToEpochMs(joinDateTime(date, time));
}

export function listWeeklyAlarms(schedule: IosSchedule): SystemAlarm[] {
  return schedule.plans.flatMap((plan) => plan.weeklyRules.map((rule) => buildAlarm(plan, rule)));
}

export function listFixedAlarms(schedule: IosSchedule, lastRings: Map<string, LastRing>, clock: Clock): SystemAlarm[] {
  const alarms = schedule.plans.flatMap((plan) => {
    const lastRing = lastRings.get(plan.alarmId);
    const lastRingDate = lastRing?.scheduleRevision === plan.scheduleRevision ? lastRing.date : '';
    return [...plan.pastOccurrences, ...plan.occurrences]
      .filter((occurrence) => occurrence.date > lastRingDate)
      .map((occurrence) => buildAlarm(plan, { ...occurrence, epochMs: getOccurrenceEpochMs(occurrence, clock) }));
  });
  return alarms.filter((alarm) => getSortKey(alarm) > clock.getEpochMs()).sort((a, b) => getSortKey(a) - getSortKey(b));
}
