import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import type { PreviewOptions } from './e2e/support/fixtures';
import { VIEWPORTS } from './e2e/support/viewports';
import { getHolidayServerCommand, getPreviewCommand, readPort } from './scripts/server-commands';

const holidayServerPort = readPort('E2E_SERVER_PORT', 8788);
const previewPort = readPort('E2E_PREVIEW_PORT', 8082);
/** The address of a running `npm run dev`. Without it, Playwright builds and starts both servers. */
const runningPreviewUrl = process.env.PREVIEW_URL;

// A development build keeps React's warnings, and a static server is faster than Metro on each page load.
const exportCommand = 'expo export --platform web --dev --no-minify';
const serveCommand = `sirv dist --single --etag --quiet --port ${previewPort}`;

const webServer: PlaywrightTestConfig['webServer'] = [
  { ...getHolidayServerCommand(holidayServerPort), port: holidayServerPort },
  {
    ...getPreviewCommand(`${exportCommand} && ${serveCommand}`, holidayServerPort),
    port: previewPort,
    timeout: 600_000,
  },
];

const SCREENSHOT_SPEC = 'screenshots.spec.ts';

export default defineConfig<PreviewOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: runningPreviewUrl ? undefined : webServer,
  use: {
    baseURL: runningPreviewUrl || `http://localhost:${previewPort}`,
    launchOptions: { executablePath: findChromium() },
    timezoneId: 'Australia/Melbourne',
    locale: 'en-AU',
    viewport: VIEWPORTS.phone,
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'e2e', testIgnore: SCREENSHOT_SPEC },
    { name: 'screenshots', testMatch: SCREENSHOT_SPEC, use: { deviceScaleFactor: 2 } },
    { name: 'narrow', testMatch: SCREENSHOT_SPEC, use: { viewport: VIEWPORTS.narrow } },
    { name: 'landscape', testMatch: SCREENSHOT_SPEC, use: { viewport: VIEWPORTS.landscape } },
    { name: 'large-text', testMatch: SCREENSHOT_SPEC, use: { fontScale: 2 } },
  ],
});
