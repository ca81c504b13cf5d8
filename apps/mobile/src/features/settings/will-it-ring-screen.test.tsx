import { screen } from '@testing-library/react-native';

import type { TestAppOptions } from '../../../test/create-test-app';
import {
  launchApp,
  prepareApp,
  pressButton,
  renderApp,
  returnToForeground,
  runExternally,
} from '../../../test/render-app';

function renderWillItRing(options: TestAppOptions = {}) {
  return renderApp({ url: '/will-it-ring', alarms: [{}], ...options });
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('the verdict', () => {
  test('is yes when every check passes', async () => {
    await renderWillItRing();

    expect(getHeading('Yes, you’re all set')).toBeOnTheScreen();
  });

  test('promises no ring when there is no alarm', async () => {
    await renderWillItRing({ alarms: [] });

    expect(getHeading('Your phone is ready')).toBeOnTheScreen();
  });

  test('is no without the exact-alarm permission', async () => {
    await renderWillItRing({ permissions: { exactAlarm: 'denied' } });

    expect(getHeading('No, not yet')).toBeOnTheScreen();
  });

  test('is no when re-arming has failed', async () => {
    const app = await renderWillItRing();
    jest.spyOn(app.alarmScheduler, 'replacePlans').mockRejectedValue(new Error('storage full'));

    await returnToForeground();

    expect(getHeading('No, not yet')).toBeOnTheScreen();
  });

  test('is still yes when only the holidays are missing', async () => {
    await renderWillItRing({ isOnline: false });

    expect(getHeading('Yes, but check holidays')).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  test.each([
    ['alarmVolume', 'Fix Alarm volume'],
    ['doNotDisturb', 'Fix Do Not Disturb'],
    ['batteryRestriction', 'Fix Battery use'],
  ] as const)('Fix opens the system settings for %s', async (name, buttonName) => {
    const app = await renderWillItRing();
    const openSpy = jest.spyOn(app.alarmScheduler, 'openSystemSettings');
    await runExternally(() => app.alarmScheduler.setDiagnostic(name, 'problem'));

    await pressButton(buttonName);

    expect(openSpy).toHaveBeenCalledWith(name);
  });

  test('are read again on return to the foreground', async () => {
    const app = await renderWillItRing();
    const diagnostics = { alarmVolume: 'problem', doNotDisturb: 'ok', batteryRestriction: 'ok' } as const;
    jest.spyOn(app.alarmScheduler, 'getDiagnostics').mockResolvedValue(diagnostics);

    await returnToForeground();

    expect(getHeading('It might not wake you')).toBeOnTheScreen();
  });

  test('a failure to read them is shown', async () => {
    const app = await renderWillItRing();
    jest.spyOn(app.alarmScheduler, 'getDiagnostics').mockRejectedValue(new Error('no audio service'));

    await returnToForeground();

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t check your phone’s settings');
  });

  test('are hidden on iOS', async () => {
    await renderWillItRing({ platform: 'ios' });

    expect(screen.queryByText('Phone settings')).not.toBeOnTheScreen();
  });
});

describe('coverage', () => {
  test('Sync downloads the missing holidays', async () => {
    const app = await renderWillItRing({ isOnline: false });
    app.holidaySource.failure = null;

    await pressButton('Sync Public holidays');

    expect(screen.getByText(/^Melbourne, to the end of/)).toBeOnTheScreen();
  });

  test('iOS shows the last armed date when its alarm limit is reached', async () => {
    const app = await prepareApp({ platform: 'ios' });
    const state = await app.alarmScheduler.getSchedulerState();
    jest.spyOn(app.alarmScheduler, 'getSchedulerState').mockResolvedValue({ ...state, armedUntilDate: '2027-03-09' });

    await launchApp(app, '/will-it-ring');

    expect(screen.getByText('Alarms are set until Tue 9 Mar')).toBeOnTheScreen();
  });
});

describe('the test alarm', () => {
  test('counts down', async () => {
    const app = await renderWillItRing();
    await pressButton('Ring a test alarm');

    await runExternally(() => app.clock.advanceBy(3000));

    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('rings after 10 seconds', async () => {
    const app = await renderWillItRing();
    await pressButton('Ring a test alarm');

    await runExternally(() => app.clock.advanceBy(10_000));

    expect(app.getPathname()).toBe('/ringing');
  });

  test('can be repeated after the countdown', async () => {
    const app = await renderWillItRing({ platform: 'ios' });
    await pressButton('Ring a test alarm');

    await runExternally(() => app.clock.advanceBy(10_000));

    expect(screen.getByRole('button', { name: 'Ring a test alarm' })).toBeEnabled();
  });

  test('is unavailable without the exact-alarm permission', async () => {
    await renderWillItRing({ permissions: { exactAlarm: 'denied' } });

    expect(screen.getByRole('button', { name: 'Ring a test alarm' })).toBeDisabled();
  });

  test('a failure to schedule it is shown', async () => {
    const app = await renderWillItRing();
    jest.spyOn(app.alarmScheduler, 'scheduleTestAlarm').mockRejectedValue(new Error('alarm limit reached'));

    await pressButton('Ring a test alarm');

    expect(screen.getByText('Couldn’t set the test alarm. Please try again.')).toBeOnTheScreen();
  });
});
