import type { Alarm, AlarmDraft } from '@/domain/alarm';
import type { DayOffDraft } from '@/domain/day-off';
import type { LocalDate, LocalDateTime } from '@/domain/local-time';
import type { Diagnostics, Permissions } from '@/domain/scheduler-state';
import type { Preferences } from '@/domain/settings';

import type { DeviceSettings } from './device-settings';
import type { Faults } from './faults';

/** The stored data and phone settings with which the Playwright harness launches the app. */
export type Scenario = Pick<DeviceSettings, 'platform' | 'uses24HourFormat' | 'fontScale'> & {
  /** The clock is frozen at this time. */
  now: LocalDateTime;
  /** A name from the city list. Null is a first launch. */
  city: string | null;
  isOnboarded: boolean;
  /** When the city's holidays were downloaded; null if never. The app syncs at launch if that is over a day ago. */
  syncedAt: LocalDateTime | null;
  /** Omitted fields have the editor's defaults. The ids are `alarm-1`, `alarm-2` and so on. */
  alarms: Partial<AlarmDraft & Pick<Alarm, 'enabled' | 'overrides'>>[];
  /** The ids are `day-off-1`, `day-off-2` and so on. */
  daysOff: DayOffDraft[];
  ignoredHolidayDates: LocalDate[];
  preferences: Partial<Preferences>;
  /** Omitted permissions are granted. */
  permissions: Partial<Permissions>;
  diagnostics: Partial<Diagnostics>;
  /** These apply after the data is stored and before the app launches. */
  faults: Partial<Faults>;
};

declare global {
  interface Window {
    /** Exposed by the Playwright harness. Resolves to null on a reload, which keeps the stored data. */
    takeScenario?: () => Promise<Scenario | null>;
  }
}
