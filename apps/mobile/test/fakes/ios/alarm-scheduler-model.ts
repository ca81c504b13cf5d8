import isEqual from 'fast-deep-equal';

import type { Clock } from '@/services/clock';

import { AlarmRecordsModel } from './alarm-records-model';
import { MaximumLimitReachedError, type AlarmKitAlarm, type FakeAlarmKit } from './fake-alarm-kit';
import {
  getOccurrenceEpochMs,
  getRingDate,
  getSortKey,
  isDue,
  listFixedAlarms,
  listWeeklyAlarms,
  MS_PER_MINUTE,
  type SystemAlarm,
} from './system-alarm-model';
import type { IosPlan, IosSchedule } from '../../../modules/alarm-clock/src/ios-binding';

const MAX_SNOOZE_MS = 30 * MS_PER_MINUTE;

function includesAlarm(alarms: Iterable<SystemAlarm>, alarm: SystemAlarm): boolean {
  return [...alarms].some((candidate) => candidate.epochMs === alarm.epochMs && isEqual(candidate, alarm));
}

/** A model of AlarmScheduler.swift, method for method. It tests the algorithm, not the Swift source. */
export class AlarmSchedulerModel {
  schedule: IosSchedule | undefined;
  records = new AlarmRecordsModel();
  /** The instant that the window warnings precede. */
  windowEndEpochMs: number | undefined;

  constructor(
    private readonly manager: FakeAlarmKit,
    private readonly clock: Clock,
    private readonly isAuthorized: () => boolean,
  ) {}

  getSnapshotJson(): string {
    const alarmKitAlarms = this.isAuthorized() ? this.manager.listAlarms() : [];
    if (this.isAuthorized()) this.records.update(alarmKitAlarms, this.clock);
    return JSON.stringify({
      planState: this.schedule?.planState,
      systemAlarms: this.isAuthorized() ? Object.fromEntries(this.records.systemAlarms) : {},
      alertingIds: alarmKitAlarms.filter(({ state }) => state === 'alerting').map(({ id }) => id),
      lastRings: Object.fromEntries(this.records.lastRings),
      limitDate: this.records.limitDate,
    });
  }

  replaceSchedule(json: string): void {
    this.schedule = JSON.parse(json);
    this.refillWindow();
  }

  stopAlarm(id: string): void {
    const alarm = this.records.systemAlarms.get(id);
    if (alarm) this.records.recordRing(alarm, this.clock);
    const alarmKitAlarm = this.manager.listAlarms().find((candidate) => candidate.id === id);
    if (alarmKitAlarm?.state === 'alerting') this.manager.stop(id);
    else if (alarmKitAlarm && alarm && alarm.snoozeCount > 0) this.cancelAlarm(id);
    this.refillWindow();
  }

  snoozeAlarm(id: string, alarm = this.records.systemAlarms.get(id)): void {
    if (!alarm) return;
    const snooze: SystemAlarm = {
      ...alarm,
      scheduleRevision: this.findPlan(alarm.alarmId)?.scheduleRevision ?? alarm.scheduleRevision,
      snoozeCount: alarm.snoozeCount + 1,
      weekdays: [],
      date: getRingDate(alarm, this.clock),
      epochMs: this.clock.getEpochMs() + alarm.snoozeMinutes * MS_PER_MINUTE,
    };
    const armedAlarms = [...this.records.systemAlarms.values()];
    const pendingAlarms = armedAlarms.filter(
      (armedAlarm) => getSortKey(armedAlarm) > this.clock.getEpochMs() && getSortKey(armedAlarm) <= getSortKey(snooze),
    );
    const isRepeatedTap = pendingAlarms.some(
      ({ alarmId, snoozeCount }) => alarmId === snooze.alarmId && snoozeCount === snooze.snoozeCount,
    );
    if (!isRepeatedTap) this.armAlarm(snooze, armedAlarms);
    this.stopAlarm(id);
  }

