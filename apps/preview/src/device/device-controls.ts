import type { LocalDateTime } from '@/domain/local-time';
import type {
  DiagnosticName,
  DiagnosticStatus,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/domain/scheduler-state';
import type { AlarmScheduler } from '@/services/alarm-scheduler';

import type { Faults } from './faults';

export type DeviceStatus = {
  now: LocalDateTime;
  isRinging: boolean;
  /** The earliest upcoming ring or snooze; null while ringing and if none is armed. */
  nextRingTime: LocalDateTime | null;
  permissions: Permissions;
  platform: AlarmScheduler['platform'];
  uses24HourFormat: boolean;
  isOffline: boolean;
};

/** Operates the simulated phone, for the control panel and the Playwright harness. */
export type DeviceControls = {
  getStatus(): Promise<DeviceStatus>;
  /** Sets the clock as a user would, so no time passes. */
  setTime(time: LocalDateTime): void;
  /** Lets time pass, so every ring in between occurs. */
  advanceClock(minuteCount: number): void;
  jumpToNextRing(): Promise<void>;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setDiagnostic(name: DiagnosticName, status: DiagnosticStatus): void;
  setFaults(faults: Partial<Faults>): void;
  /** Reloads the page. */
  configure(settings: Partial<Pick<DeviceStatus, 'platform' | 'uses24HourFormat'>>): void;
  /** Reloads the page. */
  reboot(): void;
  /** Erases all stored data and reloads the page. */
  reset(): void;
};

declare global {
  interface Window {
    /** Defined in the window that renders the app, once it has started. */
    deviceControls?: DeviceControls;
  }
}
