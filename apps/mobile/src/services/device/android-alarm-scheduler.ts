import type { SchedulerState } from '@/domain/scheduler-state';
import type { AlarmScheduler } from '@/services/alarm-scheduler';

import { requireAndroidBinding } from '../../../modules/alarm-clock/src/android-binding';

/** Kotlin makes every scheduling decision on Android, so this only converts arguments and results. */
export function createAndroidAlarmScheduler(): AlarmScheduler {
  const binding = requireAndroidBinding();
  return {
    platform: 'android',
    replacePlans: (plans) => binding.replacePlans(JSON.stringify(plans)),
    replaceNotifications: (notifications) => binding.replaceNotifications(JSON.stringify(notifications)),
    getSchedulerState: async () => JSON.parse(await binding.getSchedulerState()) as SchedulerState,
    snoozeAlarms: (alarmIds) => binding.snoozeAlarms(alarmIds),
    dismissAlarms: (alarmIds) => binding.dismissAlarms(alarmIds),
    acknowledgeEvents: () => binding.acknowledgeEvents(),
    getPermissions: () => binding.getPermissions(),
    requestPermission: (name) => binding.requestPermission(name),
    getDiagnostics: () => binding.getDiagnostics(),
    openSystemSettings: (name) => binding.openSystemSettings(name),
    scheduleTestAlarm: (delaySeconds) => binding.scheduleTestAlarm(delaySeconds),
    addChangeListener(listener) {
      const subscription = binding.addListener('onChange', () => listener());
      return () => subscription.remove();
    },
  };
}
