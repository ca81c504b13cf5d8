import { screen } from '@testing-library/react-native';

import { launchApp, prepareApp, pressButton, renderApp } from '../../../test/render-app';

const alarms = [{ label: 'Work' }];

test.each([
  ['exactAlarm', 'Alarms can’t ring on time — allow Alarms & reminders'],
  ['notifications', 'Alarms will ring with no Snooze or Dismiss — allow notifications'],
  ['fullScreen', 'Alarms can’t fill the lock screen — allow full-screen alerts'],
])('a missing %s permission shows its banner', async (name, message) => {
  await renderApp({ alarms, permissions: { [name]: 'denied' } });

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a denied AlarmKit authorisation shows the iOS wording', async () => {
  await renderApp({ alarms, platform: 'ios', permissions: { exactAlarm: 'blocked' } });

  expect(screen.getByRole('alert')).toHaveTextContent('Alarms can’t ring — allow Alarms for this app');
});

test('the iOS alarm limit shows the last armed date', async () => {
  const app = await prepareApp({ alarms, platform: 'ios' });
  const state = await app.alarmScheduler.getSchedulerState();
  jest.spyOn(app.alarmScheduler, 'getSchedulerState').mockResolvedValue({ ...state, armedUntilDate: '2027-02-03' });

  await launchApp(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/only until Wed 3 Feb/);
});

test('only the most serious banner shows', async () => {
  await renderApp({ alarms, isOnline: false, permissions: { exactAlarm: 'denied', notifications: 'denied' } });

  expect(screen.getByRole('alert')).toHaveTextContent(/Alarms & reminders/);
});

test('Allow removes the permission banner', async () => {
  await renderApp({ alarms, permissions: { exactAlarm: 'denied' } });

  await pressButton('Allow');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a city without holidays shows "Holidays not synced"', async () => {
  await renderApp({ alarms, isOnline: false });

  expect(screen.getByRole('alert')).toHaveTextContent('Holidays not synced');
});

test('Sync applies the downloaded holidays', async () => {
  const app = await renderApp({ alarms, isOnline: false });
  app.holidaySource.failure = null;

  await pressButton('Sync');

  expect(screen.getByText('Next: Wed 27 Jan — Tue is Australia Day')).toBeOnTheScreen();
});

test('a failed Sync says why', async () => {
  await renderApp({ alarms, isOnline: false });

  await pressButton('Sync');

  expect(screen.getByText('Connect to download holidays for this city')).toBeOnTheScreen();
});

test('a ring within 60 days in a year without data shows that year', async () => {
  await renderApp({ alarms, now: '2028-11-10T12:00' });

  expect(screen.getByRole('alert')).toHaveTextContent('Holiday data missing for 2029');
});

test('Retry arms the alarms after a scheduler failure', async () => {
  const app = await prepareApp({ alarms });
  const replacePlans = jest
    .spyOn(app.alarmScheduler, 'replacePlans')
    .mockRejectedValue(new Error('replacePlans failed'));
  await launchApp(app);
  replacePlans.mockRestore();

  await pressButton('Retry');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('after a scheduler failure no ring is promised', async () => {
  const app = await prepareApp({ alarms });
  jest.spyOn(app.alarmScheduler, 'replacePlans').mockRejectedValue(new Error('replacePlans failed'));

  await launchApp(app);

  expect(screen.queryByText(/^Rings in|^Next/)).toBeNull();
});

test.each(['/holidays', '/alarm/new', '/day/2027-01-27'])(
  '%s warns that the exact-alarm permission is missing',
  async (url) => {
    await renderApp({ alarms, url, permissions: { exactAlarm: 'denied' } });

    expect(screen.getAllByText(/ring until you allow alarms/)).not.toHaveLength(0);
  },
);

describe('after the phone was off during a ring', () => {
  async function launchAfterMissedRing() {
    const app = await prepareApp({ alarms, now: '2027-01-18T05:00' });
    app.alarmScheduler.reboot(3 * 3_600_000);
    return launchApp(app);
  }

  test('the missed alarm is reported', async () => {
    await launchAfterMissedRing();

    expect(screen.getByRole('alert')).toHaveTextContent('Missed Work at 6:30 am today');
  });

  test('OK clears the report', async () => {
    await launchAfterMissedRing();

    await pressButton('OK');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('"Alarms re-armed" is acknowledged once shown', async () => {
  const app = await prepareApp({ alarms });
  app.alarmScheduler.reboot();

  await launchApp(app);

  expect((await app.alarmScheduler.getSchedulerState()).hasUnacknowledgedReboot).toBe(false);
});

test('"Alarms re-armed" does not show when no trigger is armed', async () => {
  const app = await prepareApp({ alarms, permissions: { exactAlarm: 'denied' } });
  app.alarmScheduler.reboot();

  await launchApp(app);

  expect(screen.queryByText('Alarms re-armed')).toBeNull();
});
