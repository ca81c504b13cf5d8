import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { VIEWPORTS } from './support/viewports';

test.use({ viewport: VIEWPORTS.desktop });

test('?now sets the starting time', async ({ page }) => {
  await page.goto('/?now=2027-01-25T21:40');

  await expect(page.getByRole('region', { name: 'Clock' })).toContainText('Mon 25 Jan, 9:40 pm');
});

test('a ?now that is not in the calendar is reported', async ({ page }) => {
  await page.goto('/?now=2027-02-30T21:40');

  await expect(page.getByRole('alert')).toContainText(
    '?now must be a date and time such as 2027-01-25T21:40; received "2027-02-30T21:40"',
  );
});

test('a time set in the control panel survives a reload', async ({ page }) => {
  await page.goto('/?now=2027-01-25T21:40');
  await page.getByLabel('Date and time').fill('2027-03-08T05:15');
  await page.getByRole('button', { name: 'Set time' }).click();

  await page.reload();

  await expect(page.getByRole('region', { name: 'Clock' })).toContainText('Mon 8 Mar, 5:15 am');
});

test('a fresh preview has no exact-alarm permission', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('switch', { name: 'Alarms & reminders' })).not.toBeChecked();
});

test('Reset erases the phone’s settings', async ({ page }) => {
  await page.goto('/');
  const offlineSwitch = page.getByRole('switch', { name: 'Offline' });
  await offlineSwitch.click();
  await expect(offlineSwitch).toBeChecked();
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Reset' }).click();

  await expect(offlineSwitch).not.toBeChecked();
});
