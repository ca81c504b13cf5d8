import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createAreaSnapshots } from './area-snapshots';
import { exitWithError } from './exit-with-error';
import { loadHolidayTable } from './holiday-table';
import { DEFAULT_DATA_DIRECTORY } from './settings';

function writeSnapshots(): void {
  const snapshots = createAreaSnapshots(loadHolidayTable(DEFAULT_DATA_DIRECTORY));
  const snapshotDirectory = path.join(import.meta.dirname, '../snapshots');

  rmSync(snapshotDirectory, { recursive: true, force: true });
  mkdirSync(snapshotDirectory);
  for (const [fileName, text] of snapshots) writeFileSync(path.join(snapshotDirectory, fileName), text);
  console.log(`Wrote ${snapshots.size} snapshots to ${snapshotDirectory}`);
}

try {
  writeSnapshots();
} catch (error) {
  exitWithError(error);
}
