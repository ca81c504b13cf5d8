import * as v from 'valibot';

const timeSchema = v.nullable(v.string());
const ringEntries = { date: v.string(), time: v.string(), reason: v.nullable(v.string()) };

const planSchema = v.object({
  alarmId: v.string(),
  scheduleRevision: v.number(),
  label: v.string(),
  toneId: v.number(),
  vibrate: v.boolean(),
  snoozeMinutes: v.number(),
  maxSnoozeCount: v.number(),
  cycleStartDate: v.string(),
  cycleTimes: v.array(timeSchema),
  dateExceptions: v.record(v.string(), v.object({ time: timeSchema, reason: v.nullable(v.string()) })),
});

/** `pinnedEpochMs` is set when the ring is armed for an instant other than that of its local time. */
const pendingRingSchema = v.object({ ...ringEntries, pinnedEpochMs: v.nullable(v.number()) });

const planEntrySchema = v.object({
  plan: planSchema,
  /** The earliest ring that was still to come when the plan was last armed. Null for a ring of a weekly alarm. */
  pendingRing: v.nullable(pendingRingSchema),
  /** The latest missed ring of this revision. */
  missedRing: v.nullable(v.object(ringEntries)),
});

const planStateSchema = v.object({
  version: v.literal(1),
  entries: v.array(planEntrySchema),
  unacknowledgedMissedRings: v.array(v.object({ ...ringEntries, alarmId: v.string(), label: v.string() })),
  testRing: v.nullable(v.object({ date: v.string(), time: v.string(), epochMs: v.number() })),
});

export type PendingRing = v.InferOutput<typeof pendingRingSchema>;
export type PlanEntry = v.InferOutput<typeof planEntrySchema>;
export type PlanState = v.InferOutput<typeof planStateSchema>;
export type TestRing = NonNullable<PlanState['testRing']>;

/** Returns null for an unreadable state, which the next `replacePlans` rebuilds from the database. */
export function parsePlanState(json: string): PlanState | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), planStateSchema), json);
  return result.success ? result.output : null;
}
