import { addMinutes, joinDateTime } from '@/domain/local-time';
import type { MissedRing } from '@/domain/scheduler-state';

import { findUpcomingRing, listDueRings, resolveRing } from './ring-lookup';
import {
  canSnooze,
  endSession,
  reportMissedRing,
  RING_TIMEOUT_MS,
  snoozeSession,
  soundSession,
  startSession,
} from './ring-sessions';
import {
  findRecord,
  MINUTE_MS,
  type AlarmRecord,
  type DeviceTime,
  type RingSession,
  type StoredState,
  type TimedRing,
} from './stored-state';
import { toLocalDateTime } from './zoned-time';

const MAX_LATENESS_MS = 60 * MINUTE_MS;
const MAX_LATENESS_AFTER_BOOT_MS = 5 * MINUTE_MS;
const CLOCK_SETBACK_TOLERANCE_MS = MINUTE_MS;
const ZONE_SETBACK_TOLERANCE_MINUTES = 180;

/** Brings `state` up to `now`, applies `change`, and computes each alarm's next ring. Idempotent without `change`. */
export function rearm(state: StoredState, now: DeviceTime, change?: () => void): void {
  const hasRebooted = now.bootCount !== state.bootCount;
  const maxLatenessMs = hasRebooted ? MAX_LATENESS_AFTER_BOOT_MS : MAX_LATENESS_MS;

  for (const session of state.sessions) {
    if (hasRebooted) limitDeadline(session, now);
    else shiftDeadline(session, now.bootEpochMs - state.bootEpochMs, now);
  }
  state.hasUnacknowledgedReboot ||= hasRebooted && state.records.length > 0;
  state.bootCount = now.bootCount;
  state.bootEpochMs = now.bootEpochMs;

  for (const session of state.sessions.filter(({ deadlineEpochMs }) => deadlineEpochMs <= now.epochMs)) {
    if (now.epochMs - session.deadlineEpochMs > maxLatenessMs) endSession(state, session, 'missed');
    else if (session.phase !== 'sounding') soundSession(session, now);
    else if (canSnooze(session) && !hasRebooted) snoozeSession(session, now);
    else endSession(state, session, 'missed');
  }
  for (const record of state.records) {
    if (record.lastRing && isTimeSetBack(record.lastRing, now)) record.lastRing = null;
    handleDueRings(state, record, maxLatenessMs, now);
  }

  change?.();

  for (const record of state.records) updatePendingRing(record, now);
  state.missedRings = state.missedRings.filter((missedRing) => !isUpcomingAgain(state, missedRing, now));
}

/** The clock may have been reset while the device was off, so no phase may outlast its full length. */
function limitDeadline(session: RingSession, now: DeviceTime): void {
  const phaseMs = session.phase === 'snoozed' ? session.settings.snoozeMinutes * MINUTE_MS : RING_TIMEOUT_MS;
  session.deadlineEpochMs = Math.min(session.deadlineEpochMs, now.epochMs + phaseMs);
}

/** A phase keeps its real length, except that a snooze also ends once the clock shows its end time. */
function shiftDeadline(session: RingSession, clockShiftMs: number, now: DeviceTime): void {
  const shiftedEpochMs = session.deadlineEpochMs + clockShiftMs;
  session.deadlineEpochMs =
    session.phase === 'snoozed'
      ? Math.min(shiftedEpochMs, Math.max(session.deadlineEpochMs, now.epochMs))
      : shiftedEpochMs;
}

function isTimeSetBack(lastRing: TimedRing, now: DeviceTime): boolean {
  const earliestLocalTime = addMinutes(joinDateTime(lastRing.date, lastRing.time), -ZONE_SETBACK_TOLERANCE_MINUTES);
  return (
    now.epochMs < lastRing.epochMs - CLOCK_SETBACK_TOLERANCE_MS ||
    toLocalDateTime(now.epochMs, now.timeZone) < earliestLocalTime
  );
}

function handleDueRings(state: StoredState, record: AlarmRecord, maxLatenessMs: number, now: DeviceTime): void {
  const { alarmId, label } = record.plan;
  for (const ring of listDueRings(record, now)) {
    if (now.epochMs - ring.epochMs <= maxLatenessMs) {
      startSession(state, record, ring, now);
    } else {
      reportMissedRing(state, { date: ring.date, time: ring.time, reason: ring.reason, alarmId, label });
      record.lastOutcome = { date: ring.date, kind: 'missed' };
    }
    record.pendingRing = null;
  }
}

function updatePendingRing(record: AlarmRecord, now: DeviceTime): void {
  record.pendingRing = findUpcomingRing(record, now);
  // An outcome for a date that will ring again would switch a Once alarm off too early.
  if (record.pendingRing && record.lastOutcome && record.pendingRing.date <= record.lastOutcome.date) {
    record.lastOutcome = null;
  }
}

function isUpcomingAgain(state: StoredState, missedRing: MissedRing, now: DeviceTime): boolean {
  const record = findRecord(state, missedRing.alarmId);
  if (!record?.pendingRing || record.pendingRing.date > missedRing.date) return false;
  return resolveRing(record, missedRing, now.timeZone).epochMs > now.epochMs;
}
