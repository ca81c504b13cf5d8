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

  context: async ({ context }, provide) => {
    // A static server has no Fast Refresh sockets, and those of a dev server would change the page during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await provide(context);
  },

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
    await provide(await Preview.attachToPage(page, fontScale));
  },
});
