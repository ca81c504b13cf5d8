import type { Alarm } from './alarm';
import { getRingOnDate, type AlarmPlan, type Ring } from './alarm-plan';
import { joinDateTime, type LocalDate, type LocalDateTime, type LocalTime } from './local-time';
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
  /** True for a Once alarm whose ring has been dismissed or missed, and which has no later ring. */
  isFinished: boolean;
};

export function getAlarmStatus(alarm: Alarm, plan: AlarmPlan, scheduler: SchedulerState, now: Instant): AlarmStatus {
  const reportedState = scheduler.alarmStates[alarm.id];
  const state = reportedState?.scheduleRevision === alarm.scheduleRevision ? reportedState : undefined;
  const lastRingDate = state?.lastRingDate ?? null;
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

  const isFinished = alarm.repeat === 'once' && state?.lastOutcome != null && activeRing === null && nextRing === null;
  return { alarm, plan, lastRingDate, nextRing, activeRing, isFinished };
}

/** Returns whether a ring of the alarm at `date` and `time` would still sound. */
export function isRingUpcoming(status: AlarmStatus, date: LocalDate, time: LocalTime, now: LocalDateTime): boolean {
  if (status.nextRing?.date === date && status.nextRing.time === time) return true;
  return joinDateTime(date, time) > now && (status.lastRingDate === null || date > status.lastRingDate);
}
