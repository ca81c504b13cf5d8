import { eq } from 'drizzle-orm';

import type { DayOff } from '@/domain/day-off';

import type { Database } from './database';
import { daysOff } from './schema';

export function listDaysOff(database: Database): DayOff[] {
  return database.select().from(daysOff).orderBy(daysOff.startDate, daysOff.createdAtMs, daysOff.id).all();
}

/** An existing row keeps its `createdAtMs`. */
export function upsertDayOff(database: Database, dayOff: DayOff): void {
  const { name, startDate, endDate } = dayOff;
  database
    .insert(daysOff)
    .values(dayOff)
    .onConflictDoUpdate({ target: daysOff.id, set: { name, startDate, endDate } })
    .run();
}

export function deleteDayOffRow(database: Database, dayOffId: string): void {
  database.delete(daysOff).where(eq(daysOff.id, dayOffId)).run();
}
