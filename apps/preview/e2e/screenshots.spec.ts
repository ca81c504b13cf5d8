import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../scripts/server-commands';
import { test } from './support/fixtures';
import { CATALOGUE_OPTIONS, loadStates } from './support/state-catalogue';

test.use(CATALOGUE_OPTIONS);

for (const state of loadStates()) {
  test(state.name, async ({ page, preview }, { project }) => {
    const isMainProject = project.name === 'screenshots';
    const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'screenshots', isMainProject ? '' : project.name);

    if (state.viewport && isMainProject) await page.setViewportSize(state.viewport);
    await state.enter(preview);
    // A phone has no hover state.
    await page.mouse.move(0, 0);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await preview.waitUntilIdle();
      await page.screenshot({ path: path.join(outputDirectory, `${state.name}.${colorScheme}.png`) });
    }
  });
}
