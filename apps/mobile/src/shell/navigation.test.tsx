import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { TestApp } from '../../test/create-test-app';
import {
  advanceClockTo,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runExternally,
  waitForRingingToClose,
} from '../../test/render-app';

const RING_TIME = '2027-01-27T06:30';

/** Delays the next re-arm, and returns the function that lets it finish. */
function holdNextRearm({ alarmScheduler }: TestApp) {
  const { promise, resolve } = Promise.withResolvers<void>();
  jest.spyOn(alarmScheduler, 'replaceNotifications').mockReturnValueOnce(promise);
  return resolve;
}

function openDayLink() {
  return runExternally(() => router.navigate('/day/2027-01-28'));
}

describe('a save that finishes late', () => {
  test('leaves the screen to which the user has moved', async () => {
    const app = await renderApp({ url: '/alarm/new' });
    const finishRearm = holdNextRearm(app);
    await pressButton('Save');
    await pressButton('Close');
    await pressControl('tab', 'Holidays');

    await runExternally(finishRearm);

    expect(app.getPathname()).toBe('/holidays');
  });

  test('leaves a sheet that a link has opened', async () => {
    const app = await renderApp({ url: '/alarm/new' });
    const finishRearm = holdNextRearm(app);
    await pressButton('Save');
    await openDayLink();

    await runExternally(finishRearm);

    expect(app.getPathname()).toBe('/day/2027-01-28');
  });
});

test('a city download that finishes during a ring closes the city picker underneath', async () => {
  const app = await renderApp({ url: '/city', alarms: [{}] });
  await enterText('Search cities and towns', 'Brisbane');
  await pressControl('radio', /^Brisbane/);
  const releaseResponse = app.holidaySource.holdNextResponse();
  await pressButton('Continue with Brisbane');
  await advanceClockTo(app, '2027-01-26T06:30');

  await runExternally(releaseResponse);
  await pressButton('Dismiss');
  await waitForRingingToClose();

  expect(app.getPathname()).toBe('/');
});

test('back from an editor with changes asks first', async () => {
  await renderApp({ url: '/alarm/new' });
  await enterText('Label', 'Gym');

  await runExternally(() => router.back());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('a link over an editor', () => {
  test('keeps the draft', async () => {
    await renderApp({ url: '/alarm/new' });
    await enterText('Label', 'Gym');

    await openDayLink();
    await pressButton('Close Thursday 28 January');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  test('hides the editor’s open sheet', async () => {
    await renderApp({ url: '/alarm/new' });
    await pressButton(/^Tone/);

    await openDayLink();

    expect(screen.queryByText('From gentle to insistent', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a link during a ring', () => {
  async function openLinkDuringRing() {
    const app = await renderApp({ alarms: [{}] });
    await advanceClockTo(app, RING_TIME);
    await openDayLink();
    return app;
  }

  test('leaves the ringing screen on top', async () => {
    const app = await openLinkDuringRing();

    expect(app.getPathname()).toBe('/ringing');
  });

  test('opens its sheet after Dismiss', async () => {
    const app = await openLinkDuringRing();

    await pressButton('Dismiss');
    await waitForRingingToClose();

    expect(app.getPathname()).toBe('/day/2027-01-28');
  });

  test('has only the tabs beneath its sheet after Dismiss', async () => {
    const app = await openLinkDuringRing();

    await pressButton('Dismiss');
    await waitForRingingToClose();

    const stackState = app.getRouterState()?.routes[0]?.state;
    expect(stackState?.routes.map(({ name }) => name)).toEqual(['(tabs)', 'day/[date]']);
  });
});

describe('a ring over an editor', () => {
  test('hides the editor’s open picker', async () => {
    const app = await renderApp({ url: '/alarm/new', alarms: [{}] });
    await pressButton(/^Alarm time/);

    await advanceClockTo(app, RING_TIME);

    expect(screen.queryByLabelText('Picker', { includeHiddenElements: true })).toBeNull();
  });

  test('closes the keyboard', async () => {
    const app = await renderApp({ url: '/alarm/new', alarms: [{}] });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await advanceClockTo(app, RING_TIME);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
