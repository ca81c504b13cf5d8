import type { MissedRing } from '@/domain/scheduler-state';

import {
  findRecord,
  getRingSettings,
  MINUTE_MS,
  type AlarmRecord,
  type DeviceTime,
  type Outcome,
  type RingSession,
  type StoredState,
  type TimedRing,
} from './stored-state';

export const RING_TIMEOUT_MS = 10 * MINUTE_MS;

/** Replaces any earlier session of the alarm, so the snooze count restarts. */
export function startSession(state: StoredState, record: AlarmRecord, timedRing: TimedRing, now: DeviceTime): void {
  const { alarmId, scheduleRevision } = record.plan;
  const { date, time, reason } = timedRing;
  record.lastRing = timedRing;
  record.lastOutcome = null;
  removeSession(state, alarmId);
  state.sessions.push({
    alarmId,
    scheduleRevision,
    ring: { date, time, reason },
    settings: getRingSettings(record.plan),
    snoozeCount: 0,
    phase: 'sounding',
    deadlineEpochMs: now.epochMs + RING_TIMEOUT_MS,
  });
}

export function soundSession(session: RingSession, now: DeviceTime): void {
  session.phase = 'sounding';
  session.deadlineEpochMs = now.epochMs + RING_TIMEOUT_MS;
}

export function canSnooze(session: RingSession): boolean {
  return session.phase === 'sounding' && session.snoozeCount < session.settings.maxSnoozeCount;
}

export function snoozeSession(session: RingSession, now: DeviceTime): void {
  session.phase = 'snoozed';
  session.snoozeCount += 1;
  session.deadlineEpochMs = now.epochMs + session.settings.snoozeMinutes * MINUTE_MS;
}

export function endSession(state: StoredState, session: RingSession, kind: Outcome['kind']): void {
  const { alarmId, ring, settings } = session;
  removeSession(state, alarmId);
  if (kind === 'missed') reportMissedRing(state, { ...ring, alarmId, label: settings.label });
  const record = findRecord(state, alarmId);
  if (record?.plan.scheduleRevision === session.scheduleRevision) record.lastOutcome = { date: ring.date, kind };
}

export function removeSession(state: StoredState, alarmId: string): void {
  state.sessions = state.sessions.filter((session) => session.alarmId !== alarmId);
}

export function reportMissedRing(state: StoredState, missedRing: MissedRing): void {
  state.missedRings = [...state.missedRings.filter(({ alarmId }) => alarmId !== missedRing.alarmId), missedRing];
}