  refillWindow(): void {
    const { schedule, records, clock } = this;
    if (!schedule || !this.isAuthorized()) return;
    records.update(this.manager.listAlarms(), clock);
    for (const alarmId of records.lastRings.keys()) {
      if (!this.findPlan(alarmId)) records.lastRings.delete(alarmId);
    }

    const fixedAlarms = listFixedAlarms(schedule, records.lastRings, clock);
    const window = [...listWeeklyAlarms(schedule), ...fixedAlarms.slice(0, schedule.windowSize)];
    const firstError = this.armWindow(window);

    const armedAlarms = [...records.systemAlarms.values()];
    const incompleteAlarmIds = window.filter((alarm) => !includesAlarm(armedAlarms, alarm)).map((a) => a.alarmId);
    for (const id of this.listObsoleteIds(window)) {
      const alarm = records.systemAlarms.get(id);
      const isReplaced = alarm ? !incompleteAlarmIds.includes(alarm.alarmId) : incompleteAlarmIds.length === 0;
      if (isReplaced) this.cancelAlarm(id);
    }

    const { firstOmittedDateTime } = schedule;
    const firstUnarmedEpochMs = fixedAlarms.find((alarm) => !includesAlarm(armedAlarms, alarm))?.epochMs;
    const firstOmittedEpochMs = firstOmittedDateTime ? clock.convertToEpochMs(firstOmittedDateTime) : undefined;
    const instants = [firstUnarmedEpochMs, firstOmittedEpochMs].filter((epochMs) => epochMs !== undefined);
    this.windowEndEpochMs = instants.length > 0 ? Math.min(...instants) : undefined;

    if (firstError) throw firstError;
  }

  private findPlan(alarmId: string): IosPlan | undefined {
    return this.schedule?.plans.find((plan) => plan.alarmId === alarmId);
  }

  private armWindow(window: SystemAlarm[]): unknown {
    let firstError: unknown;
    this.records.limitDate = undefined;
    for (const alarm of window) {
      try {
        if (!includesAlarm(this.records.systemAlarms.values(), alarm)) this.armAlarm(alarm, window);
      } catch (error) {
        if (error instanceof MaximumLimitReachedError) {
          this.records.limitDate = getRingDate(alarm, this.clock);
          break;
        }
        firstError ??= error;
      }
    }
    return firstError;
  }

  private armAlarm(alarm: SystemAlarm, window: SystemAlarm[]): void {
    try {
      this.scheduleAlarm(alarm);
    } catch (error) {
      if (!(error instanceof MaximumLimitReachedError)) throw error;
      const evictedId = this.listObsoleteIds(window)[0] ?? this.findFurthestId(alarm);
      if (evictedId === undefined) throw error;
      this.replaceAlarm(evictedId, alarm);
    }
  }

  private replaceAlarm(id: string, alarm: SystemAlarm): void {
    const evictedAlarm = this.records.systemAlarms.get(id);
    this.cancelAlarm(id);
    try {
      this.scheduleAlarm(alarm);
    } catch (error) {
      try {
        if (evictedAlarm && (evictedAlarm.epochMs ?? Infinity) > this.clock.getEpochMs())
          this.scheduleAlarm(evictedAlarm);
      } catch {
        // Swift's `try?`: the first error is the one to report.
      }
      throw error;
    }
  }

  private scheduleAlarm(alarm: SystemAlarm): void {
    this.records.systemAlarms.set(this.manager.schedule(alarm), alarm);
  }

  private cancelAlarm(id: string): void {
    this.manager.cancel(id);
    this.records.systemAlarms.delete(id);
  }

  private findFurthestId(alarm: SystemAlarm): string | undefined {
    const minSortKey = Math.max(getSortKey(alarm), this.clock.getEpochMs());
    return [...this.records.systemAlarms]
      .filter(([, candidate]) => candidate.snoozeCount === 0 && getSortKey(candidate) > minSortKey)
      .sort((a, b) => getSortKey(b[1]) - getSortKey(a[1]))[0]?.[0];
  }

  private listObsoleteIds(window: SystemAlarm[]): string[] {
    const { systemAlarms } = this.records;
    return this.manager
      .listAlarms()
      .filter((alarmKitAlarm) => !this.isRequired(alarmKitAlarm, window))
      .map(({ id }) => id)
      .sort((a, b) => getSortKey(systemAlarms.get(b)) - getSortKey(systemAlarms.get(a)));
  }

  private isRequired({ id, state, configuration }: AlarmKitAlarm, window: SystemAlarm[]): boolean {
    const isAlerting = state === 'alerting';
    const alarm = this.records.systemAlarms.get(id);
    if (!alarm) {
      const { epochMs } = configuration;
      return isAlerting || (epochMs !== undefined && Math.abs(epochMs - this.clock.getEpochMs()) <= MAX_SNOOZE_MS);
    }
    if (!this.schedule) return true;
    const plan = this.findPlan(alarm.alarmId);
    if (!plan) return false;
    if (isAlerting || includesAlarm(window, alarm)) return true;
    if (alarm.scheduleRevision !== plan.scheduleRevision) return false;
    if (alarm.snoozeCount > 0) return true;
    if (this.records.hasRung(alarm, this.clock)) return false;
    if (isDue(alarm, this.clock)) return true;
    const occurrence = plan.occurrences.find(({ date }) => date === alarm.date);
    return occurrence !== undefined && getOccurrenceEpochMs(occurrence, this.clock) <= this.clock.getEpochMs();
  }
}
