import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { AlarmDraft } from '@/domain/alarm';
import type { DayOffDraft } from '@/domain/day-off';
import type { LocalDateTime } from '@/domain/local-time';
import type { Permissions } from '@/domain/scheduler-state';
import type { DateTimePickers } from '@/services/date-time-pickers';
import { saveAlarm } from '@/store/alarm-commands';
import { getAppStore } from '@/store/app-store';
import { saveDayOff } from '@/store/calendar-commands';
import { launchStore } from '@/store/lifecycle';
import { completeOnboarding } from '@/store/settings-commands';
import { changeCity } from '@/store/sync';

import { buildDraft, getCity } from './factories';
import { FakeAlarmScheduler } from './fakes/fake-alarm-scheduler';
import { FakeClock } from './fakes/fake-clock';
import { FakeHolidaySource } from './fakes/fake-holiday-source';
import { FakeTonePlayer } from './fakes/fake-tone-player';

export type TestAppOptions = {
  /** Defaults to the evening before Australia Day, Monday 25 January 2027. */
  now?: LocalDateTime;
  timeZone?: string;
  uses24HourFormat?: boolean;
  platform?: 'android' | 'ios';
  permissions?: Partial<Permissions>;
  /** Defaults to Melbourne. Null is a fresh install. */
  cityName?: string | null;
  /** False makes every sync fail, from the first one on, until `holidaySource.failure` is cleared. */
  isOnline?: boolean;
  /** Saved with the ids `alarm-1`, `alarm-2` and so on. */
  alarms?: Partial<AlarmDraft>[];
  /** Saved with the ids `day-off-1`, `day-off-2` and so on. */
  daysOff?: DayOffDraft[];
};

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const NO_PICKERS: DateTimePickers = { TimePicker: () => null, DatePicker: () => null };

/** Creates fake services over real SQLite, launches their store, and seeds it through the app's commands. */
export async function createTestApp(options: TestAppOptions = {}, dateTimePickers = NO_PICKERS) {
  const { now = '2027-01-25T21:40', cityName = 'Melbourne', isOnline = true, alarms = [], daysOff = [] } = options;
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  const clock = new FakeClock({ now, timeZone: options.timeZone, uses24HourFormat: options.uses24HourFormat });
  let uuidCount = 0;
  const services = {
    database: drizzle(sqlite),
    clock,
    alarmScheduler: new FakeAlarmScheduler({ clock, platform: options.platform, permissions: options.permissions }),
    holidaySource: new FakeHolidaySource(),
    tonePlayer: new FakeTonePlayer(),
    dateTimePickers,
    generateUuid: () => `uuid-${++uuidCount}`,
  };
  if (!isOnline) services.holidaySource.failure = 'offline';

  const store = getAppStore(services);
  await launchStore(store);
  if (cityName !== null) {
    await changeCity(store, getCity(cityName));
    await completeOnboarding(store);
  }
  for (const [index, fields] of alarms.entries()) await saveAlarm(store, `alarm-${index + 1}`, buildDraft(fields));
  for (const [index, dayOff] of daysOff.entries()) await saveDayOff(store, `day-off-${index + 1}`, dayOff);

  return { ...services, services, store, sqlite };
}
