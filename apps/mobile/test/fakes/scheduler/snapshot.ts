import type { ActiveRing, AlarmState, SchedulerState } from '@/domain/scheduler-state';

import type { AlarmRecord, RingSession, StoredState } from './stored-state';
import { toLocalDateTime } from './zoned-time';

/** Returns the instant of the earliest ring, snooze or ring timeout. */
export function getNextDeadlineEpochMs(state: StoredState): number | null {
  const deadlines = [
    ...state.records.flatMap(({ pendingRing }) => (pendingRing ? [pendingRing.epochMs] : [])),
    ...state.sessions.map((session) => session.deadlineEpochMs),
  ];
  return deadlines.length === 0 ? null : Math.min(...deadlines);
}

/** Overlapping rings share the tone of the one that has sounded longest. */
export function getSoundingToneId(state: StoredState): number | null {
  return listActiveSessions(state).find(({ phase }) => phase === 'sounding')?.settings.toneId ?? null;
}

export function createSnapshot(state: StoredState, triggerEpochMs: number | null, timeZone: string): SchedulerState {
  return {
    triggerEpochMs,
    alarmStates: Object.fromEntries(state.records.map((record) => [record.plan.alarmId, toAlarmState(record)])),
    activeRings: listActiveSessions(state).map((session) => toActiveRing(session, timeZone)),
    missedRings: state.missedRings,
    hasUnacknowledgedReboot: state.hasUnacknowledgedReboot,
    armedUntilDate: null,
  };
}

function listActiveSessions(state: StoredState): RingSession[] {
  return state.sessions
    .filter(({ phase }) => phase !== 'waiting')
    .sort((a, b) => a.deadlineEpochMs - b.deadlineEpochMs);
}

function toAlarmState({ plan, lastRing, pendingRing, lastOutcome }: AlarmRecord): AlarmState {
  return {
    scheduleRevision: plan.scheduleRevision,
    lastRingDate: lastRing?.date ?? null,
    pendingRing,
    lastOutcome: lastOutcome?.kind ?? null,
  };
}

function toActiveRing(session: RingSession, timeZone: string): ActiveRing {
  const { label, snoozeMinutes, maxSnoozeCount } = session.settings;
  return {
    ...session.ring,
    alarmId: session.alarmId,
    label,
    snoozedUntil: session.phase === 'snoozed' ? toLocalDateTime(session.deadlineEpochMs, timeZone) : null,
    snoozeMinutes,
    snoozeCount: session.snoozeCount,
    maxSnoozeCount,
  };
}
