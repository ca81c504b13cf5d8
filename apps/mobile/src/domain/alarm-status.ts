import type { Alarm } from './alarm';
import { getRingOnDate, type AlarmPlan, type Ring } from './alarm-plan';
import { getDatePart, joinDateTime, type LocalDate, type LocalDateTime, type LocalTime } from './local-time';
import { getNextRing } from './next-ring';
import type { ActiveRing, SchedulerState } from './scheduler-state';

export type Instant = { epochMs: number; dateTime: LocalDateTime };

/** An enabled alarm, combined with what the scheduler reports about it. */
export type AlarmStatus = {
  alarm: Alarm;
  plan: AlarmPlan;
  lastRingDate: LocalDate | null;
  /** `epochMs` is present when the scheduler has resolved this ring to an instant. */
  nextRing: (Ring & { epochMs?: number }) | null;
  activeRing: ActiveRing | null;
  /** True for a Once alarm whose date has come, whose ring has been dismissed or missed, and which has no later ring. */
  isFinished: boolean;
};

/** In the hour that repeats when daylight saving ends, a ring can be missed although its local time is still ahead. */
function hasMissedRingOnDate(plan: AlarmPlan, { missedRings }: SchedulerState, date: LocalDate): boolean {
  return missedRings.some(
    (ring) => ring.alarmId === plan.alarmId && ring.date === date && ring.time === getRingOnDate(plan, date)?.time,
  );
}

export function getAlarmStatus(alarm: Alarm, plan: AlarmPlan, scheduler: SchedulerState, now: Instant): AlarmStatus {
  const reportedState = scheduler.alarmStates[alarm.id];
  const state = reportedState?.scheduleRevision === alarm.scheduleRevision ? reportedState : undefined;
  const today = getDatePart(now.dateTime);
  const isMissedToday = state?.lastOutcome === 'missed' && hasMissedRingOnDate(plan, scheduler, today);
  const lastRingDate = isMissedToday ? today : (state?.lastRingDate ?? null);
  const activeRing = scheduler.activeRings.find((ring) => ring.alarmId === alarm.id) ?? null;

  // Around a daylight-saving change, a ring whose local time has passed can still be pending.
  const plannedRing = getNextRing(plan, now.dateTime, lastRingDate ?? undefined);
  const pendingRing = state?.pendingRing;
  const isPendingRingNext =
    pendingRing != null &&
    pendingRing.epochMs > now.epochMs &&
    getRingOnDate(plan, pendingRing.date)?.time === pendingRing.time &&
    (plannedRing === null || pendingRing.date <= plannedRing.date);
  const nextRing = isPendingRingNext ? pendingRing : plannedRing;

  // An override can give a Once alarm an outcome before its own date.
  const hasOnceDateCome = alarm.onceDate !== null && alarm.onceDate <= today;
  const isFinished = hasOnceDateCome && state?.lastOutcome != null && activeRing === null && nextRing === null;
  return { alarm, plan, lastRingDate, nextRing, activeRing, isFinished };
}

/**
 * Returns the date and time of a Once alarm that is sounding, snoozed or still to ring. They may have passed, because
 * a holiday or an override can move the ring to a later time.
 */
export function getUnfinishedOnceRing({ alarm, activeRing, nextRing }: AlarmStatus): Omit<Ring, 'reason'> | null {
  const isUnfinished = activeRing !== null || nextRing !== null;
  return isUnfinished && alarm.onceDate !== null ? { date: alarm.onceDate, time: alarm.time } : null;
}

/** Returns whether a ring of the alarm at `date` and `time` would still sound. */
export function isRingUpcoming(status: AlarmStatus, date: LocalDate, time: LocalTime, now: LocalDateTime): boolean {
  if (status.nextRing?.date === date && status.nextRing.time === time) return true;
  return joinDateTime(date, time) > now && (status.lastRingDate === null || date > status.lastRingDate);
}
