import isDeepEqual from 'fast-deep-equal';

import type { AlarmPlan } from '@/domain/alarm-plan';
import type {
  DiagnosticName,
  Diagnostics,
  DiagnosticStatus,
  PermissionName,
  Permissions,
  PermissionStatus,
  ScheduledNotification,
  SchedulerState,
} from '@/domain/scheduler-state';
import type { AlarmScheduler } from '@/services/alarm-scheduler';

import type { FakeClock } from './fake-clock';
import * as commands from './scheduler/commands';
import { rearm } from './scheduler/rearm';
import { createSnapshot, getNextDeadlineEpochMs, getSoundingToneId } from './scheduler/snapshot';
import { createEmptyState, type DeviceTime, type StoredState } from './scheduler/stored-state';

export type FakeAlarmSchedulerOptions = {
  clock: FakeClock;
  platform?: 'android' | 'ios';
  /** Initial values. Each defaults to `granted`, and values in `storage` take precedence. */
  permissions?: Partial<Permissions>;
  storage?: { read(): string | null; write(text: string): void };
  onSoundChange?: (toneId: number | null) => void;
};

type DeviceState = {
  scheduler: StoredState;
  notifications: ScheduledNotification[];
  permissions: Permissions;
  diagnostics: Diagnostics;
};

/** Follows the scheduler rules in memory. It and the Kotlin core pass the same scenarios in `test/fixtures`. */
export class FakeAlarmScheduler implements AlarmScheduler {
  readonly platform: 'android' | 'ios';
  private readonly options: FakeAlarmSchedulerOptions;
  private readonly device: DeviceState;
  private readonly listeners = new Set<() => void>();
  private bootCount = 0;
  private toneId: number | null = null;
  private snapshot: SchedulerState;
  private cancelTrigger: (() => void) | null = null;

  constructor(options: FakeAlarmSchedulerOptions) {
    this.options = options;
    this.platform = options.platform ?? 'android';
    this.device = this.restoreDeviceState() ?? this.createDeviceState();
    this.snapshot = createSnapshot(this.device.scheduler, null, options.clock.getTimeZone());
    options.clock.addSetListener(() => this.updateAndEmit());
    this.update();
  }

  get plans(): AlarmPlan[] {
    return this.device.scheduler.records.map((record) => record.plan);
  }

  /** The argument of the latest `replaceNotifications` call. */
  get notifications(): ScheduledNotification[] {
    return this.device.notifications;
  }

  get soundingToneId(): number | null {
    return this.toneId;
  }

  async replacePlans(plans: AlarmPlan[]): Promise<void> {
    this.updateAndEmitIfChanged((state, now) => commands.replacePlans(state, plans, now));
  }

  async replaceNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.device.notifications = notifications;
    this.saveDeviceState();
  }

  async getSchedulerState(): Promise<SchedulerState> {
    return this.snapshot;
  }

  async snoozeAlarms(alarmIds: string[]): Promise<void> {
    this.updateAndEmitIfChanged((state, now) => commands.snoozeAlarms(state, alarmIds, now));
  }

  async dismissAlarms(alarmIds: string[]): Promise<void> {
    this.updateAndEmitIfChanged((state) => commands.dismissAlarms(state, alarmIds));
  }

  async acknowledgeEvents(): Promise<void> {
    this.updateAndEmitIfChanged(commands.acknowledgeEvents);
  }

  async getPermissions(): Promise<Permissions> {
    return { ...this.device.permissions };
  }

  async requestPermission(name: PermissionName): Promise<void> {
    if (this.device.permissions[name] === 'denied') this.setPermission(name, 'granted');
  }

  async getDiagnostics(): Promise<Diagnostics> {
    return { ...this.device.diagnostics };
  }

  async openSystemSettings(name: DiagnosticName): Promise<void> {
    if (this.device.diagnostics[name] === 'problem') this.setDiagnostic(name, 'ok');
  }

  async scheduleTestAlarm(delaySeconds: number): Promise<void> {
    this.updateAndEmitIfChanged((state, now) => commands.scheduleTestAlarm(state, delaySeconds, now));
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setPermission(name: PermissionName, status: PermissionStatus): void {
    if (this.device.permissions[name] === status) return;
    this.device.permissions[name] = status;
    this.updateAndEmit();
  }

  setDiagnostic(name: DiagnosticName, status: DiagnosticStatus): void {
    if (this.device.diagnostics[name] === status) return;
    this.device.diagnostics[name] = status;
    this.updateAndEmit();
  }

  /** Switches the device off, lets `offDurationMs` pass, and boots it. */
  reboot(offDurationMs = 0): void {
    this.cancelTrigger?.();
    this.setToneId(null);
    this.options.clock.advanceBy(offDurationMs);
    this.bootCount += 1;
    this.updateAndEmitIfChanged();
  }

  private updateAndEmitIfChanged(change?: (state: StoredState, now: DeviceTime) => void): void {
    const oldSnapshot = this.snapshot;
    this.update(change);
    if (!isDeepEqual(oldSnapshot, this.snapshot)) this.emitChange();
  }

  private updateAndEmit(): void {
    this.update();
    this.emitChange();
  }

  private update(change?: (state: StoredState, now: DeviceTime) => void): void {
    const state = this.device.scheduler;
    const now = this.getDeviceTime();
    rearm(state, now, () => change?.(state, now));
    this.saveDeviceState();

    const triggerEpochMs = this.device.permissions.exactAlarm === 'granted' ? getNextDeadlineEpochMs(state) : null;
    this.cancelTrigger?.();
    this.cancelTrigger =
      triggerEpochMs === null ? null : this.options.clock.addTimer(triggerEpochMs, () => this.updateAndEmitIfChanged());
    this.snapshot = createSnapshot(state, triggerEpochMs, now.timeZone);
    this.setToneId(getSoundingToneId(state));
  }

  private emitChange(): void {
    for (const listener of [...this.listeners]) listener();
  }

  private setToneId(toneId: number | null): void {
    if (toneId === this.toneId) return;
    this.toneId = toneId;
    this.options.onSoundChange?.(toneId);
  }

  private getDeviceTime(): DeviceTime {
    const { clock } = this.options;
    const epochMs = clock.getEpochMs();
    const bootEpochMs = epochMs - clock.getElapsedMs();
    return { epochMs, timeZone: clock.getTimeZone(), bootCount: this.bootCount, bootEpochMs };
  }

  private createDeviceState(): DeviceState {
    const isIos = this.platform === 'ios';
    const diagnosticStatus = isIos ? 'unsupported' : 'ok';
    const {
      exactAlarm = 'granted',
      notifications = 'granted',
      fullScreen = 'granted',
    } = this.options.permissions ?? {};
    return {
      scheduler: createEmptyState(this.getDeviceTime()),
      notifications: [],
      permissions: { exactAlarm, notifications, fullScreen: isIos ? 'unsupported' : fullScreen },
      diagnostics: {
        alarmVolume: diagnosticStatus,
        doNotDisturb: diagnosticStatus,
        batteryRestriction: diagnosticStatus,
      },
    };
  }

  private restoreDeviceState(): DeviceState | null {
    const text = this.options.storage?.read();
    if (!text) return null;
    const device = JSON.parse(text) as DeviceState;
    // A page reload creates a new clock, which is neither a reboot nor a clock change.
    const { bootCount, bootEpochMs } = this.getDeviceTime();
    return { ...device, scheduler: { ...device.scheduler, bootCount, bootEpochMs } };
  }

  private saveDeviceState(): void {
    this.options.storage?.write(JSON.stringify(this.device));
  }
}
