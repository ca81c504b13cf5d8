import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './preview';

export type PreviewOptions = { fontScale: number };

type PreviewFixtures = {
  preview: Preview;
  /** Every console error, console warning and uncaught exception. A test fails unless the list ends empty. */
  consoleProblems: string[];
};

/** Reanimated logs this in development whenever the reduced-motion setting is on. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  fontScale: [1, { option: true }],

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text().startsWith(REDUCED_MOTION_NOTICE)) return;
        if (['error', 'warning'].includes(message.type()))
          problems.push(`${message.text()} (${message.location().url})`);
      });
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  preview: async ({ page, fontScale }, provide) => {
    // Keeps a dev server's Fast Refresh from changing the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await provide(await Preview.attachToPage(page, fontScale));
  },
});
