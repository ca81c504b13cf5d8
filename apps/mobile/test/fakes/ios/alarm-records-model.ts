import { joinDateTime } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

import type { AlarmKitAlarm } from './fake-alarm-kit';
import { getRingDate, getSortKey, MS_PER_MINUTE, type LastRing, type SystemAlarm } from './system-alarm-model';

const MAX_ZONE_DECREASE_MS = 180 * MS_PER_MINUTE;

/** A model of AlarmRecords.swift. */
export class AlarmRecordsModel {
  readonly systemAlarms = new Map<string, SystemAlarm>();
  readonly lastRings = new Map<string, LastRing>();
  limitDate: string | undefined;

  update(alarmKitAlarms: AlarmKitAlarm[], clock: Clock): void {
    this.removeFutureRings(clock);
    for (const [id, alarm] of [...this.systemAlarms].sort((a, b) => getSortKey(a[1]) - getSortKey(b[1]))) {
      const alarmKitAlarm = alarmKitAlarms.find((candidate) => candidate.id === id);
      if (alarmKitAlarm) {
        if (alarmKitAlarm.state === 'alerting') this.recordRing(alarm, clock);
      } else {
        this.systemAlarms.delete(id);
        if (alarm.epochMs !== undefined && alarm.epochMs <= clock.getEpochMs()) this.recordRing(alarm, clock);
      }
    }
  }

  recordRing(alarm: SystemAlarm, clock: Clock): void {
    const { alarmId, scheduleRevision, time } = alarm;
    const date = getRingDate(alarm, clock);
    const plannedEpochMs = clock.convertToEpochMs(joinDateTime(date, time));
    const isEarly = plannedEpochMs > clock.getEpochMs() + MS_PER_MINUTE;
    const epochMs = Math.min(alarm.epochMs ?? plannedEpochMs, clock.getEpochMs());
    const isLatest = epochMs >= (this.lastRings.get(alarmId)?.epochMs ?? 0);
    if (alarm.snoozeCount === 0 && !isEarly && isLatest) {
      this.lastRings.set(alarmId, { scheduleRevision, date, time, epochMs });
    }
  }

  hasRung(alarm: SystemAlarm, clock: Clock): boolean {
    const lastRing = this.lastRings.get(alarm.alarmId);
    return lastRing?.scheduleRevision === alarm.scheduleRevision && lastRing.date === getRingDate(alarm, clock);
  }

  private removeFutureRings(clock: Clock): void {
    for (const [alarmId, ring] of this.lastRings) {
      const plannedEpochMs = clock.convertToEpochMs(joinDateTime(ring.date, ring.time));
      const isClockSetBack = ring.epochMs - clock.getEpochMs() > MS_PER_MINUTE;
      const hasCrossedDateLine = plannedEpochMs - clock.getEpochMs() > MAX_ZONE_DECREASE_MS;
      if (isClockSetBack || hasCrossedDateLine) this.lastRings.delete(alarmId);
    }
  }
}
