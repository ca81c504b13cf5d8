import { formatDuration } from '@/domain/format';
import { saveAlarm } from '@/store/alarm-commands';
import { alarmStatusesAtom } from '@/store/schedule';
import { schedulerStateAtom, soundingRingsAtom } from '@/store/scheduler-atoms';
import { dismissAlarms } from '@/store/scheduler-commands';

import { createTestApp, type TestApp } from '../create-test-app';
import { buildDraft } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { advanceWithAppOpen, getDisplayedRingTime, openApp } from './scenario-steps';

const MINUTE_MS = 60_000;
const DAILY = { repeat: 'daily', holidayMode: 'ring' } as const;

function getInstants({ store }: TestApp) {
  return {
    displayed: store.get(alarmStatusesAtom)[0].nextRing?.epochMs,
    armed: store.get(schedulerStateAtom).triggerEpochMs,
  };
}

function expectDisplayedAndArmed(app: TestApp, isoInstant: string) {
  expect(getInstants(app)).toEqual({ displayed: Date.parse(isoInstant), armed: Date.parse(isoInstant) });
}

describe('when daylight saving starts', () => {
  test('a 06:30 ring is displayed and armed at 19:30 UTC', async () => {
    const app = await createTestApp({ now: '2027-10-02T22:00', alarms: [DAILY] });

    expectDisplayedAndArmed(app, '2027-10-02T19:30Z');
  });

  test('the countdown from 22:00 to 06:30 is 7 h 30 min', async () => {
    const app = await createTestApp({ now: '2027-10-02T22:00', alarms: [DAILY] });

    expect(formatDuration(getInstants(app).displayed - app.clock.getEpochMs())).toBe('7 h 30 min');
  });

  test('a 02:30 ring is displayed and armed for 03:30 when the app opens at 03:10', async () => {
    const app = await createTestApp({ now: '2027-10-02T22:00', alarms: [{ ...DAILY, time: '02:30' }] });
    app.clock.advanceTo('2027-10-03T03:10');

    await openApp(app);

    expectDisplayedAndArmed(app, '2027-10-03T03:30+11:00');
  });
});

describe('when daylight saving ends, a 02:30 ring', () => {
  const createApp = () => createTestApp({ now: '2027-04-03T22:00', alarms: [{ ...DAILY, time: '02:30' }] });

  test('is displayed and armed at its first instance', async () => {
    expectDisplayedAndArmed(await createApp(), '2027-04-03T15:30Z');
  });

  test('that was dismissed is not displayed again in the repeated hour', async () => {
    const app = await createApp();
    app.clock.advanceTo('2027-04-04T02:30');
    await dismissAlarms(app.store, ['alarm-1']);
    app.clock.advanceBy(40 * MINUTE_MS);

    await openApp(app);

    expectDisplayedAndArmed(app, '2027-04-05T02:30+10:00');
  });

  test('that was missed is not displayed again in the repeated hour', async () => {
    const app = await createApp();
    app.clock.advanceTo('2027-04-04T02:00');
    app.alarmScheduler.reboot(70 * MINUTE_MS);

    await openApp(app);

    expectDisplayedAndArmed(app, '2027-04-05T02:30+10:00');
  });

  test('that is saved between its instances is displayed and armed at the second', async () => {
    const app = await createTestApp({ now: '2027-04-04T02:45' });

    await saveAlarm(app.store, 'alarm-1', buildDraft({ ...DAILY, time: '02:30' }));

    expectDisplayedAndArmed(app, '2027-04-04T02:30+10:00');
  });
});

test('after travel from Sydney to Perth, 06:30 Perth time is displayed and armed', async () => {
  const app = await createTestApp({ now: '2027-02-08T12:00', timeZone: 'Australia/Sydney', alarms: [{}] });
  app.clock.setTimeZone('Australia/Perth');

  await openApp(app);

  expectDisplayedAndArmed(app, '2027-02-09T06:30+08:00');
});

test('a zone change that passes two alarms shows both as ringing', async () => {
  const alarms = [{ time: '06:00' }, {}];
  const app = await createTestApp({ now: '2027-02-09T05:45', timeZone: 'Australia/Brisbane', alarms });
  app.clock.setTimeZone('Australia/Sydney');

  await openApp(app);

  expect(app.store.get(soundingRingsAtom).map(({ time }) => time)).toEqual(['06:00', '06:30']);
});

test('a zone change back to before a dismissed ring does not display it again', async () => {
  const app = await createTestApp({ now: '2027-02-09T06:00', timeZone: 'Australia/Sydney', alarms: [{}] });
  app.clock.advanceTo('2027-02-09T06:30');
  await dismissAlarms(app.store, ['alarm-1']);
  app.clock.setTimeZone('Australia/Brisbane');

  await openApp(app);

  expectDisplayedAndArmed(app, '2027-02-10T06:30+10:00');
});

test('an alarm tested by setting the clock forward is displayed and armed for the morning', async () => {
  const app = await createTestApp({ now: '2027-01-11T22:00', alarms: [{}] });
  app.clock.setTime('2027-01-12T06:30');
  await dismissAlarms(app.store, ['alarm-1']);
  app.clock.setTime('2027-01-11T22:02');

  await openApp(app);

  expectDisplayedAndArmed(app, '2027-01-12T06:30+11:00');
});

test('a 23:55 ring delivered at 00:30 leaves the next night displayed', async () => {
  const app = await createTestApp({ now: '2027-01-11T23:50', alarms: [{ time: '23:55' }] });
  app.clock.advanceWithoutTimers(40 * MINUTE_MS);

  await advanceWithAppOpen(app, '2027-01-12T00:30');

  expect(getDisplayedRingTime(app)).toBe('2027-01-12T23:55');
});

test('opening the app just before a due trigger is delivered shows the ring', async () => {
  const app = await createTestApp({ now: '2027-01-12T06:29', alarms: [{}] });
  app.clock.advanceWithoutTimers(MINUTE_MS + 200);

  await openApp(app);

  expect(app.store.get(soundingRingsAtom)).toMatchObject([{ alarmId: 'alarm-1', time: '06:30' }]);
});

test('an alarm skips a holiday months after the app was last opened', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00', alarms: [{}] });

  app.clock.setTime('2027-11-01T21:00');

  expect(await getTriggerTime(app)).toBe('2027-11-03T06:30');
});
