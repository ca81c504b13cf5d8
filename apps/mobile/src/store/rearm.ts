import { Mutex } from 'async-mutex';
import { atom } from 'jotai/vanilla';

import { upsertAlarm } from '@/db/alarm-repository';
import type { Database } from '@/db/database';
import type { Alarm } from '@/domain/alarm';
import type { AlarmPlan } from '@/domain/alarm-plan';

import { servicesAtom, type AppStore } from './app-store';
import { alarmPlansAtom, alarmStatusesAtom, notificationsAtom } from './schedule';
import { permissionsAtom, rearmErrorAtom, schedulerStateAtom } from './scheduler-atoms';
import { setIfChanged } from './set-if-changed';
import { reloadStoredData } from './stored-data';
import { refreshTime } from './time';

/** Orders the scheduler calls of one store, so that older plans never overwrite newer ones. */
const schedulerMutexAtom = atom(() => new Mutex());

/** The plans that the scheduler last accepted; null when they must be sent again. */
const armedPlansAtom = atom<AlarmPlan[] | null>(null);

async function readScheduler(store: AppStore): Promise<void> {
  const { alarmScheduler } = store.get(servicesAtom);
  const [state, permissions] = await Promise.all([alarmScheduler.getSchedulerState(), alarmScheduler.getPermissions()]);
  setIfChanged(store, schedulerStateAtom, state);
  setIfChanged(store, permissionsAtom, permissions);
}

function listFinishedAlarms(store: AppStore): Alarm[] {
  return store.get(alarmStatusesAtom).flatMap((status) => (status.isFinished ? [status.alarm] : []));
}

function switchOffAlarms(store: AppStore, alarms: Alarm[]): void {
  const { database, clock } = store.get(servicesAtom);
  database.transaction((transaction) => {
    for (const alarm of alarms) upsertAlarm(transaction, { ...alarm, enabled: false, updatedAtMs: clock.getEpochMs() });
  });
  reloadStoredData(store);
}

async function updateScheduler(store: AppStore): Promise<void> {
  const { alarmScheduler } = store.get(servicesAtom);
  const plans = store.get(alarmPlansAtom);
  try {
    if (plans !== store.get(armedPlansAtom)) {
      store.set(armedPlansAtom, null);
      await alarmScheduler.replacePlans(plans);
      store.set(armedPlansAtom, plans);
    }
  } finally {
    // Also after a failure: an alarm that is sounding must still reach the ringing screen.
    await readScheduler(store);
  }

  const finishedAlarms = listFinishedAlarms(store);
  if (finishedAlarms.length > 0) {
    switchOffAlarms(store, finishedAlarms);
    return updateScheduler(store);
  }
  await alarmScheduler.replaceNotifications(store.get(notificationsAtom));
}

/**
 * The one path to the scheduler: reloads the database, sends the plans if they have changed, reads the scheduler's
 * state, switches finished Once alarms off, and replaces the notifications. It never rejects: a failure is stored in
 * `rearmErrorAtom`, and the result is false.
 */
export async function rearmAlarms(store: AppStore): Promise<boolean> {
  try {
    refreshTime(store);
    reloadStoredData(store);
    await store.get(schedulerMutexAtom).runExclusive(() => updateScheduler(store));
    store.set(rearmErrorAtom, null);
    return true;
  } catch (error) {
    store.set(rearmErrorAtom, new Error('Re-arming the alarms failed', { cause: error }));
    return false;
  }
}

/** Sends the plans even if they are unchanged, which restores a scheduler that has lost its state or its trigger. */
export function restoreAlarms(store: AppStore): Promise<boolean> {
  store.set(armedPlansAtom, null);
  return rearmAlarms(store);
}

/**
 * Runs `write` in one transaction and then re-arms. Rejects, with nothing changed, if the write fails. Resolves to
 * false if the change is stored but not armed.
 */
export async function commitChange(store: AppStore, write: (transaction: Database) => void): Promise<boolean> {
  store.get(servicesAtom).database.transaction(write);
  return rearmAlarms(store);
}
