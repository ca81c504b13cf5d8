import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

const FIRST_LAUNCH = { city: null, permissions: { exactAlarm: 'denied' } } as const;

async function chooseMelbourne(page: Page) {
  await page.getByLabel('Search cities and towns').fill(' melb');
  await page.getByRole('radio', { name: /^Melbourne/ }).click();
  await page.getByRole('button', { name: 'Continue with Melbourne' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

test('a new user picks Melbourne, and a 6:30 alarm skips Australia Day, rings, snoozes and is dismissed', async ({
  page,
  preview,
}) => {
  await preview.openRoute('/', FIRST_LAUNCH);
  await chooseMelbourne(page);

  await test.step('the real holidays are listed', async () => {
    await page.getByRole('tab', { name: 'Holidays' }).click();
    await expect(page.getByRole('button', { name: /^Labour Day, State, .*Monday 8 March/ })).toBeVisible();
  });

  await test.step('the alarm skips Australia Day', async () => {
    await page.getByRole('tab', { name: 'Alarms' }).click();
    await page.getByRole('button', { name: 'Add alarm' }).click();
    await page.getByRole('button', { name: /^Alarm time/ }).click();
    await preview.pickTime('06:30');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('button', { name: /Next: Wed 27 Jan — Tue is Australia Day,/ })).toBeVisible();
  });

  await test.step('after a reload it rings on Wednesday', async () => {
    await preview.reloadPage();
    await preview.jumpToNextRing();
    await expect(page.getByText('Wednesday 27 January', { exact: true })).toBeVisible();
  });

  await test.step('a snooze rings again', async () => {
    await page.getByRole('button', { name: 'Snooze, 9 min · 3 left' }).click();
    await expect(page.getByText('Snoozed until 6:39 am')).toBeVisible();
    await preview.jumpToNextRing();
    await expect(page.getByRole('button', { name: 'Snooze, 9 min · 2 left' })).toBeVisible();
  });

  await test.step('Dismiss arms the next day', async () => {
    await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
    await expect(page.getByText('Next: tomorrow')).toBeVisible();
  });
});

test('the first launch and its sync make exactly one request', async ({ page, preview, baseURL }) => {
  const requestUrls: URL[] = [];
  page.on('request', (request) => requestUrls.push(new URL(request.url())));
  await preview.openRoute('/', FIRST_LAUNCH);

  await chooseMelbourne(page);
  await page.getByText('No alarms yet').waitFor();

  const externalUrls = requestUrls.filter((url) => url.protocol.startsWith('http') && url.origin !== baseURL);
  expect(externalUrls.map((url) => url.pathname + url.search)).toEqual([
    '/holidays?city=Melbourne&from=2027&to=2028&view=full',
  ]);
});
