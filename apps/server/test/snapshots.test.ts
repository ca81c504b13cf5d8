import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { table } from './fixtures';
import { createAreaSnapshots } from '../src/area-snapshots';

// After an intended change, run `npm run holidays:snapshots` and review the diff.
const SNAPSHOT_DIRECTORY = path.join(import.meta.dirname, '../snapshots');
const snapshots = createAreaSnapshots(table);

test('each holiday area has exactly one snapshot file', () => {
  assert.deepEqual(readdirSync(SNAPSHOT_DIRECTORY).sort(), [...snapshots.keys()].sort());
});

for (const [fileName, text] of snapshots) {
  test(`the table matches ${fileName}`, () => {
    const expectedText = readFileSync(path.join(SNAPSHOT_DIRECTORY, fileName), 'utf8');

    assert.deepEqual(text.split('\n'), expectedText.split(/\r?\n/));
  });
}
