import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

function getStatus(page: Page) {
  return page.evaluate(() => window.deviceControls!.getStatus());
}

test('the next ring is computed from the real server’s holidays', async ({ page, preview }) => {
  await preview.openRoute('/', { now: '2027-01-25T21:40', alarms: [{ time: '06:30' }] });

  await preview.jumpToNextRing();

  expect(await getStatus(page)).toMatchObject({ now: '2027-01-27T06:30', isRinging: true });
});

test('the database survives a reload', async ({ page, preview }) => {
  await preview.openRoute('/', { now: '2027-01-25T21:40', alarms: [{ time: '06:30' }] });

  // At launch the app replaces the scheduler's plans with those of the database.
  await preview.reloadPage();

  expect(await getStatus(page)).toMatchObject({ nextRingTime: '2027-01-27T06:30' });
});

test('a ring loads the alarm’s tone', async ({ page, preview }) => {
  await preview.openRoute('/', { alarms: [{ toneId: 4 }] });
  const toneResponse = page.waitForResponse(/tone_4\b/);

  await preview.jumpToNextRing();

  expect((await toneResponse).headers()['content-type']).toMatch(/^audio\//);
});
