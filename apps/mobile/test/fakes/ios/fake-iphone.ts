import type { AlarmPlan } from '@/domain/alarm-plan';
import type { LocalDateTime } from '@/domain/local-time';
import { AlarmKitScheduler } from '@/services/device/ios/alarm-kit-scheduler';

import { FakeClock } from '../fake-clock';
import type { AlarmKitAlarm, FakeAlarmKit } from './fake-alarm-kit';
import { FakeIosBinding } from './fake-ios-binding';
import { MS_PER_MINUTE } from './system-alarm-model';

/** Returns a weekdays 06:30 plan that skips Australia Day 2027, with 3 snoozes of 9 minutes. */
export function buildWorkPlan(overrides: Partial<AlarmPlan> = {}): AlarmPlan {
  return {
    alarmId: 'work',
    scheduleRevision: 1,
    label: 'Work',
    toneId: 6,
    vibrate: true,
    snoozeMinutes: 9,
    maxSnoozeCount: 3,
    cycleStartDate: '2024-01-01',
    cycleTimes: buildWeekdayCycle('06:30'),
    dateExceptions: { '2027-01-26': { time: null, reason: null }, '2027-12-28': { time: null, reason: null } },
    ...overrides,
  };
}

export function buildWeekdayCycle(time: string): AlarmPlan['cycleTimes'] {
  return [time, time, time, time, time, null, null];
}

export function buildOncePlan(date: string, time: string): AlarmPlan {
  return buildWorkPlan({ cycleTimes: [null], dateExceptions: { [date]: { time, reason: null } } });
}

/** The real TypeScript scheduler on a stand-in phone, with the actions of the phone's user. */
export class FakeIphone {
  readonly clock: FakeClock;
  readonly binding: FakeIosBinding;
  readonly alarmKit: FakeAlarmKit;
  readonly scheduler: AlarmKitScheduler;

  constructor(now: LocalDateTime, timeZone?: string) {
    this.clock = new FakeClock({ now, timeZone });
    this.binding = new FakeIosBinding(this.clock);
    this.alarmKit = this.binding.alarmKit;
    this.scheduler = new AlarmKitScheduler(this.binding, this.clock);
  }

  /** Calls `replacePlans` as the open app does, and then closes the app. */
  async openApp(plans: AlarmPlan[]): Promise<void> {
    this.binding.isAppRunning = true;
    try {
      await this.scheduler.replacePlans(plans);
    } finally {
      await this.waitUntilIdle();
      this.binding.isAppRunning = false;
    }
  }

  waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  listAlerting(): AlarmKitAlarm[] {
    return this.alarmKit.listAlarms().filter(({ state }) => state === 'alerting');
  }

  /** Stops each alert as the system control does, which then runs the stop intent. */
  tapStop(): void {
    for (const { id } of this.listAlerting()) {
      this.alarmKit.stop(id);
      this.binding.model.stopAlarm(id);
    }
  }

  tapSnooze(): void {
    for (const { id, configuration } of this.listAlerting()) this.binding.model.snoozeAlarm(id, configuration);
  }

  /** Lets time pass in steps of 10 minutes, and stops each alert at the end of its step. */
  runUntil(dateTime: LocalDateTime): void {
    const endEpochMs = this.clock.convertToEpochMs(dateTime);
    while (this.clock.getEpochMs() < endEpochMs) {
      this.clock.advanceBy(Math.min(10 * MS_PER_MINUTE, endEpochMs - this.clock.getEpochMs()));
      this.tapStop();
    }
  }
}
