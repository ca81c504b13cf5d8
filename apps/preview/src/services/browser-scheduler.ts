import type { AlarmScheduler } from '@/services/alarm-scheduler';

import { createBrowserTonePlayer } from './browser-tone-player';
import { FakeAlarmScheduler } from '../../../mobile/test/fakes/fake-alarm-scheduler';
import type { FakeClock } from '../../../mobile/test/fakes/fake-clock';

const STORAGE_KEY = 'scheduler';

/** Returns a fake scheduler that sounds its tone, keeps its state in localStorage, and starts with no permission. */
export function createBrowserScheduler(clock: FakeClock, platform: AlarmScheduler['platform']): FakeAlarmScheduler {
  const tonePlayer = createBrowserTonePlayer();
  return new FakeAlarmScheduler({
    clock,
    platform,
    permissions: { exactAlarm: 'denied', notifications: 'denied', fullScreen: 'denied' },
    storage: {
      read: () => localStorage.getItem(STORAGE_KEY),
      write: (text) => localStorage.setItem(STORAGE_KEY, text),
    },
    onSoundChange: (toneId) => (toneId === null ? tonePlayer.stopTone() : void tonePlayer.playTone(toneId)),
  });
}

export function clearSchedulerStorage(): void {
  localStorage.removeItem(STORAGE_KEY);
}
