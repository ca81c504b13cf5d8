import type { IosAuthorization, IosBinding, IosNotifications } from '../../../modules/alarm-clock/src/ios-binding';
import type { FakeClock } from '../fake-clock';
import { AlarmSchedulerModel } from './alarm-scheduler-model';
import { FakeAlarmKit } from './fake-alarm-kit';

type Listener = (event: { isTimeChange: boolean }) => void;

/** Stands in for AlarmClockModule.swift, over a model of the Swift scheduler and a fake AlarmKit. */
export class FakeIosBinding implements IosBinding {
  readonly alarmKit: FakeAlarmKit;
  readonly model: AlarmSchedulerModel;
  authorizations: Record<'alarms' | 'notifications', IosAuthorization> = {
    alarms: 'authorized',
    notifications: 'authorized',
  };
  notifications: IosNotifications | null = null;
  hasOpenedSettings = false;
  /** While false, JavaScript receives no event. */
  isAppRunning = true;

  private readonly listeners = new Set<Listener>();

  constructor(clock: FakeClock) {
    this.alarmKit = new FakeAlarmKit(clock);
    this.model = new AlarmSchedulerModel(this.alarmKit, clock, () => this.authorizations.alarms === 'authorized');
    this.alarmKit.onUpdate = () => this.sendEvent(false);
    clock.addSetListener(() => this.sendEvent(true));
  }

  async getSnapshot(): Promise<string> {
    return this.model.getSnapshotJson();
  }

  async replaceSchedule(scheduleJson: string): Promise<void> {
    this.model.replaceSchedule(scheduleJson);
  }

  async stopAlarm(systemAlarmId: string): Promise<void> {
    this.model.stopAlarm(systemAlarmId);
  }

  async snoozeAlarm(systemAlarmId: string): Promise<void> {
    this.model.snoozeAlarm(systemAlarmId);
  }

  async replaceNotifications(notificationsJson: string): Promise<void> {
    this.notifications = JSON.parse(notificationsJson);
  }

  async getAuthorizations(): ReturnType<IosBinding['getAuthorizations']> {
    return this.authorizations;
  }

  async requestAlarmAuthorization(): Promise<void> {
    this.authorizations.alarms = 'authorized';
  }

  async requestNotificationAuthorization(): Promise<void> {
    this.authorizations.notifications = 'authorized';
  }

  async openAppSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  addListener(_eventName: 'onAlarmKitChange', listener: Listener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  sendEvent(isTimeChange: boolean): void {
    if (this.isAppRunning) this.listeners.forEach((listener) => listener({ isTimeChange }));
  }
}
