import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import type { AlarmPlan } from '@/domain/alarm-plan';
import { getDatePart, getTimePart } from '@/domain/local-time';
import type {
  Diagnostics,
  PermissionName,
  Permissions,
  PermissionStatus,
  ScheduledNotification,
  SchedulerState,
} from '@/domain/scheduler-state';
import type { AlarmScheduler } from '@/services/alarm-scheduler';
import type { Clock } from '@/services/clock';

import { buildSchedule } from './build-schedule';
import { buildSchedulerState } from './build-scheduler-state';
import { getNextPlanState } from './next-plan-state';
import type { PlanState } from './plan-state';
import { MIN_LEAD_MS } from './ring-instants';
import { selectNotifications } from './select-notifications';
import { listActiveAlarms, parseSnapshot, type Snapshot } from './snapshot';
import type { IosAuthorization, IosBinding } from '../../../../modules/alarm-clock/src/ios-binding';

const PERMISSION_STATUSES: Record<IosAuthorization, PermissionStatus> = {
  authorized: 'granted',
  notDetermined: 'denied',
  denied: 'blocked',
};

/** The iOS scheduler. It decides what rings and when, and leaves the arming to Swift. docs/ios.md describes both. */
export class AlarmKitScheduler implements AlarmScheduler {
  readonly platform = 'ios';

  /** Serialises commands, each of which reads a snapshot and then writes a state derived from it. */
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private lastObserved: { state: SchedulerState; permissions: Permissions } | null = null;
  private isChangeCheckQueued = false;

  constructor(
    private readonly binding: IosBinding,
    private readonly clock: Clock,
  ) {
    binding.addListener('onAlarmKitChange', ({ isTimeChange }) => {
      if (isTimeChange) this.handleTimeChange();
      else this.queueChangeCheck();
    });
  }

  replacePlans(plans: AlarmPlan[]): Promise<void> {
    return this.runCommand((snapshot) => this.storePlanState(getNextPlanState(plans, snapshot, this.clock)));
  }

  replaceNotifications(notifications: ScheduledNotification[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const selection = selectNotifications(notifications, this.clock.getLocalDateTime());
      return this.binding.replaceNotifications(JSON.stringify(selection));
    });
  }

  getSchedulerState(): Promise<SchedulerState> {
    return this.mutex.runExclusive(async () => buildSchedulerState(await this.readSnapshot(), this.clock));
  }

  snoozeAlarms(alarmIds: string[]): Promise<void> {
    return this.runCommand(async (snapshot) => {
      for (const alarm of snapshot.systemAlarms) {
        const canSnooze = alarm.isAlerting && alarm.snoozeCount < alarm.maxSnoozeCount;
        if (canSnooze && alarmIds.includes(alarm.alarmId)) await this.binding.snoozeAlarm(alarm.id);
      }
    });
  }

  dismissAlarms(alarmIds: string[]): Promise<void> {
    return this.runCommand(async (snapshot) => {
      for (const alarm of listActiveAlarms(snapshot)) {
        if (alarmIds.includes(alarm.alarmId)) await this.binding.stopAlarm(alarm.id);
      }
    });
  }

  acknowledgeEvents(): Promise<void> {
    return this.runCommand(async (snapshot) => {
      if (!snapshot.planState?.unacknowledgedMissedRings.length) return;
      await this.rearmStoredPlans(snapshot, { unacknowledgedMissedRings: [] });
    });
  }

  async getPermissions(): Promise<Permissions> {
    const { alarms, notifications } = await this.binding.getAuthorizations();
    return {
      exactAlarm: PERMISSION_STATUSES[alarms],
      notifications: PERMISSION_STATUSES[notifications],
      fullScreen: 'unsupported',
    };
  }

  async requestPermission(name: PermissionName): Promise<void> {
    const status = (await this.getPermissions())[name];
    if (status === 'blocked') {
      await this.binding.openAppSettings();
    } else if (status === 'denied') {
      if (name === 'exactAlarm') await this.binding.requestAlarmAuthorization();
      else await this.binding.requestNotificationAuthorization();
      await this.runCommand((snapshot) => this.rearmStoredPlans(snapshot));
    }
  }

  async getDiagnostics(): Promise<Diagnostics> {
    return { alarmVolume: 'unsupported', doNotDisturb: 'unsupported', batteryRestriction: 'unsupported' };
  }

  openSystemSettings(): Promise<void> {
    return this.binding.openAppSettings();
  }

  scheduleTestAlarm(delaySeconds: number): Promise<void> {
    return this.runCommand((snapshot) => {
      if (snapshot.planState === null) throw new Error('replacePlans must be called before scheduleTestAlarm');
      const now = this.clock.getLocalDateTime();
      const epochMs = Math.round(this.clock.getEpochMs() + Math.max(delaySeconds * 1000, MIN_LEAD_MS));
      return this.rearmStoredPlans(snapshot, { testRing: { date: getDatePart(now), time: getTimePart(now), epochMs } });
    });
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async readSnapshot(): Promise<Snapshot> {
    return parseSnapshot(await this.binding.getSnapshot());
  }

  private storePlanState(planState: PlanState): Promise<void> {
    return this.binding.replaceSchedule(JSON.stringify(buildSchedule(planState, this.clock)));
  }

  /** Does nothing without stored plans, because an empty schedule would cancel every armed alarm. */
  private async rearmStoredPlans(snapshot: Snapshot, changes: Partial<PlanState> = {}): Promise<void> {
    if (snapshot.planState === null) return;
    const plans = snapshot.planState.entries.map((entry) => entry.plan);
    await this.storePlanState({ ...getNextPlanState(plans, snapshot, this.clock), ...changes });
  }

  private runCommand(command: (snapshot: Snapshot) => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(async () => command(await this.readSnapshot()))
      .finally(() => this.queueChangeCheck());
  }

  private handleTimeChange(): void {
    this.runCommand((snapshot) => this.rearmStoredPlans(snapshot))
      .catch((error: unknown) => console.error('Re-arming after a clock or time zone change failed', error))
      .finally(() => this.notifyListeners());
  }

  /** AlarmKit signals every alarm that is armed or cancelled; all signals that wait for the mutex share one check. */
  private queueChangeCheck(): void {
    if (this.isChangeCheckQueued) return;
    this.isChangeCheckQueued = true;
    this.mutex
      .runExclusive(async () => {
        this.isChangeCheckQueued = false;
        const state = buildSchedulerState(await this.readSnapshot(), this.clock);
        const observed = { state, permissions: await this.getPermissions() };
        if (isEqual(observed, this.lastObserved)) return;
        this.lastObserved = observed;
        this.notifyListeners();
      })
      .catch((error: unknown) => console.error('Reading the scheduler state failed', error));
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
