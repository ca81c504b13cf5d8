import type { AlarmStatus } from '@/domain/alarm-status';
import { formatDuration } from '@/domain/format';
import { joinDateTime } from '@/domain/local-time';
import type { Clock } from '@/services/clock';
import { servicesAtom, type AppStore } from '@/store/app-store';
import { alarmStatusesAtom } from '@/store/schedule';
import { permissionsAtom } from '@/store/scheduler-atoms';

const MISSING_PERMISSION_MESSAGES = {
  android: 'Saved, but it can’t ring until you allow Alarms & reminders',
  ios: 'Saved, but it can’t ring until you allow alarms',
};

function getNextSoundEpochMs({ activeRing, nextRing }: AlarmStatus, clock: Clock): number | null {
  if (activeRing?.snoozedUntil) return clock.convertToEpochMs(activeRing.snoozedUntil);
  if (nextRing === null) return null;
  return nextRing.epochMs ?? clock.convertToEpochMs(joinDateTime(nextRing.date, nextRing.time));
}

/** Returns the toast for an alarm that has just been saved and armed. */
export function getSaveMessage(store: AppStore, alarmId: string): string {
  const { alarmScheduler, clock } = store.get(servicesAtom);
  const permission = store.get(permissionsAtom)?.exactAlarm;
  if (permission === 'denied' || permission === 'blocked') return MISSING_PERMISSION_MESSAGES[alarmScheduler.platform];

  const status = store.get(alarmStatusesAtom).find(({ alarm }) => alarm.id === alarmId);
  const epochMs = status ? getNextSoundEpochMs(status, clock) : null;
  return epochMs === null ? 'Saved, but it won’t ring' : `Rings in ${formatDuration(epochMs - clock.getEpochMs())}`;
}
