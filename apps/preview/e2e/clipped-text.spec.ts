import { expect, test } from '@playwright/test';

import { findClippedText } from './support/find-clipped-text';

const CASES = [
  { style: 'width: 40px; overflow: hidden; white-space: nowrap', cause: 'clipped horizontally' },
  { style: 'margin-left: calc(100vw - 40px); white-space: nowrap', cause: 'clipped horizontally' },
  { style: 'width: 80px; height: 20px; overflow: hidden', cause: 'clipped vertically' },
  { style: 'width: 30px; overflow-wrap: break-word', cause: 'wrapped inside a word' },
];

for (const { style, cause } of CASES) {
  test(`text with "${style}" is ${cause}`, async ({ page }) => {
    await page.setContent(`<div style="${style}">Different time</div>`);

    expect(await page.evaluate(findClippedText)).toEqual([{ text: 'Different time', cause }]);
  });
}

test('text that scrolls is not clipped', async ({ page }) => {
  await page.setContent('<div style="width: 40px; overflow: auto; white-space: nowrap">Different time</div>');

  expect(await page.evaluate(findClippedText)).toEqual([]);
});
