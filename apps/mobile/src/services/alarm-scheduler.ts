import type { AlarmPlan } from '@/domain/alarm-plan';
import type {
  DiagnosticName,
  Diagnostics,
  PermissionName,
  Permissions,
  ScheduledNotification,
  SchedulerState,
} from '@/domain/scheduler-state';

/** Stores plans, and arms, rings and snoozes them. docs/architecture.md lists its rules. */
export type AlarmScheduler = {
  /** On iOS the system draws the ringing screen and controls vibration. */
  readonly platform: 'android' | 'ios';
  /** Atomic and idempotent. An alarm whose plan is absent is cancelled. */
  replacePlans(plans: AlarmPlan[]): Promise<void>;
  /** Replaces the pending notifications, and withdraws each shown one whose id is absent. */
  replaceNotifications(notifications: ScheduledNotification[]): Promise<void>;
  getSchedulerState(): Promise<SchedulerState>;
  /** A ring without remaining snoozes keeps sounding. */
  snoozeAlarms(alarmIds: string[]): Promise<void>;
  /** Also cancels a pending snooze. */
  dismissAlarms(alarmIds: string[]): Promise<void>;
  /** Clears `missedRings` and `hasUnacknowledgedReboot`. */
  acknowledgeEvents(): Promise<void>;
  getPermissions(): Promise<Permissions>;
  /** Resolves when the OS prompt closes, or as soon as the system settings open. */
  requestPermission(name: PermissionName): Promise<void>;
  getDiagnostics(): Promise<Diagnostics>;
  /** Opens the system settings page that fixes the diagnostic `name`. */
  openSystemSettings(name: DiagnosticName): Promise<void>;
  /** Rings once, labelled "Test alarm" and without snoozes, through the same trigger as a plan. */
  scheduleTestAlarm(delaySeconds: number): Promise<void>;
  /**
   * Calls `listener` when the state or a permission has changed, and when the clock or the time zone is set. A call
   * that changes nothing emits no event. Returns the function that removes the listener.
   */
  addChangeListener(listener: () => void): () => void;
};
