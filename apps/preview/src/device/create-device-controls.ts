import type { DeviceControls } from './device-controls';
import { saveDeviceSettings } from './device-settings';
import type { Faults } from './faults';
import type { FakeAlarmScheduler } from '../../../mobile/test/fakes/fake-alarm-scheduler';
import type { FakeClock } from '../../../mobile/test/fakes/fake-clock';
import { toLocalDateTime } from '../../../mobile/test/fakes/scheduler/zoned-time';
import { saveClock } from '../services/browser-clock';
import { clearSchedulerStorage } from '../services/browser-scheduler';

function relaunchApp(): void {
  window.location.replace('/');
}

export function createDeviceControls(clock: FakeClock, scheduler: FakeAlarmScheduler, faults: Faults): DeviceControls {
  async function getNextRingEpochMs(): Promise<number | null> {
    // During a ring, the trigger is that ring's timeout.
    return scheduler.soundingToneId === null ? (await scheduler.getSchedulerState()).triggerEpochMs : null;
  }

  function advanceClockBy(durationMs: number): void {
    clock.advanceBy(durationMs);
    saveClock(clock);
    // The app's timers run in real time. AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    async getStatus() {
      const nextRingEpochMs = await getNextRingEpochMs();
      return {
        now: clock.getLocalDateTime(),
        isRinging: scheduler.soundingToneId !== null,
        nextRingTime: nextRingEpochMs === null ? null : toLocalDateTime(nextRingEpochMs, clock.getTimeZone()),
        permissions: await scheduler.getPermissions(),
        platform: scheduler.platform,
        uses24HourFormat: clock.uses24HourFormat(),
        isOffline: faults.network === 'offline',
      };
    },
    setTime(time) {
      clock.setTime(time);
      saveClock(clock);
    },
    advanceClock: (minuteCount) => advanceClockBy(minuteCount * 60_000),
    async jumpToNextRing() {
      const nextRingEpochMs = await getNextRingEpochMs();
      if (nextRingEpochMs === null) throw new Error('jumpToNextRing requires an armed alarm and no sounding ring');
      advanceClockBy(nextRingEpochMs - clock.getEpochMs());
    },
    setPermission: (name, status) => scheduler.setPermission(name, status),
    setDiagnostic: (name, status) => scheduler.setDiagnostic(name, status),
    setFaults(changes) {
      Object.assign(faults, changes);
      saveDeviceSettings({ isOffline: faults.network === 'offline' });
    },
    configure(settings) {
      // The platforms have different permissions and diagnostics. The app restores the plans when it starts.
      if (settings.platform && settings.platform !== scheduler.platform) clearSchedulerStorage();
      saveDeviceSettings(settings);
      window.location.reload();
    },
    reboot() {
      saveDeviceSettings({ isRebootPending: true });
      relaunchApp();
    },
    reset() {
      localStorage.clear();
      relaunchApp();
    },
  };
}
