import { expect } from '@playwright/test';

import { test } from './support/fixtures';

// The list recycles its rows, so only their layout gives the order on screen.
test('after a failed download the picker lists the new city as the current one', async ({ page, preview }) => {
  await preview.openRoute('/city', { city: 'Melbourne', faults: { network: 'offline' } });
  await page.getByRole('radio', { name: /^Sydney/ }).click();

  await page.getByRole('button', { name: 'Continue with Sydney' }).click();
  await page.getByText('Connect to download holidays for this city').waitFor();

  await expect(page.locator('[role=radio]:below(:text("Current city"))').first()).toContainText('Sydney');
});
