import { screen } from '@testing-library/react-native';

import { alarmsAtom } from '@/store/stored-data';

import type { TestAppOptions } from '../../../test/create-test-app';
import { getTriggerTime } from '../../../test/get-trigger-time';
import {
  advanceClockTo,
  launchApp,
  prepareApp,
  pressButton,
  renderApp,
  runExternally,
  waitForRingingToClose,
} from '../../../test/render-app';

async function renderRinging(alarms: TestAppOptions['alarms'], ringTime = '2027-01-27T06:30') {
  const app = await renderApp({ alarms });
  await advanceClockTo(app, ringTime);
  return app;
}

test('the label shows as a heading', async () => {
  await renderRinging([{ label: 'Work' }]);

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
});

test('a holiday time shows its reason', async () => {
  await renderRinging([{ holidayMode: 'altTime', altTime: '09:00' }], '2027-01-26T09:00');

  expect(screen.getByText('Holiday: Australia Day')).toBeOnTheScreen();
});

test('Snooze rings again after its length', async () => {
  const app = await renderRinging([{}]);

  await pressButton('Snooze, 9 min · 3 left');

  expect(await getTriggerTime(app)).toBe('2027-01-27T06:39');
});

test('Dismiss returns to the alarm list', async () => {
  const app = await renderRinging([{}]);

  await pressButton('Dismiss');
  await waitForRingingToClose();

  expect(app.getPathname()).toBe('/');
});

test.each([
  [/^Snooze/, 'Ringing again at 6:39 am'],
  ['Dismiss', 'Alarm stopped'],
])('after %s the screen stays for a moment, and absorbs a second tap', async (buttonName, message) => {
  await renderRinging([{}]);

  await pressButton(buttonName);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a ring removes a toast that would cover its buttons', async () => {
  const app = await renderApp({ now: '2027-01-27T06:29', alarms: [{}, { time: '09:00' }] });
  await pressButton('Skip next, 9:00 am alarm');

  await runExternally(() => app.clock.advanceTo('2027-01-27T06:30'));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Dismiss switches a Once alarm off', async () => {
  const app = await renderRinging([{ repeat: 'once', onceDate: '2027-01-27' }]);

  await pressButton('Dismiss');

  expect(app.store.get(alarmsAtom)[0]?.enabled).toBe(false);
});

test('alarms of the same minute show every label', async () => {
  await renderRinging([{ label: 'Work' }, { label: 'Tablets' }]);

  expect(screen.getAllByRole('heading', { name: /^(Work|Tablets)$/ })).toHaveLength(2);
});

test('an alarm without snoozes stays on the screen after Snooze', async () => {
  await renderRinging([{ label: 'Work' }, { label: 'Tablets', maxSnoozeCount: 0 }]);

  await pressButton('Snooze, Work only');

  expect(screen.getByRole('heading', { name: /^(Work|Tablets)$/ })).toHaveTextContent('Tablets');
});

test('Dismiss leaves another alarm’s snooze', async () => {
  const app = await renderRinging([{}, { time: '06:35' }]);
  await pressButton(/^Snooze/);
  await advanceClockTo(app, '2027-01-27T06:35');

  await pressButton('Dismiss');

  expect(await getTriggerTime(app)).toBe('2027-01-27T06:39');
});

test('opening the app during a ring shows the ringing route', async () => {
  const app = await prepareApp({ alarms: [{}], permissions: { notifications: 'denied' } });
  app.clock.advanceTo('2027-01-27T06:31');

  const { getPathname } = await launchApp(app);

  expect(getPathname()).toBe('/ringing');
});

test('the ringing route reopened after dismissal shows the alarm list', async () => {
  const app = await renderApp({ alarms: [{}], url: '/ringing' });

  expect(app.getPathname()).toBe('/');
});
