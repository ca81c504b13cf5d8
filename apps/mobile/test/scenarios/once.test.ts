import { setRepeatMode } from '@/domain/alarm-draft';
import { saveAlarm, setAlarmEnabled, setDateOverride } from '@/store/alarm-commands';
import { dismissAlarms, snoozeAlarms } from '@/store/scheduler-commands';
import { alarmsAtom } from '@/store/stored-data';

import { createTestApp, type TestApp } from '../create-test-app';
import { buildDraft } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { advanceWithAppOpen, openApp } from './scenario-steps';

const DATE = '2027-01-13';
const ONCE = { repeat: 'once', onceDate: DATE, holidayMode: 'ring' } as const;

function createOnceApp() {
  return createTestApp({ now: '2027-01-11T21:00', alarms: [ONCE] });
}

function isEnabled({ store }: TestApp) {
  return store.get(alarmsAtom)[0].enabled;
}

describe('a Once alarm is switched off', () => {
  test('when it is dismissed in the app', async () => {
    const app = await createOnceApp();
    app.clock.advanceTo('2027-01-13T06:30');

    await dismissAlarms(app.store, ['alarm-1']);

    expect(isEnabled(app)).toBe(false);
  });

  test.each(['2027-01-13T06:31', '2027-06-01T12:00'])('at %s, after a dismissal outside the app', async (openedAt) => {
    const app = await createOnceApp();
    app.clock.advanceTo('2027-01-13T06:30');
    await app.alarmScheduler.dismissAlarms(['alarm-1']);
    app.clock.advanceTo(openedAt);

    await openApp(app);

    expect(isEnabled(app)).toBe(false);
  });

  test('after its last timeout', async () => {
    const app = await createOnceApp();

    await advanceWithAppOpen(app, '2027-01-13T09:00');

    expect(isEnabled(app)).toBe(false);
  });

  test('after it has passed while the device was off', async () => {
    const app = await createOnceApp();
    app.alarmScheduler.reboot(5 * 86_400_000);

    await openApp(app);

    expect(isEnabled(app)).toBe(false);
  });

  test('when a ring that an override has moved earlier is dismissed', async () => {
    const app = await createOnceApp();
    await setDateOverride(app.store, 'alarm-1', DATE, { action: 'ringAt', time: '05:00' });
    app.clock.advanceTo('2027-01-13T05:00');

    await dismissAlarms(app.store, ['alarm-1']);

    expect(isEnabled(app)).toBe(false);
  });
});

describe('a Once alarm stays on', () => {
  test('while it rings', async () => {
    const app = await createOnceApp();

    await advanceWithAppOpen(app, '2027-01-13T06:31');

    expect(isEnabled(app)).toBe(true);
  });

  test('while it is snoozed', async () => {
    const app = await createOnceApp();
    app.clock.advanceTo('2027-01-13T06:30');

    await snoozeAlarms(app.store, ['alarm-1']);

    expect(isEnabled(app)).toBe(true);
  });
});

describe('after an extra ring on an earlier date, a Once alarm', () => {
  async function dismissExtraRing() {
    const app = await createOnceApp();
    await setDateOverride(app.store, 'alarm-1', '2027-01-12', { action: 'ring' });
    app.clock.advanceTo('2027-01-12T06:30');
    await dismissAlarms(app.store, ['alarm-1']);
    return app;
  }

  test('is armed for its own date', async () => {
    expect(await getTriggerTime(await dismissExtraRing())).toBe('2027-01-13T06:30');
  });

  test('is armed again when a skip of its own date is undone', async () => {
    const app = await dismissExtraRing();
    await setDateOverride(app.store, 'alarm-1', DATE, { action: 'skip' });

    await setDateOverride(app.store, 'alarm-1', DATE, null);

    expect(await getTriggerTime(app)).toBe('2027-01-13T06:30');
  });
});

test.each([
  ['is still to ring', '2027-01-13T07:00', '2027-01-13T09:00'],
  ['is snoozed', '2027-01-13T09:12', '2027-01-13T09:19'],
])('a Once alarm that was moved later and %s keeps its trigger with a new label', async (_, now, expectedTime) => {
  const app = await createOnceApp();
  await setDateOverride(app.store, 'alarm-1', DATE, { action: 'ringAt', time: '09:00' });
  await advanceWithAppOpen(app, now);

  await saveAlarm(app.store, 'alarm-1', buildDraft({ ...ONCE, label: 'Flight' }));

  expect(await getTriggerTime(app)).toBe(expectedTime);
});

test('a Once alarm that is switched on after its date moves to the next occurrence of its time', async () => {
  const app = await createOnceApp();
  await advanceWithAppOpen(app, '2027-01-20T12:00');

  await setAlarmEnabled(app.store, 'alarm-1', true);

  expect(await getTriggerTime(app)).toBe('2027-01-21T06:30');
});

test('a new alarm changed from Weekdays to Once rings on Good Friday', async () => {
  const now = '2027-03-25T21:00';
  const app = await createTestApp({ now });

  await saveAlarm(app.store, 'alarm-1', setRepeatMode(buildDraft({ time: '04:00' }), 'once', now, 'skip'));

  expect(await getTriggerTime(app)).toBe('2027-03-26T04:00');
});
