import type { AlarmPlan, Ring } from '@/domain/alarm-plan';
import { getDatePart } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

import { resolveDueRing } from './due-ring';
import type { PendingRing, PlanEntry, PlanState } from './plan-state';
import { findUpcomingRing, getPlannedEpochMs, MS_PER_MINUTE } from './ring-instants';
import { getRungDate, type Snapshot } from './snapshot';
import { listWeeklyRules } from './weekly-rules';

/** Removing the test ring ends its alert, so it is kept for longer than anyone lets it sound. */
const TEST_RING_RETENTION_MS = 60 * MS_PER_MINUTE;

function findPreviousEntry(plan: AlarmPlan, snapshot: Snapshot): PlanEntry | undefined {
  return snapshot.planState?.entries.find(
    (entry) => entry.plan.alarmId === plan.alarmId && entry.plan.scheduleRevision === plan.scheduleRevision,
  );
}

function findPendingRing(plan: AlarmPlan, snapshot: Snapshot, clock: Clock): PendingRing | null {
  // A weekly alarm can ring without leaving a record, so its rings are never treated as overdue.
  const isWeekly = listWeeklyRules(plan, getDatePart(clock.getLocalDateTime())).length > 0;
  const ring = isWeekly ? null : findUpcomingRing(plan, getRungDate(snapshot, plan), clock);
  return ring && { ...ring, pinnedEpochMs: null };
}

/** Returns the state that follows from replacing the plans of `snapshot` with `plans`. */
export function getNextPlanState(plans: AlarmPlan[], snapshot: Snapshot, clock: Clock): PlanState {
  const nowEpochMs = clock.getEpochMs();
  // A corrected clock can make a missed ring upcoming again, which withdraws its report.
  const hasPassed = (ring: Ring): boolean => getPlannedEpochMs(ring, clock) <= nowEpochMs;
  const previousMissedRings = snapshot.planState?.unacknowledgedMissedRings.filter(hasPassed) ?? [];
  const missedRingsByAlarmId = new Map(previousMissedRings.map((ring) => [ring.alarmId, ring]));

  const entries: PlanEntry[] = [];
  for (const plan of plans) {
    const { alarmId, label } = plan;
    const previous = findPreviousEntry(plan, snapshot);
    const { dueRing, missedRing } = resolveDueRing(plan, previous, snapshot, clock);
    if (missedRing) missedRingsByAlarmId.set(alarmId, { ...missedRing, alarmId, label });
    const previousMissedRing = previous?.missedRing && hasPassed(previous.missedRing) ? previous.missedRing : null;
    entries.push({
      plan,
      pendingRing: dueRing ?? findPendingRing(plan, snapshot, clock),
      missedRing: missedRing ?? previousMissedRing,
    });
  }

  const testRing = snapshot.planState?.testRing;
  return {
    version: 1,
    entries,
    unacknowledgedMissedRings: [...missedRingsByAlarmId.values()],
    testRing: testRing && Math.abs(nowEpochMs - testRing.epochMs) <= TEST_RING_RETENTION_MS ? testRing : null,
  };
}
