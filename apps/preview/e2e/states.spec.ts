import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { findClippedText } from './support/find-clipped-text';
import { test } from './support/fixtures';
import { CATALOGUE_OPTIONS, loadStates } from './support/state-catalogue';
import { VIEWPORTS } from './support/viewports';

test.use(CATALOGUE_OPTIONS);

async function findSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode analyses in the page itself, which saves opening a second page for each run.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

// Entering a state takes most of the time, so one test makes all three checks.
for (const state of loadStates()) {
  test(`${state.name} is accessible`, async ({ page, preview }) => {
    if (state.viewport) await page.setViewportSize(state.viewport);
    await state.enter(preview);
    await preview.waitUntilIdle();

    await test.step('axe finds nothing serious in the light theme', async () => {
      const disabledRules = state.isMidSwipe ? ['label-content-name-mismatch'] : [];
      expect.soft(await findSeriousViolations(new AxeBuilder({ page }).disableRules(disabledRules))).toEqual([]);
    });

    await test.step('the dark theme has enough contrast', async () => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await preview.waitUntilIdle();
      expect.soft(await findSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
    });

    if (state.isMidSwipe) return;
    await test.step('no text is clipped at 320 dp', async () => {
      await page.setViewportSize({ ...VIEWPORTS.phone, ...state.viewport, width: VIEWPORTS.narrow.width });
      await preview.waitUntilIdle();
      expect.soft(await page.evaluate(findClippedText)).toEqual([]);
    });
  });
}
