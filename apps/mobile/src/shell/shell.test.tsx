import { screen } from '@testing-library/react-native';

import {
  advanceClockTo,
  launchApp,
  prepareApp,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../test/render-app';

test('a fresh install opens the city picker', async () => {
  const app = await renderApp({ cityName: null });

  expect(app.getPathname()).toBe('/welcome');
});

test('a tab opens its screen', async () => {
  const app = await renderApp();

  await pressControl('tab', 'Holidays');

  expect(app.getPathname()).toBe('/holidays');
});

test('an unknown route offers a way back to the alarms', async () => {
  const app = await renderApp({ url: '/no/such/route' });

  await pressButton('Go to alarms');

  expect(app.getPathname()).toBe('/');
});

test('a ring opens the ringing route', async () => {
  const app = await renderApp({ alarms: [{}] });

  await advanceClockTo(app, '2027-01-27T06:30');

  expect(app.getPathname()).toBe('/ringing');
});

test('a ring on iOS leaves the current screen open', async () => {
  const app = await renderApp({ alarms: [{}], platform: 'ios' });

  await advanceClockTo(app, '2027-01-27T06:30');

  expect(app.getPathname()).toBe('/');
});

test('returning to the foreground syncs holidays that are over a day old', async () => {
  const app = await renderApp({ now: '2027-01-25T21:40' });
  app.clock.advanceTo('2027-01-26T21:41');

  await returnToForeground();

  expect(app.holidaySource.requests).toHaveLength(2);
});

test('a launch that failed on the database succeeds on retry', async () => {
  const app = await prepareApp();
  app.sqlite.run('ALTER TABLE alarms RENAME TO unavailable');
  await launchApp(app);
  app.sqlite.run('ALTER TABLE unavailable RENAME TO alarms');

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Alarms' })).toBeOnTheScreen();
});

test('a ring can be dismissed after a launch that failed on the database', async () => {
  const app = await prepareApp({ alarms: [{}] });
  app.clock.advanceTo('2027-01-27T06:30');
  app.sqlite.run('ALTER TABLE alarms RENAME TO unavailable');
  await launchApp(app);

  await pressButton('Dismiss alarm');

  expect(app.alarmScheduler.soundingToneId).toBeNull();
});
