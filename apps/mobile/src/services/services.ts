import type { Database } from '@/db/database';

import type { AlarmScheduler } from './alarm-scheduler';
import type { Clock } from './clock';
import type { DateTimePickers } from './date-time-pickers';
import type { HolidaySource } from './holiday-source';
import type { TonePlayer } from './tone-player';

/** The app's dependencies. Each entry point (device, preview, tests) passes its own implementations to `App`. */
export type Services = {
  /** Open but not necessarily migrated; the app applies the migrations when it starts. */
  database: Database;
  alarmScheduler: AlarmScheduler;
  holidaySource: HolidaySource;
  clock: Clock;
  tonePlayer: TonePlayer;
  dateTimePickers: DateTimePickers;
  generateUuid: () => string;
};
