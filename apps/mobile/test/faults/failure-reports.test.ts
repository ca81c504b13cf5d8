import { saveAlarm, setAlarmEnabled, setDateOverride } from '@/store/alarm-commands';
import { launchStore, runBackgroundRefresh } from '@/store/lifecycle';
import { rearmAlarms } from '@/store/rearm';
import { rearmErrorAtom, soundingRingsAtom } from '@/store/scheduler-atoms';
import { dismissAlarms } from '@/store/scheduler-commands';
import { alarmsAtom } from '@/store/stored-data';
import { changeCity } from '@/store/sync';

import { createTestApp } from '../create-test-app';
import { buildDraft, getCity } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { createProcess, failSteps, startProcess, suspendNextCall } from './start-process';

const EARLY_DRAFT = buildDraft({ time: '05:00' });
const ANY_SQL = /^(select|insert|update|delete|create|begin)\b/i;

async function startWithAlarm() {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
  const appProcess = await startProcess(app);
  return { app, appProcess, store: appProcess.store };
}

afterEach(() => jest.restoreAllMocks());

describe('a save', () => {
  test('rejects if the write fails', async () => {
    const { appProcess, store } = await startWithAlarm();
    failSteps(appProcess, /^insert/);

    await expect(saveAlarm(store, 'alarm-1', EARLY_DRAFT)).rejects.toThrow('Injected failure');
  });

  test.each([/from "days_off"/, /replacePlans/, /getSchedulerState/])('resolves to false if %s fails', async (step) => {
    const { appProcess, store } = await startWithAlarm();
    failSteps(appProcess, step);

    await expect(saveAlarm(store, 'alarm-1', EARLY_DRAFT)).resolves.toBe(false);
  });

  test('keeps the earlier plan armed if replacePlans fails', async () => {
    const { app, appProcess, store } = await startWithAlarm();
    failSteps(appProcess, /replacePlans/);

    await saveAlarm(store, 'alarm-1', EARLY_DRAFT);

    expect(await getTriggerTime(app)).toBe('2027-01-12T06:30');
  });

  test('is armed by the next scheduler event after replacePlans has failed', async () => {
    const { app, appProcess, store } = await startWithAlarm();
    const endFailure = failSteps(appProcess, /replacePlans/);
    await saveAlarm(store, 'alarm-1', EARLY_DRAFT);
    endFailure();

    await rearmAlarms(store);

    expect(await getTriggerTime(app)).toBe('2027-01-12T05:00');
  });

  test('reaches the atoms while an earlier scheduler call is still running', async () => {
    const { appProcess, store } = await startWithAlarm();
    const call = suspendNextCall(appProcess, 'getSchedulerState');
    void rearmAlarms(store);
    await call.started;

    void saveAlarm(store, 'alarm-1', EARLY_DRAFT);

    expect(store.get(alarmsAtom)[0].time).toBe('05:00');
  });
});

describe('a failure of replaceNotifications', () => {
  async function saveWithoutNotifications() {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { app, appProcess, store } = await startWithAlarm();
    const endFailure = failSteps(appProcess, /replaceNotifications/);
    const isArmed = await saveAlarm(store, 'alarm-1', EARLY_DRAFT);
    endFailure();
    return { app, store, isArmed, warn };
  }

  test('is not reported as unarmed alarms', async () => {
    const { store, isArmed } = await saveWithoutNotifications();

    expect({ isArmed, error: store.get(rearmErrorAtom) }).toEqual({ isArmed: true, error: null });
  });

  test('is logged', async () => {
    const { warn } = await saveWithoutNotifications();

    expect(warn).toHaveBeenCalledWith(expect.stringContaining('replaceNotifications'), expect.any(Error));
  });

  test('is repaired by the next re-arm', async () => {
    const { app, store } = await saveWithoutNotifications();

    await rearmAlarms(store);

    expect(app.alarmScheduler.notifications.map(({ id }) => id)).toContain('upcoming-2027-01-12T05:00');
  });
});

