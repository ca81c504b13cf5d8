import * as v from 'valibot';

import type { AlarmPlan } from '@/domain/alarm-plan';
import type { LocalDate } from '@/domain/local-time';

import { parsePlanState, type PlanState } from './plan-state';

// Swift's JSONEncoder omits the key of a nil value.
const snapshotSchema = v.object({
  planState: v.optional(v.string()),
  systemAlarms: v.record(
    v.string(),
    v.object({
      alarmId: v.string(),
      scheduleRevision: v.number(),
      snoozeMinutes: v.number(),
      maxSnoozeCount: v.number(),
      snoozeCount: v.number(),
      time: v.string(),
      date: v.nullish(v.string(), null),
      epochMs: v.nullish(v.number(), null),
    }),
  ),
  alertingIds: v.array(v.string()),
  lastRings: v.record(v.string(), v.object({ scheduleRevision: v.number(), date: v.string() })),
  limitDate: v.nullish(v.string(), null),
});

type SnapshotJson = v.InferOutput<typeof snapshotSchema>;

/** An alarm that AlarmKit holds. `date` and `epochMs` are null for a weekly alarm. */
export type SystemAlarm = SnapshotJson['systemAlarms'][string] & { id: string; isAlerting: boolean };

export type Snapshot = {
  planState: PlanState | null;
  /** Empty without AlarmKit authorisation. */
  systemAlarms: SystemAlarm[];
  /** Keyed by `alarmId`. */
  lastRings: SnapshotJson['lastRings'];
  /** The date of the first ring that AlarmKit's alarm limit left unarmed. */
  limitDate: LocalDate | null;
};

export function parseSnapshot(json: string): Snapshot {
  const { planState, systemAlarms, alertingIds, lastRings, limitDate } = v.parse(snapshotSchema, JSON.parse(json));
  return {
    planState: planState === undefined ? null : parsePlanState(planState),
    systemAlarms: Object.entries(systemAlarms).map(([id, alarm]) => ({
      ...alarm,
      id,
      isAlerting: alertingIds.includes(id),
    })),
    lastRings,
    limitDate,
  };
}

/** Returns the latest date on which the current revision of `plan` has rung. */
export function getRungDate(snapshot: Snapshot, plan: AlarmPlan): LocalDate | null {
  const lastRing = snapshot.lastRings[plan.alarmId];
  return lastRing?.scheduleRevision === plan.scheduleRevision ? lastRing.date : null;
}

/** Returns the alarms that are sounding or snoozed. */
export function listActiveAlarms(snapshot: Snapshot): SystemAlarm[] {
  return snapshot.systemAlarms.filter((alarm) => alarm.isAlerting || alarm.snoozeCount > 0);
}
