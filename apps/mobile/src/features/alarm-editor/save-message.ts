import { describeCountdown, getNextSound } from '@/common/next-sound';
import { servicesAtom, type AppStore } from '@/store/app-store';
import { alarmStatusesAtom } from '@/store/schedule';
import { isAlarmPermissionMissingAtom } from '@/store/scheduler-atoms';
import { instantAtom } from '@/store/time';

const MISSING_PERMISSION_MESSAGES = {
  android: 'Saved, but it can’t ring until you allow Alarms & reminders',
  ios: 'Saved, but it can’t ring until you allow alarms',
};

/** Returns the toast for an alarm that has just been saved and armed. */
export function getSaveMessage(store: AppStore, alarmId: string): string {
  const { alarmScheduler, clock } = store.get(servicesAtom);
  if (store.get(isAlarmPermissionMissingAtom)) return MISSING_PERMISSION_MESSAGES[alarmScheduler.platform];

  const status = store.get(alarmStatusesAtom).find(({ alarm }) => alarm.id === alarmId);
  const sound = status && getNextSound(status);
  return sound ? describeCountdown(sound, store.get(instantAtom), clock) : 'Saved, but it won’t ring';
}
