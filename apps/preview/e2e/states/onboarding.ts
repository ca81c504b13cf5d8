import { expect } from '@playwright/test';

import type { Scenario } from '../../src/device/scenario';
import type { Preview } from '../support/preview';
import type { PreviewState } from '../support/state-catalogue';

const KEYBOARD_VIEWPORT = { width: 390, height: 520 };
const NOTHING_GRANTED = { exactAlarm: 'denied', notifications: 'denied', fullScreen: 'denied' } as const;

async function searchCities(preview: Preview, query: string, faults: Scenario['faults'] = {}): Promise<void> {
  await preview.openRoute('/welcome', { city: null, faults });
  await preview.page.getByLabel('Search cities and towns').fill(query);
}

function createDownloadState(name: string, network: Scenario['faults']['network'], expectedText: string): PreviewState {
  return {
    name,
    async enter(preview) {
      await searchCities(preview, 'Queensland', { network });
      await preview.page.getByRole('radio', { name: /^Brisbane/ }).click();
      await preview.page.getByRole('button', { name: 'Continue with Brisbane' }).click();
      await preview.page.getByText(expectedText).waitFor();
    },
  };
}

function createPermissionsState(name: string, scenario: Partial<Scenario>): PreviewState {
  return { name, enter: (preview) => preview.openRoute('/permissions', { isOnboarded: false, ...scenario }) };
}

export const states: PreviewState[] = [
  { name: 'city-first-run', enter: (preview) => preview.openRoute('/welcome', { city: null }) },
  {
    name: 'city-selected',
    async enter(preview) {
      await preview.openRoute('/welcome', { city: null });
      await preview.page.getByRole('radio', { name: /^Sydney/ }).click();
    },
  },
  {
    name: 'city-from-settings',
    async enter(preview) {
      await preview.openRoute('/city');
      await expect(preview.page.getByRole('radio', { name: /^Melbourne/, checked: true })).toBeInViewport();
    },
  },
  {
    name: 'city-searching',
    viewport: KEYBOARD_VIEWPORT,
    async enter(preview) {
      await searchCities(preview, 'mt');
      await preview.page.getByRole('radio', { name: /^Mount Isa/ }).waitFor();
    },
  },
  {
    name: 'city-alias-match',
    async enter(preview) {
      await searchCities(preview, 'Strathpine');
      await preview.page.getByRole('radio', { name: /^Moreton Bay/ }).click();
    },
  },
  {
    name: 'city-search-after-scrolling',
    async enter(preview) {
      await preview.openRoute('/welcome', { city: null });
      await preview.page.getByRole('radio', { name: /^Sydney/ }).hover();
      await preview.page.mouse.wheel(0, 1500);
      await preview.waitUntilIdle();
      await preview.page.getByLabel('Search cities and towns').fill('qld');
      await expect(preview.page.getByRole('radio', { name: /^Brisbane/ })).toBeInViewport();
      await expect(preview.page.getByLabel('Search cities and towns')).toBeFocused();
    },
  },
  {
    name: 'city-no-match',
    async enter(preview) {
      await searchCities(preview, 'Woop Woop');
      await preview.page.getByText('We don’t list that town').waitFor();
    },
  },
  createDownloadState('city-downloading', 'pending', 'Downloading holidays…'),
  createDownloadState('city-offline', 'offline', 'Connect to download holidays for this city'),
  createDownloadState('city-server-error', 'serverError', 'Couldn’t download holidays'),
  createDownloadState('city-not-supported', 'notFound', 'City not supported'),
  createPermissionsState('permissions-nothing-granted', { permissions: NOTHING_GRANTED }),
  createPermissionsState('permissions-partly-granted', { permissions: { ...NOTHING_GRANTED, exactAlarm: 'granted' } }),
  createPermissionsState('permissions-all-granted', {}),
  createPermissionsState('permissions-permanently-denied', { permissions: { notifications: 'blocked' } }),
  createPermissionsState('permissions-ios', { platform: 'ios', permissions: NOTHING_GRANTED }),
  {
    name: 'permissions-returning-from-settings',
    async enter(preview) {
      await preview.openRoute('/permissions', { isOnboarded: false, permissions: { notifications: 'blocked' } });
      await preview.page.getByRole('button', { name: 'Allow' }).click();
      await preview.page.getByText('is still off').waitFor();
    },
  },
];
