import { deleteAlarm, restoreDeletedAlarm, saveAlarm, setAlarmEnabled, setDateOverride } from '@/store/alarm-commands';
import { saveDayOff } from '@/store/calendar-commands';
import { agendaGetterAtom, alarmStatusesAtom } from '@/store/schedule';
import { dismissAlarms, snoozeAlarms } from '@/store/scheduler-commands';
import { alarmsAtom } from '@/store/stored-data';
import { syncHolidays } from '@/store/sync';

import { createTestApp } from '../create-test-app';
import { buildDraft } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { advanceWithAppOpen, getDisplayedRingTime, openApp } from './scenario-steps';

const TODAY = '2027-01-12';
const DAY_OFF_TODAY = { name: 'Sick', startDate: TODAY, endDate: TODAY };

describe('at 06:33, an alarm snoozed until 06:39', () => {
  async function createSnoozedApp() {
    const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
    app.clock.advanceTo('2027-01-12T06:30');
    await snoozeAlarms(app.store, ['alarm-1']);
    app.clock.advanceTo('2027-01-12T06:33');
    await openApp(app);
    return app;
  }

  test('shows the end of its snooze', async () => {
    const { store } = await createSnoozedApp();

    expect(store.get(alarmStatusesAtom)[0].activeRing?.snoozedUntil).toBe('2027-01-12T06:39');
  });

  test.each([
    ['a sync', (store) => syncHolidays(store)],
    ['a new label', (store) => saveAlarm(store, 'alarm-1', buildDraft({ label: 'Work' }))],
    ['a day off for today', (store) => saveDayOff(store, 'day-off-1', DAY_OFF_TODAY)],
    ['skipping tomorrow', (store) => setDateOverride(store, 'alarm-1', '2027-01-13', { action: 'skip' })],
  ])('keeps its snooze after %s', async (_, runCommand) => {
    const app = await createSnoozedApp();

    await runCommand(app.store);

    expect(await getTriggerTime(app)).toBe('2027-01-12T06:39');
  });

  test.each([
    ['switched off', (store) => setAlarmEnabled(store, 'alarm-1', false)],
    ['deleted', (store) => deleteAlarm(store, 'alarm-1')],
  ])('has no trigger once it is %s', async (_, runCommand) => {
    const app = await createSnoozedApp();

    await runCommand(app.store);

    expect(await getTriggerTime(app)).toBeNull();
  });

  test.each([
    ['a new time', (store) => saveAlarm(store, 'alarm-1', buildDraft({ time: '07:00' }))],
    ['an override', (store) => setDateOverride(store, 'alarm-1', TODAY, { action: 'ringAt', time: '07:00' })],
  ])('rings at 07:00 instead after %s', async (_, runCommand) => {
    const app = await createSnoozedApp();

    await runCommand(app.store);

    expect(await getTriggerTime(app)).toBe('2027-01-12T07:00');
  });

  test('is armed for tomorrow once it is dismissed', async () => {
    const app = await createSnoozedApp();

    await dismissAlarms(app.store, ['alarm-1']);

    expect(await getTriggerTime(app)).toBe('2027-01-13T06:30');
  });
});

test('a 23:55 snooze survives a re-arm after midnight on a holiday', async () => {
  const app = await createTestApp({ now: '2027-01-25T21:40', alarms: [{ time: '23:55' }] });
  app.clock.advanceTo('2027-01-25T23:55');
  await snoozeAlarms(app.store, ['alarm-1']);

  await advanceWithAppOpen(app, '2027-01-26T00:01');

  expect(await getTriggerTime(app)).toBe('2027-01-26T00:04');
});

describe('a day off added after the ring, with a holiday time of 09:00,', () => {
  async function addLateDayOff() {
    const app = await createTestApp({
      now: '2027-01-11T21:00',
      alarms: [{ holidayMode: 'altTime', altTime: '09:00' }],
    });
    app.clock.advanceTo('2027-01-12T06:30');
    await dismissAlarms(app.store, ['alarm-1']);
    app.clock.advanceTo('2027-01-12T07:00');
    await saveDayOff(app.store, 'day-off-1', DAY_OFF_TODAY);
    return app;
  }

  test('arms no ring at 09:00', async () => {
    expect(await getTriggerTime(await addLateDayOff())).toBe('2027-01-13T06:30');
  });

  test('displays tomorrow as the next ring', async () => {
    expect(getDisplayedRingTime(await addLateDayOff())).toBe('2027-01-13T06:30');
  });

  test('leaves no ring in today’s agenda', async () => {
    const { store } = await addLateDayOff();

    expect(store.get(agendaGetterAtom)(TODAY).firstRingTime).toBeNull();
  });

  test('schedules no upcoming notice for 09:00', async () => {
    const { alarmScheduler } = await addLateDayOff();

    expect(alarmScheduler.notifications.map(({ id }) => id)).not.toContain('upcoming-2027-01-12T09:00');
  });
});

test('a deleted alarm that is restored is armed again, with its overrides', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });
  await setDateOverride(app.store, 'alarm-1', TODAY, { action: 'ringAt', time: '05:00' });
  const [alarm] = app.store.get(alarmsAtom);
  await deleteAlarm(app.store, 'alarm-1');

  await restoreDeletedAlarm(app.store, alarm);

  expect(await getTriggerTime(app)).toBe('2027-01-12T05:00');
});

test('two alarms dismissed in the same minute both display tomorrow', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{ label: 'Work' }, { label: 'Tablets' }] });
  app.clock.advanceTo('2027-01-12T06:30');

  await dismissAlarms(app.store, ['alarm-1', 'alarm-2']);

  expect(app.store.get(alarmStatusesAtom).map(({ nextRing }) => nextRing?.date)).toEqual(['2027-01-13', '2027-01-13']);
});
