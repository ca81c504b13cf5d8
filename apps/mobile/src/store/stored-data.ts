import type { Advisory, City, Holiday } from '@workday-alarm/holiday-api';
import isEqual from 'fast-deep-equal';
import { atom } from 'jotai/vanilla';

import { listAlarms } from '@/db/alarm-repository';
import { listCities } from '@/db/city-repository';
import type { Database } from '@/db/database';
import { listDaysOff } from '@/db/day-off-repository';
import { listAdvisories, listHolidays, listIgnoredHolidayIds } from '@/db/holiday-repository';
import { DEFAULT_SETTINGS, readSettings } from '@/db/settings-repository';
import type { Alarm } from '@/domain/alarm';
import type { DayOff } from '@/domain/day-off';
import type { Settings } from '@/domain/settings';

import { servicesAtom, type AppStore } from './app-store';

type StoredData = {
  settings: Settings;
  alarms: Alarm[];
  holidays: Holiday[];
  advisories: Advisory[];
  ignoredHolidayIds: string[];
  daysOff: DayOff[];
};

const storedDataAtom = atom<StoredData>({
  settings: DEFAULT_SETTINGS,
  alarms: [],
  holidays: [],
  advisories: [],
  ignoredHolidayIds: [],
  daysOff: [],
});

export const settingsAtom = atom((get) => get(storedDataAtom).settings);
export const alarmsAtom = atom((get) => get(storedDataAtom).alarms);
export const holidaysAtom = atom((get) => get(storedDataAtom).holidays);
export const advisoriesAtom = atom((get) => get(storedDataAtom).advisories);
export const ignoredHolidayIdsAtom = atom((get) => get(storedDataAtom).ignoredHolidayIds);
export const daysOffAtom = atom((get) => get(storedDataAtom).daysOff);

function readStoredData(database: Database): StoredData {
  const settings = readSettings(database);
  // Another city's holidays would silence a work day.
  const isCitySynced = settings.syncedCityId === settings.cityId;
  return {
    settings,
    alarms: listAlarms(database),
    holidays: isCitySynced ? listHolidays(database) : [],
    advisories: isCitySynced ? listAdvisories(database) : [],
    ignoredHolidayIds: listIgnoredHolidayIds(database),
    daysOff: listDaysOff(database),
  };
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

/** Loads the database into the atoms. Unchanged values keep their identity, so only affected rows recompute. */
export function reloadStoredData(store: AppStore): void {
  const previous = store.get(storedDataAtom);
  const next = readStoredData(store.get(servicesAtom).database);
  const previousAlarmsById = new Map(previous.alarms.map((alarm) => [alarm.id, alarm]));
  const alarms = next.alarms.map((alarm) => reuseIfEqual(previousAlarmsById.get(alarm.id), alarm));
  store.set(storedDataAtom, {
    settings: reuseIfEqual(previous.settings, next.settings),
    alarms: reuseIfEqual(previous.alarms, alarms),
    holidays: reuseIfEqual(previous.holidays, next.holidays),
    advisories: reuseIfEqual(previous.advisories, next.advisories),
    ignoredHolidayIds: reuseIfEqual(previous.ignoredHolidayIds, next.ignoredHolidayIds),
    daysOff: reuseIfEqual(previous.daysOff, next.daysOff),
  });
}

/** Only the city picker needs the cities, so they are read on demand instead of at launch. */
export function loadCities(store: AppStore): readonly City[] {
  return listCities(store.get(servicesAtom).database);
}
