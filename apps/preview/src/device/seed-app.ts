import { CITIES } from '@workday-alarm/holiday-api';

import { upsertAlarm } from '@/db/alarm-repository';
import { updateSettings } from '@/db/settings-repository';
import { createAlarm } from '@/domain/alarm-changes';
import { createAlarmDraft } from '@/domain/alarm-draft';
import type { LocalDate, LocalDateTime } from '@/domain/local-time';
import type { Services } from '@/services/services';
import { getAppStore, type AppStore } from '@/store/app-store';
import { saveDayOff, setHolidayIgnored } from '@/store/calendar-commands';
import { launchStore } from '@/store/lifecycle';
import { commitChange } from '@/store/rearm';
import { holidaysAtom } from '@/store/stored-data';
import { syncHolidays } from '@/store/sync';

import type { Scenario } from './scenario';

async function seedCity(store: AppStore, cityName: string, syncedAt: LocalDateTime | null): Promise<void> {
  const city = CITIES.find(({ name }) => name === cityName);
  if (!city) throw new RangeError(`scenario.city must be a name in the city list; received ${cityName}`);
  await commitChange(store, (transaction) =>
    updateSettings(transaction, { cityId: city.id, cityName, stateCode: city.stateCode }),
  );
  if (syncedAt === null) return;

  const syncResult = await syncHolidays(store);
  if (syncResult !== 'ok') throw new Error(`Syncing ${cityName} from the holiday server failed: ${syncResult}`);
  await commitChange(store, (transaction) => updateSettings(transaction, { syncedAt }));
}

async function ignoreHoliday(store: AppStore, date: LocalDate): Promise<void> {
  const holiday = store.get(holidaysAtom).find((candidate) => candidate.date === date);
  if (!holiday) throw new RangeError(`scenario.ignoredHolidayDates must be dates of holidays; received ${date}`);
  await setHolidayIgnored(store, holiday.id, true);
}

/** Stores the data of `scenario` and arms its alarms, as an earlier run of the app would have. */
export async function seedApp(services: Services, scenario: Scenario): Promise<void> {
  // A copy of `services` has its own store, so the app still launches from the database alone.
  const store = getAppStore({ ...services });
  await launchStore(store);

  if (scenario.city !== null) await seedCity(store, scenario.city, scenario.syncedAt);
  for (const date of scenario.ignoredHolidayDates) await ignoreHoliday(store, date);
  for (const [index, draft] of scenario.daysOff.entries()) await saveDayOff(store, `day-off-${index + 1}`, draft);

  await commitChange(store, (transaction) => {
    updateSettings(transaction, { ...scenario.preferences, isOnboarded: scenario.isOnboarded });
    for (const [index, { enabled = true, overrides = {}, ...fields }] of scenario.alarms.entries()) {
      const draft = { ...createAlarmDraft('skip'), ...fields };
      const alarm = createAlarm(`alarm-${index + 1}`, draft, scenario.now, services.clock.getEpochMs());
      upsertAlarm(transaction, { ...alarm, enabled, overrides });
    }
  });
}
