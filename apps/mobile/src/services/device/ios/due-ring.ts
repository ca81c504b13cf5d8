import { getRingOnDate, type AlarmPlan, type Ring } from '@/domain/alarm-plan';
import { addDays, getDatePart } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

import type { PendingRing, PlanEntry } from './plan-state';
import {
  findUpcomingRing,
  getPendingEpochMs,
  getPlannedEpochMs,
  getSecondInstanceEpochMs,
  MIN_LEAD_MS,
  MS_PER_MINUTE,
} from './ring-instants';
import { getRungDate, type Snapshot } from './snapshot';

const MAX_LATENESS_MS = 60 * MS_PER_MINUTE;
/** How long after its instant an armed alarm is left to AlarmKit. `SystemAlarm.isDue` in Swift uses the same value. */
const DELIVERY_TIMEOUT_MS = MS_PER_MINUTE;

/** `dueRing` must still sound although its local time has passed; `missedRing` is too late to sound. */
type Resolution = { dueRing?: PendingRing; missedRing?: Ring };

function pinRingToNow(ring: Ring, clock: Clock): PendingRing {
  return { ...ring, pinnedEpochMs: clock.getEpochMs() + MIN_LEAD_MS };
}

/** Returns the latest ring that `previous` had armed and whose local time has passed without a ring. */
function findOverdueRing({ plan, pendingRing }: PlanEntry, snapshot: Snapshot, clock: Clock): PendingRing | null {
  if (pendingRing === null) return null;
  const rungDate = getRungDate(snapshot, plan) ?? '';
  const today = getDatePart(clock.getLocalDateTime());
  for (let date = today; date >= pendingRing.date && date > rungDate; date = addDays(date, -1)) {
    const ring = date === pendingRing.date ? pendingRing : getRingOnDate(plan, date);
    if (ring && getPlannedEpochMs(ring, clock) <= clock.getEpochMs()) return { pinnedEpochMs: null, ...ring };
  }
  return null;
}

function resolveOverdueRing(ring: PendingRing, alarmId: string, snapshot: Snapshot, clock: Clock): Resolution {
  const nowEpochMs = clock.getEpochMs();
  const isPinnedAhead = getPendingEpochMs(ring, clock) > nowEpochMs;
  const isBeingDelivered = snapshot.systemAlarms.some(
    ({ epochMs, ...alarm }) =>
      alarm.alarmId === alarmId &&
      alarm.date === ring.date &&
      epochMs !== null &&
      epochMs <= nowEpochMs &&
      nowEpochMs - epochMs <= DELIVERY_TIMEOUT_MS,
  );
  if (isPinnedAhead || isBeingDelivered) return { dueRing: ring };
  if (nowEpochMs - getPlannedEpochMs(ring, clock) <= MAX_LATENESS_MS) return { dueRing: pinRingToNow(ring, clock) };
  return { missedRing: { date: ring.date, time: ring.time, reason: ring.reason } };
}

/** Returns today's ring of `plan` if its local time has passed. */
function findPassedRingToday(plan: AlarmPlan, clock: Clock): Ring | null {
  const ring = getRingOnDate(plan, getDatePart(clock.getLocalDateTime()));
  return ring && getPlannedEpochMs(ring, clock) <= clock.getEpochMs() ? ring : null;
}

/** A new revision has no overdue ring, unless the end of daylight saving repeats today's passed time. */
function resolveNewRevision(plan: AlarmPlan, clock: Clock): Resolution {
  const ring = findPassedRingToday(plan, clock);
  const pinnedEpochMs = ring && getSecondInstanceEpochMs(ring, clock);
  return ring && pinnedEpochMs && pinnedEpochMs > clock.getEpochMs() ? { dueRing: { ...ring, pinnedEpochMs } } : {};
}

/**
 * Decides what happens to a ring of `plan` whose local time has passed (scheduler rules 4 and 8). `previous` is the
 * stored entry of the same revision, if there is one.
 */
export function resolveDueRing(
  plan: AlarmPlan,
  previous: PlanEntry | undefined,
  snapshot: Snapshot,
  clock: Clock,
): Resolution {
  if (!previous) return resolveNewRevision(plan, clock);

  const overdueRing = findOverdueRing(previous, snapshot, clock);
  const resolution = overdueRing ? resolveOverdueRing(overdueRing, plan.alarmId, snapshot, clock) : {};

  // A holiday sync can move today's upcoming ring to a time that has passed.
  const passedRing = findPassedRingToday(plan, clock);
  const previousUpcomingRing = findUpcomingRing(previous.plan, getRungDate(snapshot, plan), clock);
  const isMovedIntoPast = passedRing !== null && passedRing.date === previousUpcomingRing?.date;
  return isMovedIntoPast ? { ...resolution, dueRing: pinRingToNow(passedRing, clock) } : resolution;
}
