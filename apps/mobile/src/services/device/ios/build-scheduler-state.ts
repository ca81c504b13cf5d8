import { getRingOnDate } from '@/domain/alarm-plan';
import { addDays, addMinutes, getDatePart, type LocalDateTime } from '@/domain/local-time';
import type { ActiveRing, AlarmState, SchedulerState } from '@/domain/scheduler-state';
import type { Clock } from '@/services/clock';

import { TEST_ALARM_ID, TEST_ALARM_LABEL } from './build-schedule';
import type { PlanEntry } from './plan-state';
import { findUpcomingRing, getPlannedEpochMs, MS_PER_MINUTE } from './ring-instants';
import { getRungDate, listActiveAlarms, type Snapshot, type SystemAlarm } from './snapshot';

function getPendingRing({ plan, pendingRing }: PlanEntry, snapshot: Snapshot, clock: Clock): AlarmState['pendingRing'] {
  const rungDate = getRungDate(snapshot, plan);
  if (pendingRing && (rungDate === null || pendingRing.date > rungDate)) {
    const { pinnedEpochMs, ...ring } = pendingRing;
    if (pinnedEpochMs !== null && pinnedEpochMs > clock.getEpochMs()) return { ...ring, epochMs: pinnedEpochMs };
  }
  const ring = findUpcomingRing(plan, rungDate, clock);
  return ring && { ...ring, epochMs: getPlannedEpochMs(ring, clock) };
}

function getLastRing(entry: PlanEntry, snapshot: Snapshot): Pick<AlarmState, 'lastRingDate' | 'lastOutcome'> {
  const { plan, missedRing } = entry;
  const rungDate = getRungDate(snapshot, plan);
  const isActive = listActiveAlarms(snapshot).some((alarm) => alarm.alarmId === plan.alarmId);
  if (isActive) return { lastRingDate: rungDate, lastOutcome: null };
  if (missedRing && (rungDate === null || missedRing.date >= rungDate)) {
    return { lastRingDate: missedRing.date, lastOutcome: 'missed' };
  }
  // AlarmKit does not tell an unanswered alert from a dismissed one.
  return { lastRingDate: rungDate, lastOutcome: rungDate === null ? null : 'dismissed' };
}

function getSnoozedUntil({ isAlerting, epochMs }: SystemAlarm, clock: Clock): LocalDateTime | null {
  if (isAlerting || epochMs === null) return null;
  const minuteCount = Math.floor(epochMs / MS_PER_MINUTE) - Math.floor(clock.getEpochMs() / MS_PER_MINUTE);
  return addMinutes(clock.getLocalDateTime(), minuteCount);
}

function buildActiveRing(alarm: SystemAlarm, snapshot: Snapshot, clock: Clock): ActiveRing {
  const { alarmId, time, snoozeMinutes, snoozeCount, maxSnoozeCount } = alarm;
  const plan = snapshot.planState?.entries.find((entry) => entry.plan.alarmId === alarmId)?.plan;
  const date = alarm.date ?? snapshot.lastRings[alarmId]?.date ?? getDatePart(clock.getLocalDateTime());
  return {
    alarmId,
    label: alarmId === TEST_ALARM_ID ? TEST_ALARM_LABEL : (plan?.label ?? ''),
    date,
    time,
    reason: plan ? (getRingOnDate(plan, date)?.reason ?? null) : null,
    snoozedUntil: getSnoozedUntil(alarm, clock),
    snoozeMinutes,
    snoozeCount,
    maxSnoozeCount,
  };
}

function getTriggerEpochMs(snapshot: Snapshot, alarmStates: SchedulerState['alarmStates']): number | null {
  const instants = snapshot.systemAlarms
    .filter((alarm) => !alarm.isAlerting || alarm.epochMs === null)
    .map((alarm) => alarm.epochMs ?? alarmStates[alarm.alarmId]?.pendingRing?.epochMs)
    .filter((epochMs) => epochMs !== undefined);
  return instants.length === 0 ? null : Math.min(...instants);
}

export function buildSchedulerState(snapshot: Snapshot, clock: Clock): SchedulerState {
  const alarmStates: SchedulerState['alarmStates'] = {};
  for (const entry of snapshot.planState?.entries ?? []) {
    alarmStates[entry.plan.alarmId] = {
      scheduleRevision: entry.plan.scheduleRevision,
      pendingRing: getPendingRing(entry, snapshot, clock),
      ...getLastRing(entry, snapshot),
    };
  }

  return {
    triggerEpochMs: getTriggerEpochMs(snapshot, alarmStates),
    alarmStates,
    activeRings: listActiveAlarms(snapshot).map((alarm) => buildActiveRing(alarm, snapshot, clock)),
    missedRings: snapshot.planState?.unacknowledgedMissedRings ?? [],
    // AlarmKit keeps its alarms across a restart.
    hasUnacknowledgedReboot: false,
    armedUntilDate: snapshot.limitDate && addDays(snapshot.limitDate, -1),
  };
}
