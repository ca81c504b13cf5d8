import { drizzle } from 'drizzle-orm/sql-js';

import type { Services } from '@/services/services';
import { getAppStore } from '@/store/app-store';
import { launchStore } from '@/store/lifecycle';
import { alarmPlansAtom } from '@/store/schedule';
import { reloadStoredData } from '@/store/stored-data';

import type { TestApp } from '../create-test-app';

export type AppProcess = ReturnType<typeof createProcess>;

/** Throws to fail the step. A returned promise delays a scheduler or network call. */
type StepHook = (stepName: string) => Promise<unknown> | void;

/**
 * Creates another store on the database, scheduler and holiday source of `app`, as a new process has. Its
 * `beforeStep` is called with the text of each SQL statement and the name of each scheduler or network method.
 */
export function createProcess(app: TestApp) {
  const hooks: { beforeStep: StepHook } = { beforeStep: () => {} };

  function interceptMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_, name: string) {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return async (...parameters: unknown[]) => {
          await hooks.beforeStep(name);
          return member.apply(target, parameters);
        };
      },
    });
  }

  // SQLite rolls an interrupted transaction back by itself, so that statement cannot fail.
  const logQuery = (sql: string) => sql.toLowerCase() === 'rollback' || hooks.beforeStep(sql);
  const services: Services = {
    ...app.services,
    database: drizzle(app.sqlite, { logger: { logQuery } }),
    alarmScheduler: interceptMethods(app.alarmScheduler),
    holidaySource: interceptMethods(app.holidaySource),
  };
  return Object.assign(hooks, { services, store: getAppStore(services) });
}

export async function startProcess(app: TestApp): Promise<AppProcess> {
  const appProcess = createProcess(app);
  await launchStore(appProcess.store);
  return appProcess;
}

/** Fails every step that matches `pattern`, until the returned function is called. */
export function failSteps(appProcess: AppProcess, pattern: RegExp): () => void {
  appProcess.beforeStep = (stepName) => {
    if (pattern.test(stepName)) throw new Error(`Injected failure of ${stepName}`);
  };
  return () => (appProcess.beforeStep = () => {});
}

/** Suspends the next call of `methodName`. `started` resolves when that call begins. */
export function suspendNextCall(appProcess: AppProcess, methodName: string) {
  const started = Promise.withResolvers<void>();
  const resumed = Promise.withResolvers<void>();
  appProcess.beforeStep = (stepName) => {
    if (stepName !== methodName) return;
    appProcess.beforeStep = () => {};
    started.resolve();
    return resumed.promise;
  };
  return { started: started.promise, resume: resumed.resolve };
}

/** Computes the plans of the stored data in a new store, without calling the scheduler. */
export function buildStoredPlans(app: TestApp) {
  const { store } = createProcess(app);
  reloadStoredData(store);
  return store.get(alarmPlansAtom);
}
