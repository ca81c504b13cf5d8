import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { settingsAtom } from '@/store/stored-data';

import { enterText, pressButton, pressControl, renderApp, runExternally } from '../../../test/render-app';

const SEARCH_LABEL = 'Search cities and towns';

async function selectCity(name: string) {
  await enterText(SEARCH_LABEL, name);
  await pressControl('radio', new RegExp(`^${name}`));
}

async function confirmCity(name: string) {
  await selectCity(name);
  await pressButton(`Continue with ${name}`);
}

async function renderCityPickerFromSettings() {
  const app = await renderApp({ url: '/settings' });
  await pressButton(/^Work city/);
  return app;
}

describe('first run', () => {
  test('the user cannot continue before selecting a city', async () => {
    await renderApp({ cityName: null });

    expect(screen.getByRole('button', { name: 'Choose a city' })).toBeDisabled();
  });

  test('a downloaded city leads to the permission screen', async () => {
    const app = await renderApp({ cityName: null });

    await confirmCity('Melbourne');

    expect(app.getPathname()).toBe('/permissions');
  });

  test('the button shows the download in progress', async () => {
    const app = await renderApp({ cityName: null });
    app.holidaySource.holdNextResponse();

    await confirmCity('Melbourne');

    expect(screen.getByRole('button', { name: 'Downloading holidays…' })).toBeBusy();
  });

  test('a response for a city that is no longer selected leaves the picker open', async () => {
    const app = await renderApp({ cityName: null });
    const releaseResponse = app.holidaySource.holdNextResponse();
    await confirmCity('Melbourne');
    await selectCity('Sydney');

    await runExternally(releaseResponse);

    expect(app.getPathname()).toBe('/welcome');
  });
});

describe('search', () => {
  test('the field loses focus when Android’s back action hides the keyboard', async () => {
    await renderApp({ cityName: null });
    await fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await runExternally(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('the button gives its space to the results while the field is focused', async () => {
    await renderApp({ cityName: null });

    await fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');

    expect(screen.queryByRole('button', { name: 'Choose a city' })).not.toBeOnTheScreen();
  });

  test('a result is listed under its state', async () => {
    await renderApp({ cityName: null });

    await enterText(SEARCH_LABEL, 'mt isa');

    expect(screen.getByRole('heading', { name: 'Queensland' })).toBeOnTheScreen();
  });

  test.each([
    ['Caboolture', 'Moreton Bay, Includes Caboolture and Redcliffe'],
    ['Chermside', 'Brisbane, Matches Chermside · City of Brisbane only'],
    ['Gordonvale', 'Cairns, Matches Gordonvale'],
  ])('the result for the alias %s says why it matched', async (alias, expectedName) => {
    await renderApp({ cityName: null });

    await enterText(SEARCH_LABEL, alias);

    expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
  });

  test('a query without a match offers the "Elsewhere in" entries', async () => {
    await renderApp({ cityName: null });

    await enterText(SEARCH_LABEL, 'Woop Woop');

    expect(screen.getAllByRole('radio', { name: /^Elsewhere in/ })).toHaveLength(7);
  });
});

describe('a failed download', () => {
  test.each([
    ['offline', 'Connect to download holidays for this city'],
    ['server', 'Couldn’t download holidays. Try again soon.'],
    ['cityNotSupported', 'City not supported'],
  ] as const)('the failure %s shows its message', async (failure, expectedMessage) => {
    const app = await renderApp({ cityName: null });
    app.holidaySource.failure = failure;

    await confirmCity('Melbourne');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('the user can continue offline', async () => {
    const app = await renderApp({ cityName: null, isOnline: false });
    await confirmCity('Melbourne');

    await pressButton('Continue');

    expect(app.getPathname()).toBe('/permissions');
  });

  test('"Try again" downloads the holidays', async () => {
    const app = await renderApp({ cityName: null, isOnline: false });
    await confirmCity('Melbourne');
    app.holidaySource.failure = null;

    await pressButton('Try again');

    expect(app.store.get(settingsAtom).syncedCityId).toBe('melbourne');
  });

  test('selecting another city clears the message', async () => {
    await renderApp({ cityName: null, isOnline: false });
    await confirmCity('Melbourne');

    await selectCity('Sydney');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('from Settings', () => {
  test('the current city is first and selected', async () => {
    await renderCityPickerFromSettings();

    expect(screen.getByRole('radio', { name: /^Melbourne/, checked: true })).toBe(screen.getAllByRole('radio')[0]);
  });

  test('a new city is shown back in Settings', async () => {
    await renderCityPickerFromSettings();

    await confirmCity('Sydney');

    expect(screen.getByRole('button', { name: 'Work city, Sydney' })).toBeOnTheScreen();
  });

  test('keeping the current city needs no connection', async () => {
    const app = await renderCityPickerFromSettings();
    app.holidaySource.failure = 'offline';

    await pressButton('Continue with Melbourne');

    expect(app.getPathname()).toBe('/settings');
  });

  test('a response that arrives after Back closes no other screen', async () => {
    const app = await renderCityPickerFromSettings();
    const releaseResponse = app.holidaySource.holdNextResponse();
    await confirmCity('Sydney');
    await pressButton('Back');

    await runExternally(releaseResponse);

    expect(app.getPathname()).toBe('/settings');
  });
});
