import type { AlarmScheduler } from '@/services/alarm-scheduler';

const STORAGE_KEY = 'deviceSettings';

/** The simulated phone's settings, which survive a reload. */
export type DeviceSettings = {
  platform: AlarmScheduler['platform'];
  uses24HourFormat: boolean;
  fontScale: number;
  isOffline: boolean;
  /** The simulated instant at `savedAtEpochMs`, which is a real instant. */
  clockEpochMs: number;
  savedAtEpochMs: number;
  isClockFrozen: boolean;
  /** The scheduler boots during the next page load, so that the running app cannot acknowledge the reboot. */
  isRebootPending: boolean;
};

export function loadDeviceSettings(): DeviceSettings {
  const nowEpochMs = Date.now();
  return {
    platform: 'android',
    uses24HourFormat: false,
    fontScale: 1,
    isOffline: false,
    clockEpochMs: nowEpochMs,
    savedAtEpochMs: nowEpochMs,
    isClockFrozen: false,
    isRebootPending: false,
    ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceSettings>),
  };
}

export function saveDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...loadDeviceSettings(), ...changes }));
}
