import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { ViewportSize } from '@playwright/test';

import type { Preview } from './preview';

export type PreviewState = {
  /** Unique and kebab-case, starting with the screen: `alarms-empty`. It names the screenshot. */
  name: string;
  /** Replaces the 390 × 844 window, for example with the area above an open keyboard. */
  viewport?: ViewportSize;
  /** A row is dragged partly off screen, so its text is clipped and no longer matches its accessible name. */
  isMidSwipe?: boolean;
  enter(preview: Preview): Promise<void>;
};

export const CATALOGUE_OPTIONS = {
  // Without looping animations, each state comes to rest.
  contextOptions: { reducedMotion: 'reduce' },
  // One page for each worker keeps the compiled bundle. `openRoute` erases the stored data.
  reuseContext: true,
} as const;

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Returns the `states` export of every file in `e2e/states`. */
export function loadStates(): PreviewState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => (requireModule(path.join(STATES_DIRECTORY, fileName)) as { states: PreviewState[] }).states);
}
