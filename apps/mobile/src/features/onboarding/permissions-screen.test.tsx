import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeCity } from '@/store/sync';

import type { TestAppOptions } from '../../../test/create-test-app';
import { getCity } from '../../../test/factories';
import { launchApp, prepareApp, pressButton, returnToForeground, runExternally } from '../../../test/render-app';

const NOTHING_GRANTED = { exactAlarm: 'denied', notifications: 'denied', fullScreen: 'denied' } as const;

async function renderPermissionsScreen(options: TestAppOptions = {}) {
  const preparedApp = await prepareApp({ cityName: null, ...options });
  await changeCity(preparedApp.store, getCity('Melbourne'));
  const app = await launchApp(preparedApp);
  await pressButton('Continue with Melbourne');
  return app;
}

/** Presses Allow on a phone whose first request opens the system settings instead of granting the permission. */
async function openSystemSettings() {
  const app = await renderPermissionsScreen({ permissions: NOTHING_GRANTED });
  const requestSpy = jest.spyOn(app.alarmScheduler, 'requestPermission').mockResolvedValueOnce();
  await pressButton('Allow');
  return { ...app, listRequestedNames: () => requestSpy.mock.calls.flat() };
}

test('Allow requests only the missing permissions, in order', async () => {
  const app = await renderPermissionsScreen({ permissions: { exactAlarm: 'denied', fullScreen: 'denied' } });
  const requestSpy = jest.spyOn(app.alarmScheduler, 'requestPermission');

  await pressButton('Allow');

  expect(requestSpy.mock.calls.flat()).toEqual(['exactAlarm', 'fullScreen']);
});

test('nothing more is requested while the system settings are open', async () => {
  const app = await openSystemSettings();

  await runExternally(() => app.alarmScheduler.setPermission('exactAlarm', 'granted'));

  expect(app.listRequestedNames()).toEqual(['exactAlarm']);
});

test('returning with the permission granted requests the remaining ones', async () => {
  const app = await openSystemSettings();
  await runExternally(() => app.alarmScheduler.setPermission('exactAlarm', 'granted'));

  await returnToForeground();

  expect(app.listRequestedNames()).toEqual(['exactAlarm', 'notifications', 'fullScreen']);
});

test('returning without the permission says that it is still off', async () => {
  await openSystemSettings();

  await returnToForeground();

  expect(screen.getByRole('alert')).toHaveTextContent(/“Alarms & reminders” is still off/);
});

test('one permission can be granted while an earlier one is missing', async () => {
  const app = await renderPermissionsScreen({ permissions: NOTHING_GRANTED });

  await pressButton('Switch on Notifications');

  expect(await app.alarmScheduler.getPermissions()).toEqual({ ...NOTHING_GRANTED, notifications: 'granted' });
});

test('a permanently denied permission points to the system settings', async () => {
  await renderPermissionsScreen({ permissions: { notifications: 'blocked' } });

  expect(screen.getByText(/Switch it on in your phone’s settings/)).toBeOnTheScreen();
});

test('a failed request is reported', async () => {
  const app = await renderPermissionsScreen({ permissions: NOTHING_GRANTED });
  jest.spyOn(app.alarmScheduler, 'requestPermission').mockRejectedValue(new Error('no activity'));

  await pressButton('Allow');

  expect(screen.getByText('Couldn’t ask for that permission. Please try again.')).toBeOnTheScreen();
});

test('Later opens the alarm list without the permissions', async () => {
  const app = await renderPermissionsScreen({ permissions: NOTHING_GRANTED });

  await pressButton('Later');

  expect(app.getPathname()).toBe('/');
});

test('Continue opens the alarm list when everything is granted', async () => {
  const app = await renderPermissionsScreen();

  await pressButton('Continue');

  expect(app.getPathname()).toBe('/');
});

test('Back does not return to onboarding', async () => {
  await renderPermissionsScreen();

  await pressButton('Continue');

  expect(router.canGoBack()).toBe(false);
});

test('iOS asks for Alarms and Notifications only', async () => {
  await renderPermissionsScreen({ platform: 'ios', permissions: NOTHING_GRANTED });

  const buttons = screen.getAllByRole('button', { name: /^Switch on/ });

  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toHaveAccessibleName('Switch on Alarms');
});
