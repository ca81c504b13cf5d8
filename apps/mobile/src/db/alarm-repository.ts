import { and, eq } from 'drizzle-orm';

import type { Alarm } from '@/domain/alarm';

import type { Database } from './database';
import { alarms } from './schema';

/** Returns every alarm, ordered by time of day. */
export function listAlarms(database: Database): Alarm[] {
  return database.select().from(alarms).orderBy(alarms.time, alarms.createdAtMs, alarms.id).all();
}

export function findAlarm(database: Database, alarmId: string): Alarm | undefined {
  return database.select().from(alarms).where(eq(alarms.id, alarmId)).all()[0];
}

export function upsertAlarm(database: Database, alarm: Alarm): void {
  database.insert(alarms).values(alarm).onConflictDoUpdate({ target: alarms.id, set: alarm }).run();
}

/** Switches the alarm off, unless it has been deleted or rescheduled since `alarm` was read. */
export function disableAlarmRevision(database: Database, alarm: Alarm, updatedAtMs: number): void {
  database
    .update(alarms)
    .set({ enabled: false, updatedAtMs })
    .where(and(eq(alarms.id, alarm.id), eq(alarms.scheduleRevision, alarm.scheduleRevision)))
    .run();
}

export function deleteAlarmRow(database: Database, alarmId: string): void {
  database.delete(alarms).where(eq(alarms.id, alarmId)).run();
}
