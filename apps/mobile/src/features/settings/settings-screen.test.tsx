import { screen } from '@testing-library/react-native';

import { settingsAtom } from '@/store/stored-data';

import type { TestAppOptions } from '../../../test/create-test-app';
import { advanceClockTo, pressButton, pressControl, renderApp } from '../../../test/render-app';

function renderSettings(options: TestAppOptions = {}) {
  return renderApp({ url: '/settings', ...options });
}

describe('holidays', () => {
  test('a re-sync updates the last sync time', async () => {
    const app = await renderSettings();
    await advanceClockTo(app, '2027-01-25T22:15');

    await pressButton('Re-sync holidays, Today, 9:40 pm');

    expect(screen.getByText('Today, 10:15 pm')).toBeOnTheScreen();
  });

  test('a re-sync shows its progress', async () => {
    const app = await renderSettings();
    app.holidaySource.holdNextResponse();

    await pressButton(/^Re-sync holidays/);

    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  });

  test('a failed re-sync shows its cause and a retry', async () => {
    const app = await renderSettings();
    app.holidaySource.failure = 'offline';

    await pressButton(/^Re-sync holidays/);

    expect(screen.getByRole('button', { name: /Your saved holidays still apply., Retry/ })).toBeOnTheScreen();
  });

  test('the default holiday mode is stored', async () => {
    const app = await renderSettings();

    await pressControl('radio', 'Different time');

    expect(app.store.get(settingsAtom).defaultHolidayMode).toBe('altTime');
  });
});

describe('permissions', () => {
  test('Fix requests the missing permission', async () => {
    await renderSettings({ permissions: { fullScreen: 'denied' } });

    await pressButton('Fix Show on lock screen');

    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  test('iOS hides the lock screen permission', async () => {
    await renderSettings({ platform: 'ios' });

    expect(screen.queryByText('Show on lock screen')).not.toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test.each([
    ['Days off notifications', 'upcomingAlarm'],
    ['Upcoming alarm notifications', 'dayOffNotice'],
  ])('switching off "%s" leaves only the kind %s', async (switchName, expectedKind) => {
    const app = await renderSettings({ now: '2027-01-25T12:00', alarms: [{}] });

    await pressControl('switch', switchName);

    expect(new Set(app.alarmScheduler.notifications.map(({ kind }) => kind))).toEqual(new Set([expectedKind]));
  });
});

describe('the "Will it ring?" row', () => {
  test('counts the problems', async () => {
    await renderSettings({ permissions: { notifications: 'denied', fullScreen: 'denied' } });

    expect(screen.getByRole('button', { name: 'Will it ring? 2 things to fix' })).toBeOnTheScreen();
  });

  test('opens the checks', async () => {
    const app = await renderSettings();

    await pressButton('Will it ring? Nothing to fix');

    expect(app.getPathname()).toBe('/will-it-ring');
  });
});

test('the privacy statement says what the app sends', async () => {
  await renderSettings();

  expect(screen.getByText(/sends only your city’s name and the years it needs/)).toBeOnTheScreen();
});
