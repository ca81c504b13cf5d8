import { getRingOnDate, type AlarmPlan } from '@/domain/alarm-plan';
import { getDatePart, getTimePart } from '@/domain/local-time';
import { DEFAULT_TONE_ID } from '@/domain/tones';

import { resolveRing } from './ring-lookup';
import { canSnooze, endSession, removeSession, snoozeSession, startSession } from './ring-sessions';
import { getRingSettings, type AlarmRecord, type DeviceTime, type StoredState } from './stored-state';
import { toLocalDateTime } from './zoned-time';

const TEST_ALARM_ID = 'test-alarm';

export function replacePlans(state: StoredState, plans: AlarmPlan[], now: DeviceTime): void {
  const oldRecords = new Map(state.records.map((record) => [record.plan.alarmId, record]));
  const newPlans = new Map(plans.map((plan) => [plan.alarmId, plan]));

  state.sessions = state.sessions.flatMap((session) => {
    if (session.alarmId === TEST_ALARM_ID) return [session];
    const plan = newPlans.get(session.alarmId);
    if (!plan) return [];
    const isRevised = plan.scheduleRevision !== oldRecords.get(plan.alarmId)?.plan.scheduleRevision;
    return isRevised && session.phase === 'snoozed' ? [] : [{ ...session, settings: getRingSettings(plan) }];
  });

  state.records = plans.map((plan) => {
    const oldRecord = oldRecords.get(plan.alarmId);
    return oldRecord?.plan.scheduleRevision === plan.scheduleRevision
      ? { ...oldRecord, plan }
      : { plan, revisionSavedEpochMs: now.epochMs, lastRing: null, pendingRing: null, lastOutcome: null };
  });
  for (const record of state.records) startRingMovedIntoPast(state, record, now);
}

function startRingMovedIntoPast(state: StoredState, record: AlarmRecord, now: DeviceTime): void {
  const ring = record.pendingRing && getRingOnDate(record.plan, record.pendingRing.date);
  if (!ring) return;
  const timedRing = resolveRing(record, ring, now.timeZone);
  if (timedRing.epochMs <= now.epochMs) startSession(state, record, timedRing, now);
}

export function snoozeAlarms(state: StoredState, alarmIds: string[], now: DeviceTime): void {
  for (const session of state.sessions) {
    if (alarmIds.includes(session.alarmId) && canSnooze(session)) snoozeSession(session, now);
  }
}

export function dismissAlarms(state: StoredState, alarmIds: string[]): void {
  for (const session of state.sessions.filter(({ alarmId }) => alarmIds.includes(alarmId))) {
    endSession(state, session, 'dismissed');
  }
}

export function acknowledgeEvents(state: StoredState): void {
  state.missedRings = [];
  state.hasUnacknowledgedReboot = false;
}

export function scheduleTestAlarm(state: StoredState, delaySeconds: number, now: DeviceTime): void {
  const deadlineEpochMs = now.epochMs + delaySeconds * 1000;
  const localDateTime = toLocalDateTime(deadlineEpochMs, now.timeZone);
  removeSession(state, TEST_ALARM_ID);
  state.sessions.push({
    alarmId: TEST_ALARM_ID,
    scheduleRevision: 0,
    ring: { date: getDatePart(localDateTime), time: getTimePart(localDateTime), reason: null },
    settings: { label: 'Test alarm', toneId: DEFAULT_TONE_ID, vibrate: true, snoozeMinutes: 1, maxSnoozeCount: 0 },
    snoozeCount: 0,
    phase: 'waiting',
    deadlineEpochMs,
  });
}
