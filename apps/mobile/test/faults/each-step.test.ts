import initSqlJs from 'sql.js';

import { deleteAlarm, saveAlarm } from '@/store/alarm-commands';
import type { AppStore } from '@/store/app-store';
import { saveDayOff } from '@/store/calendar-commands';
import { restoreAlarms } from '@/store/rearm';
import { rearmErrorAtom } from '@/store/scheduler-atoms';
import { changeCity, isSyncingAtom, syncHolidays } from '@/store/sync';

import { createTestApp, type TestApp } from '../create-test-app';
import { buildDraft, getCity } from '../factories';
import { buildStoredPlans, startProcess } from './start-process';
import { FakeAlarmScheduler } from '../fakes/fake-alarm-scheduler';

type Command = (store: AppStore) => Promise<unknown>;
type Fault = 'oneFailure' | 'processDeath';

const NEW_HOLIDAY = {
  id: 'new',
  date: '2027-01-27',
  name: 'Day of Mourning',
  tier: 'national',
  regionId: null,
} as const;
const DAY_OFF = { name: 'Leave', startDate: '2027-01-27', endDate: '2027-01-29' };

const COMMANDS: [string, Command][] = [
  ['saving an alarm', (store) => saveAlarm(store, 'alarm-1', buildDraft({ time: '05:00' }))],
  ['deleting an alarm', (store) => deleteAlarm(store, 'alarm-1')],
  ['saving a day off', (store) => saveDayOff(store, 'day-off-1', DAY_OFF)],
  ['changing the city', (store) => changeCity(store, getCity('Sydney'))],
  ['syncing', (store) => syncHolidays(store)],
];

let seededApp: TestApp;

/** Copying the database is much faster than seeding one for each step. */
async function copySeededApp(): Promise<TestApp> {
  const { Database } = await initSqlJs();
  const alarmScheduler = new FakeAlarmScheduler({ clock: seededApp.clock });
  return { ...seededApp, sqlite: new Database(seededApp.sqlite.export()), alarmScheduler };
}

/** Omits `sync_failure`, which records a fault rather than the user's data. */
function dumpData({ sqlite }: TestApp): string {
  return JSON.stringify(
    sqlite.exec(`
      SELECT city_id, synced_city_id, synced_at FROM settings; SELECT count(*) FROM cities;
      SELECT * FROM alarms; SELECT * FROM days_off; SELECT * FROM holidays; SELECT * FROM advisories;`),
  );
}

/** Runs `command` with a fault at `faultIndex`, and records its steps and the data that each commit left. */
async function runCommand(command: Command, fault: Fault, faultIndex = Infinity) {
  const app = await copySeededApp();
  const appProcess = await startProcess(app);
  const stepNames: string[] = [];
  const committedDumps = [dumpData(app)];
  appProcess.beforeStep = (stepName) => {
    const index = stepNames.push(stepName) - 1;
    if (fault === 'oneFailure' ? index === faultIndex : index >= faultIndex) throw new Error('Injected failure');
    if (stepName.toLowerCase() === 'commit') committedDumps.push(dumpData(app));
  };

  const result = await command(appProcess.store).catch(() => 'rejected');
  return { app, store: appProcess.store, result, stepNames, committedDumps, failedStep: stepNames[faultIndex] };
}

beforeAll(async () => {
  seededApp = await createTestApp({ alarms: [{}, { time: '07:00' }] });
  const { holidays, advisories } = seededApp.holidaySource.dataByCity.Melbourne;
  seededApp.holidaySource.dataByCity.Melbourne = { holidays: [...holidays, NEW_HOLIDAY], advisories };
  // A failure of replaceNotifications is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(COMMANDS)('%s', (_, command) => {
  type Run = Awaited<ReturnType<typeof runCommand>>;
  let faultlessRun: Run;
  const runsByFault: Record<Fault, Run[]> = { oneFailure: [], processDeath: [] };

  beforeAll(async () => {
    faultlessRun = await runCommand(command, 'oneFailure');
    for (const faultIndex of faultlessRun.stepNames.keys()) {
      runsByFault.oneFailure.push(await runCommand(command, 'oneFailure', faultIndex));
      runsByFault.processDeath.push(await runCommand(command, 'processDeath', faultIndex));
    }
  });

  test('has database and scheduler steps to fail', () => {
    expect(faultlessRun.stepNames).toEqual(
      expect.arrayContaining(['begin', 'commit', 'replacePlans', 'getSchedulerState']),
    );
  });

  test.each<Fault>(['oneFailure', 'processDeath'])('with %s at any step leaves only whole transactions', (fault) => {
    const tornRuns = runsByFault[fault].filter(({ app }) => !faultlessRun.committedDumps.includes(dumpData(app)));

    expect(tornRuns.map((run) => run.failedStep)).toEqual([]);
  });

  test('with one failed step is reported as a success only if it is stored and armed', () => {
    const successfulRuns = runsByFault.oneFailure.filter(
      ({ result, store }) => [true, 'ok', 'superseded'].includes(result) && store.get(rearmErrorAtom) === null,
    );

    for (const { app, failedStep } of successfulRuns) {
      expect([failedStep, dumpData(app), app.alarmScheduler.plans]).toEqual([
        failedStep,
        dumpData(faultlessRun.app),
        buildStoredPlans(app),
      ]);
    }
    expect(successfulRuns.map((run) => run.failedStep)).toContain('replaceNotifications');
  });

  test('with one failed step leaves no sync running', () => {
    expect(runsByFault.oneFailure.filter(({ store }) => store.get(isSyncingAtom))).toHaveLength(0);
  });

  test('with a failed replacePlans is armed after a retry', async () => {
    const { app, store } = await runCommand(command, 'oneFailure', faultlessRun.stepNames.lastIndexOf('replacePlans'));

    await restoreAlarms(store);

    expect(app.alarmScheduler.plans).toEqual(faultlessRun.app.alarmScheduler.plans);
  });

  test('with process death at any step is armed as stored after the next launch', async () => {
    for (const { app, failedStep } of runsByFault.processDeath) {
      await startProcess(app);

      expect([failedStep, app.alarmScheduler.plans]).toEqual([failedStep, buildStoredPlans(app)]);
    }
  });
});
