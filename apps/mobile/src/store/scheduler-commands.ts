import type { PermissionName } from '@/domain/scheduler-state';

import { servicesAtom, type AppStore } from './app-store';
import { rearmAlarms, restoreAlarms } from './rearm';

// Each command rejects if the scheduler call fails, and otherwise has the result of `rearmAlarms`.

export async function snoozeAlarms(store: AppStore, alarmIds: string[]): Promise<boolean> {
  await store.get(servicesAtom).alarmScheduler.snoozeAlarms(alarmIds);
  return rearmAlarms(store);
}

export async function dismissAlarms(store: AppStore, alarmIds: string[]): Promise<boolean> {
  await store.get(servicesAtom).alarmScheduler.dismissAlarms(alarmIds);
  return rearmAlarms(store);
}

export async function acknowledgeEvents(store: AppStore): Promise<boolean> {
  await store.get(servicesAtom).alarmScheduler.acknowledgeEvents();
  return rearmAlarms(store);
}

export async function requestPermission(store: AppStore, name: PermissionName): Promise<boolean> {
  await store.get(servicesAtom).alarmScheduler.requestPermission(name);
  return restoreAlarms(store);
}
