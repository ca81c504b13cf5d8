import { deleteAlarm, saveAlarm } from '@/store/alarm-commands';
import { setHolidayIgnored } from '@/store/calendar-commands';
import { runBackgroundRefresh, syncInForeground } from '@/store/lifecycle';
import { rearmAlarms, restoreAlarms } from '@/store/rearm';
import { alarmStatusesAtom } from '@/store/schedule';
import { alarmsAtom } from '@/store/stored-data';
import { changeCity } from '@/store/sync';

import { createTestApp } from '../create-test-app';
import { buildDraft, getCity } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { buildStoredPlans, createProcess, startProcess, suspendNextCall } from './start-process';

const NEW_HOLIDAY = {
  id: 'new',
  date: '2027-01-21',
  name: 'Day of Mourning',
  tier: 'national',
  regionId: null,
} as const;
const REFRESH_CALLS = ['replacePlans', 'getSchedulerState', 'replaceNotifications', 'fetchHolidays'];

/** The holidays are 9 days old, and the server has since declared one for tomorrow. */
async function createStaleApp() {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
  const { holidays, advisories } = app.holidaySource.dataByCity.Melbourne;
  app.holidaySource.dataByCity.Melbourne = { holidays: [...holidays, NEW_HOLIDAY], advisories };
  app.clock.advanceTo('2027-01-20T21:00');
  return app;
}

describe.each(['the same store', 'a second store'])('a background refresh in %s', (storeKind) => {
  async function suspendRefreshAt(methodName: string) {
    const app = await createStaleApp();
    const foreground = await startProcess(app);
    const background = storeKind === 'the same store' ? foreground : createProcess(app);
    const call = suspendNextCall(background, methodName);
    const refresh = runBackgroundRefresh(background.services);
    await call.started;

    /** Lets `command` run as far as it can, then resumes the refresh and waits for both. */
    async function resumeAfter(command: Promise<unknown>) {
      await new Promise(setImmediate);
      call.resume();
      await Promise.all([command, refresh]);
    }
    return { app, store: foreground.store, resumeAfter };
  }

  test.each(REFRESH_CALLS)('arms the new holiday and an edit made during %s', async (methodName) => {
    const { app, store, resumeAfter } = await suspendRefreshAt(methodName);

    await resumeAfter(saveAlarm(store, 'alarm-1', buildDraft({ time: '05:00' })));

    expect(await getTriggerTime(app)).toBe('2027-01-22T05:00');
  });

  test.each(REFRESH_CALLS)('does not arm an alarm deleted during %s', async (methodName) => {
    const { app, store, resumeAfter } = await suspendRefreshAt(methodName);

    await resumeAfter(deleteAlarm(store, 'alarm-1'));

    expect(app.alarmScheduler.plans).toEqual([]);
  });

  test.each(REFRESH_CALLS)('does not arm the holidays of a city left during %s', async (methodName) => {
    const { app, store, resumeAfter } = await suspendRefreshAt(methodName);

    await resumeAfter(changeCity(store, getCity('Sydney')));

    expect(await getTriggerTime(app)).toBe('2027-01-21T06:30');
  });

  test('leaves current atoms if the app opens during its request', async () => {
    const { store, resumeAfter } = await suspendRefreshAt('fetchHolidays');

    await resumeAfter(Promise.all([restoreAlarms(store), syncInForeground(store)]));

    expect(store.get(alarmStatusesAtom)[0].nextRing?.date).toBe('2027-01-22');
  });

  test('leaves current atoms if it ends while the app is open', async () => {
    const { app, store, resumeAfter } = await suspendRefreshAt('fetchHolidays');
    const rearms: Promise<boolean>[] = [];
    app.alarmScheduler.addChangeListener(() => rearms.push(rearmAlarms(store)));

    await resumeAfter(Promise.resolve());
    await Promise.all(rearms);

    expect(store.get(alarmStatusesAtom)[0].nextRing?.date).toBe('2027-01-22');
  });
});

test('a second store that arms stale plans corrects them without a sync', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
  const background = createProcess(app);
  const call = suspendNextCall(background, 'replacePlans');
  const refresh = runBackgroundRefresh(background.services);
  await call.started;
  await saveAlarm(app.store, 'alarm-1', buildDraft({ time: '05:00' }));

  call.resume();
  await refresh;

  expect(await getTriggerTime(app)).toBe('2027-01-12T05:00');
});

test('a change that reverts the change of a second store is armed', async () => {
  const app = await createTestApp({ alarms: [{}] });
  await setHolidayIgnored((await startProcess(app)).store, 'vic-2027-01-26', true);

  await setHolidayIgnored(app.store, 'vic-2027-01-26', false);

  expect(await getTriggerTime(app)).toBe('2027-01-27T06:30');
});

test('a second store does not switch off a finished Once alarm that has just been rescheduled', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{ repeat: 'once' }] });
  app.clock.advanceTo('2027-01-12T09:00');
  const background = createProcess(app);
  const call = suspendNextCall(background, 'getPermissions');
  const refresh = runBackgroundRefresh(background.services);
  await call.started;
  await saveAlarm(app.store, 'alarm-1', buildDraft({ repeat: 'once', time: '10:00' }));

  call.resume();
  await refresh;

  expect(await getTriggerTime(app)).toBe('2027-01-12T10:00');
});

test('simultaneous saves are all armed', async () => {
  const app = await createTestApp();

  await Promise.all(['05:00', '06:00', '07:00'].map((time) => saveAlarm(app.store, time, buildDraft({ time }))));

  expect(app.alarmScheduler.plans).toEqual(buildStoredPlans(app));
  expect(app.alarmScheduler.plans).toHaveLength(3);
});

test('a repeated save adds no copy', async () => {
  const { store } = await createTestApp();

  await Promise.all([saveAlarm(store, 'alarm-1', buildDraft()), saveAlarm(store, 'alarm-1', buildDraft())]);

  expect(store.get(alarmsAtom)).toHaveLength(1);
});

describe('re-arming on each scheduler event', () => {
  async function countEventsUntilIdle(app, runAction: () => unknown) {
    const rearms: Promise<boolean>[] = [];
    const MAX_EVENT_COUNT = 20;
    app.alarmScheduler.addChangeListener(() => rearms.length < MAX_EVENT_COUNT && rearms.push(rearmAlarms(app.store)));
    await runAction();
    // The iterator also visits the re-arms that are appended meanwhile.
    for (const rearm of rearms) await rearm;
    return rearms.length;
  }

  test('ends after one event for a save', async () => {
    const app = await createTestApp();

    expect(await countEventsUntilIdle(app, () => saveAlarm(app.store, 'alarm-1', buildDraft()))).toBe(1);
  });

  test('ends after two events for a dismissed Once alarm', async () => {
    const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{ repeat: 'once' }] });
    app.clock.advanceTo('2027-01-12T06:30');

    expect(await countEventsUntilIdle(app, () => app.alarmScheduler.dismissAlarms(['alarm-1']))).toBe(2);
  });

  test('sends no plans if nothing has changed', async () => {
    const app = await createTestApp({ alarms: [{}] });
    const replacePlans = jest.spyOn(app.alarmScheduler, 'replacePlans');

    await rearmAlarms(app.store);

    expect(replacePlans).not.toHaveBeenCalled();
  });
});
