import type { Advisory, Holiday, StateCode } from '@workday-alarm/holiday-api';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Alarm, HolidayMode, RepeatMode } from '@/domain/alarm';
import type { Weekday } from '@/domain/local-time';
import type { Roster } from '@/domain/roster';
import type { SyncFailure } from '@/domain/settings';

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  cityId: text('city_id'),
  cityName: text('city_name'),
  stateCode: text('state_code').$type<StateCode>(),
  isOnboarded: integer('is_onboarded', { mode: 'boolean' }).notNull(),
  syncedCityId: text('synced_city_id'),
  syncedAt: text('synced_at'),
  syncFailure: text('sync_failure').$type<SyncFailure>(),
  defaultHolidayMode: text('default_holiday_mode').$type<HolidayMode>().notNull(),
  showsDayOffNotices: integer('shows_day_off_notices', { mode: 'boolean' }).notNull().default(true),
  showsUpcomingAlarmNotices: integer('shows_upcoming_alarm_notices', { mode: 'boolean' }).notNull().default(true),
});

export const cities = sqliteTable('cities', {
  id: text('id').primaryKey(),
  sortIndex: integer('sort_index').notNull(),
  name: text('name').notNull(),
  stateCode: text('state_code').$type<StateCode>().notNull(),
  regionIds: text('region_ids', { mode: 'json' }).$type<string[]>().notNull(),
  aliases: text('aliases', { mode: 'json' }).$type<string[]>().notNull(),
  areaNote: text('area_note'),
});

/** The holidays of `settings.syncedCityId`. */
export const holidays = sqliteTable('holidays', {
  id: text('id').primaryKey(),
  date: text('date').notNull(),
  name: text('name').notNull(),
  tier: text('tier').$type<Holiday['tier']>().notNull(),
  regionId: text('region_id'),
});

/** The advisories of `settings.syncedCityId`. */
export const advisories = sqliteTable('advisories', {
  id: text('id').primaryKey(),
  year: integer('year').notNull(),
  date: text('date'),
  name: text('name').notNull(),
  tier: text('tier').$type<Advisory['tier']>().notNull(),
  regionId: text('region_id'),
  kind: text('kind').$type<Advisory['kind']>().notNull(),
  detail: text('detail').notNull(),
});

/** No foreign key: an ignore outlives a routine sync that omits its holiday. */
export const holidayIgnores = sqliteTable('holiday_ignores', {
  holidayId: text('holiday_id').primaryKey(),
  createdAtMs: integer('created_at_ms').notNull(),
});

export const daysOff = sqliteTable('days_off', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date').notNull(),
  createdAtMs: integer('created_at_ms').notNull(),
});

export const alarms = sqliteTable('alarms', {
  id: text('id').primaryKey(),
  time: text('time').notNull(),
  label: text('label').notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  repeat: text('repeat').$type<RepeatMode>().notNull(),
  days: text('days', { mode: 'json' }).$type<Weekday[]>().notNull(),
  onceDate: text('once_date'),
  roster: text('roster', { mode: 'json' }).$type<Roster>(),
  holidayMode: text('holiday_mode').$type<HolidayMode>().notNull(),
  holidayModeTouched: integer('holiday_mode_touched', { mode: 'boolean' }).notNull(),
  dayOffMode: text('day_off_mode').$type<HolidayMode>(),
  altTime: text('alt_time'),
  overrides: text('overrides', { mode: 'json' }).$type<Alarm['overrides']>().notNull().default({}),
  toneId: integer('tone_id').notNull(),
  vibrate: integer('vibrate', { mode: 'boolean' }).notNull(),
  snoozeMinutes: integer('snooze_minutes').notNull(),
  maxSnoozeCount: integer('max_snooze_count').notNull(),
  scheduleRevision: integer('schedule_revision').notNull(),
  createdAtMs: integer('created_at_ms').notNull(),
  updatedAtMs: integer('updated_at_ms').notNull(),
});
