import { addDays, getDatePart, getWeekday, joinDateTime } from '@/domain/local-time';

import type { FakeClock } from '../fake-clock';
import type { SystemAlarm } from './system-alarm-model';

export class MaximumLimitReachedError extends Error {}

export type AlarmKitAlarm = { id: string; state: 'scheduled' | 'alerting'; configuration: SystemAlarm };

/** AlarmKit's `AlarmManager`, as its documentation describes it. */
export class FakeAlarmKit {
  /** The number of alarms above which `schedule` throws `MaximumLimitReachedError`. */
  alarmLimit = 64;
  /** The number of further `schedule` calls that succeed before each one throws. */
  remainingScheduleCount = Infinity;
  onUpdate: () => void = () => {};
  /** Each alert so far, as its local date and time and its title. */
  readonly alertLog: string[] = [];

  private readonly alarmsById = new Map<string, AlarmKitAlarm>();
  private readonly timerCancellers = new Map<string, () => void>();
  private createdCount = 0;

  constructor(private readonly clock: FakeClock) {
    clock.addSetListener(() => this.listAlarms().forEach((alarm) => this.startTimer(alarm)));
  }

  listAlarms(): AlarmKitAlarm[] {
    return [...this.alarmsById.values()];
  }

  schedule(configuration: SystemAlarm): string {
    if (this.remainingScheduleCount-- <= 0) throw new Error('The alarm daemon is unavailable');
    if (this.alarmsById.size >= this.alarmLimit) throw new MaximumLimitReachedError();
    const alarm: AlarmKitAlarm = { id: `uuid-${++this.createdCount}`, state: 'scheduled', configuration };
    this.alarmsById.set(alarm.id, alarm);
    this.startTimer(alarm);
    this.onUpdate();
    return alarm.id;
  }

  cancel(id: string): void {
    this.timerCancellers.get(id)?.();
    this.alarmsById.delete(id);
    this.onUpdate();
  }

  /** Deletes a fixed alarm and reschedules a weekly one. */
  stop(id: string): void {
    const alarm = this.alarmsById.get(id);
    if (!alarm || alarm.configuration.epochMs !== undefined) return this.cancel(id);
    alarm.state = 'scheduled';
    this.startTimer(alarm);
    this.onUpdate();
  }

  /** Leaves the alarms scheduled but never alerts for them. */
  cancelTimers(): void {
    this.timerCancellers.forEach((cancelTimer) => cancelTimer());
  }

  private startTimer(alarm: AlarmKitAlarm): void {
    this.timerCancellers.get(alarm.id)?.();
    if (alarm.state === 'alerting') return;
    const cancelTimer = this.clock.addTimer(this.getNextEpochMs(alarm.configuration), () => {
      alarm.state = 'alerting';
      this.alertLog.push(`${this.clock.getLocalDateTime()} ${alarm.configuration.title}`);
      this.onUpdate();
    });
    this.timerCancellers.set(alarm.id, cancelTimer);
  }

  private getNextEpochMs({ epochMs, time, weekdays }: SystemAlarm): number {
    if (epochMs !== undefined) return epochMs;
    for (let date = getDatePart(this.clock.getLocalDateTime()); ; date = addDays(date, 1)) {
      const candidateEpochMs = this.clock.convertToEpochMs(joinDateTime(date, time));
      if (weekdays.includes(getWeekday(date)) && candidateEpochMs > this.clock.getEpochMs()) return candidateEpochMs;
    }
  }
}
