import { Mutex } from 'async-mutex';
import { atom } from 'jotai/vanilla';

import { disableAlarmRevision } from '@/db/alarm-repository';
import type { Database } from '@/db/database';
import type { Alarm } from '@/domain/alarm';
import type { AlarmPlan } from '@/domain/alarm-plan';

import { servicesAtom, type AppStore } from './app-store';
import { alarmPlansAtom, alarmStatusesAtom, notificationsAtom } from './schedule';
import { permissionsAtom, rearmErrorAtom, schedulerStateAtom } from './scheduler-atoms';
import { setIfChanged } from './set-if-changed';
import { reloadStoredData } from './stored-data';
import { refreshTime } from './time';

/** Orders the re-arms of one store, so that older plans and results never overwrite newer ones. */
const schedulerMutexAtom = atom(() => new Mutex());

/** The plans that the scheduler last accepted from this store; null when they must be sent again. */
const armedPlansAtom = atom<AlarmPlan[] | null>(null);

async function sendChangedPlans(store: AppStore): Promise<void> {
  reloadStoredData(store);
  const plans = store.get(alarmPlansAtom);
  if (plans === store.get(armedPlansAtom)) return;

  store.set(armedPlansAtom, null);
  await store.get(servicesAtom).alarmScheduler.replacePlans(plans);
  store.set(armedPlansAtom, plans);
  // Another store on the same database may have written and sent newer plans during the call.
  return sendChangedPlans(store);
}

/** Loads the scheduler's state and permissions into the atoms. It does not use the database. */
export async function readScheduler(store: AppStore): Promise<void> {
  const { alarmScheduler } = store.get(servicesAtom);
  setIfChanged(store, schedulerStateAtom, await alarmScheduler.getSchedulerState());
  setIfChanged(store, permissionsAtom, await alarmScheduler.getPermissions());
}

function listFinishedAlarms(store: AppStore): Alarm[] {
  return store.get(alarmStatusesAtom).flatMap((status) => (status.isFinished ? [status.alarm] : []));
}

async function updateScheduler(store: AppStore): Promise<void> {
  try {
    await sendChangedPlans(store);
  } finally {
    // Also after a database or scheduler failure: the ringing screen must open and close with the sound.
    await readScheduler(store);
  }

  const finishedAlarms = listFinishedAlarms(store);
  if (finishedAlarms.length === 0) return;
  const { database, clock } = store.get(servicesAtom);
  database.transaction((transaction) => {
    for (const alarm of finishedAlarms) disableAlarmRevision(transaction, alarm, clock.getEpochMs());
  });
  return updateScheduler(store);
}

/** The alarms ring without their notifications, so a failure here is not a re-arm failure. Each re-arm retries. */
async function updateNotifications(store: AppStore): Promise<void> {
  try {
    await store.get(servicesAtom).alarmScheduler.replaceNotifications(store.get(notificationsAtom));
  } catch (error) {
    console.warn('replaceNotifications failed; the next re-arm retries it', error);
  }
}

async function runRearm(store: AppStore): Promise<boolean> {
  try {
    refreshTime(store);
    await updateScheduler(store);
  } catch (error) {
    store.set(rearmErrorAtom, new Error('Re-arming the alarms failed', { cause: error }));
    return false;
  }
  store.set(rearmErrorAtom, null);
  await updateNotifications(store);
  return true;
}

/**
 * The one path to the scheduler: reloads the database, sends the plans if they have changed, reads the scheduler's
 * state, switches finished Once alarms off, and replaces the notifications. It never rejects: a failure is stored in
 * `rearmErrorAtom`, and the result is false.
 */
export function rearmAlarms(store: AppStore): Promise<boolean> {
  return store.get(schedulerMutexAtom).runExclusive(() => runRearm(store));
}

/** Sends the plans even if they are unchanged, which restores a scheduler that has lost its state or its trigger. */
export function restoreAlarms(store: AppStore): Promise<boolean> {
  return store.get(schedulerMutexAtom).runExclusive(() => {
    store.set(armedPlansAtom, null);
    return runRearm(store);
  });
}

/**
 * Runs `write` in one transaction and then re-arms. Rejects, with nothing changed, if the write fails. Resolves to
 * false if the change is stored but not armed.
 */
export async function commitChange(store: AppStore, write: (transaction: Database) => void): Promise<boolean> {
  store.get(servicesAtom).database.transaction(write);
  if (store.get(schedulerMutexAtom).isLocked()) {
    try {
      reloadStoredData(store);
    } catch {
      // This reload only spares the screens the wait for the mutex. The re-arm repeats it and reports its failure.
    }
  }
  return restoreAlarms(store);
}
