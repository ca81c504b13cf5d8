import type { TestApp } from './create-test-app';
import { toLocalDateTime } from './fakes/scheduler/zoned-time';

/** Returns the local time of the armed OS trigger, or null if none is armed. */
export async function getTriggerTime({ alarmScheduler, clock }: Pick<TestApp, 'alarmScheduler' | 'clock'>) {
  const { triggerEpochMs } = await alarmScheduler.getSchedulerState();
  return triggerEpochMs === null ? null : toLocalDateTime(triggerEpochMs, clock.getTimeZone());
}