describe('rearmErrorAtom', () => {
  test('is cleared by a successful re-arm', async () => {
    const { appProcess, store } = await startWithAlarm();
    const endFailure = failSteps(appProcess, /replacePlans/);
    await saveAlarm(store, 'alarm-1', EARLY_DRAFT);
    endFailure();

    await rearmAlarms(store);

    expect(store.get(rearmErrorAtom)).toBeNull();
  });

  test('is not cleared by an earlier re-arm that ends after the failure', async () => {
    const { appProcess, store } = await startWithAlarm();
    const call = suspendNextCall(appProcess, 'replaceNotifications');
    const earlierRearm = rearmAlarms(store);
    await call.started;
    failSteps(appProcess, /from "days_off"/);

    const save = saveAlarm(store, 'alarm-1', EARLY_DRAFT);
    call.resume();
    await Promise.all([earlierRearm, save]);

    expect(store.get(rearmErrorAtom)).not.toBeNull();
  });
});

describe('a sounding ring', () => {
  test.each([ANY_SQL, /getPermissions/])('reaches the ringing screen while %s fails', async (step) => {
    const { app, appProcess, store } = await startWithAlarm();
    failSteps(appProcess, step);
    app.clock.advanceTo('2027-01-12T06:30');

    await rearmAlarms(store);

    expect(store.get(soundingRingsAtom)).toHaveLength(1);
  });

  test('leaves the ringing screen when it is dismissed while the database fails', async () => {
    const { app, appProcess, store } = await startWithAlarm();
    app.clock.advanceTo('2027-01-12T06:30');
    await rearmAlarms(store);
    failSteps(appProcess, ANY_SQL);

    await dismissAlarms(store, ['alarm-1']);

    expect(store.get(soundingRingsAtom)).toEqual([]);
  });
});

describe('a launch whose database fails', () => {
  async function launchDuringRing() {
    const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
    app.clock.advanceTo('2027-01-12T06:30');
    const appProcess = createProcess(app);
    failSteps(appProcess, /^\s*(select|create)/i);
    const [{ status }] = await Promise.allSettled([launchStore(appProcess.store)]);
    return { app, status, ...appProcess };
  }

  test('rejects', async () => {
    expect((await launchDuringRing()).status).toBe('rejected');
  });

  test('still loads the sounding ring', async () => {
    const { store } = await launchDuringRing();

    expect(store.get(soundingRingsAtom)).toHaveLength(1);
  });

  test('keeps the next ring armed after a dismissal', async () => {
    const { app, store } = await launchDuringRing();

    await dismissAlarms(store, ['alarm-1']);

    expect(await getTriggerTime(app)).toBe('2027-01-13T06:30');
  });

  test('fails the background refresh', async () => {
    const { services } = await launchDuringRing();

    await expect(runBackgroundRefresh(services)).resolves.toBe(false);
  });
});

test('a city change whose reload fails still downloads the new city', async () => {
  const { app, appProcess, store } = await startWithAlarm();
  failSteps(appProcess, /from "days_off"/);

  await changeCity(store, getCity('Sydney'));

  expect(app.holidaySource.requests.at(-1)?.cityName).toBe('Sydney');
});

test('a background refresh whose new holidays are not armed fails', async () => {
  const { app, appProcess } = await startWithAlarm();
  app.clock.setTime('2027-01-20T12:00');
  const request = suspendNextCall(appProcess, 'fetchHolidays');
  const refresh = runBackgroundRefresh(appProcess.services);
  await request.started;
  failSteps(appProcess, /replacePlans/);

  request.resume();

  await expect(refresh).resolves.toBe(false);
});

test('switching an unknown alarm rejects with its id', async () => {
  const { store } = await startWithAlarm();

  await expect(setAlarmEnabled(store, 'unknown', true)).rejects.toThrow('received unknown');
});

test('an override on a date that does not exist is refused before it is stored', async () => {
  const { store } = await startWithAlarm();

  await expect(setDateOverride(store, 'alarm-1', '2027-02-30', { action: 'skip' })).rejects.toThrow('date');

  await expect(rearmAlarms(store)).resolves.toBe(true);
});
