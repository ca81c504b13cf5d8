import type { Alarm } from '@/domain/alarm';
import { getAlarmStatus, type AlarmStatus } from '@/domain/alarm-status';
import { buildAlarmPlan } from '@/domain/build-alarm-plan';
import { getDatePart, type LocalDateTime } from '@/domain/local-time';
import type { SchedulerState } from '@/domain/scheduler-state';
import type { WorkCalendar } from '@/domain/work-calendar';

import { buildAlarm } from './factories';
import { toEpochMs } from './fakes/scheduler/zoned-time';

const EMPTY_SCHEDULER_STATE: SchedulerState = {
  triggerEpochMs: null,
  alarmStates: {},
  activeRings: [],
  missedRings: [],
  hasUnacknowledgedReboot: false,
  armedUntilDate: null,
};

/** Returns the status of `buildAlarm(alarmFields)` at `now`, Melbourne time. */
export function buildStatus(
  alarmFields: Partial<Alarm>,
  calendar: WorkCalendar,
  now: LocalDateTime,
  schedulerFields: Partial<SchedulerState> = {},
): AlarmStatus {
  const alarm = buildAlarm(alarmFields);
  const plan = buildAlarmPlan(alarm, calendar, getDatePart(now));
  const instant = { dateTime: now, epochMs: toEpochMs(now, 'Australia/Melbourne') };
  return getAlarmStatus(alarm, plan, { ...EMPTY_SCHEDULER_STATE, ...schedulerFields }, instant);
}
