import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseDate } from '@internationalized/date';

import { table } from './fixtures';
import { getCoverage, listRegionGaps, listUpcomingUnconfirmedRows } from '../src/table-report';

function listUpcomingIds(today: string): string[] {
  return listUpcomingUnconfirmedRows(table, parseDate(today)).map(({ id }) => id);
}

test('coverage counts the confirmed rows of a state and year', () => {
  assert.equal(getCoverage(table, parseDate('2027-01-10')).WA?.[2027], '14 of 16');
});

test('coverage reports a next year without data', () => {
  assert.equal(getCoverage(table, parseDate('2028-06-01')).VIC?.[2029], 'no data');
});

test('every region has a date or an undated advisory in every covered year', () => {
  assert.deepEqual(listRegionGaps(table), []);
});

test('a region without a row in a covered year is reported', () => {
  const incompleteTable = table.filter(({ id }) => id !== 'nt-darwin-2028-show');

  assert.deepEqual(listRegionGaps(incompleteTable), ['darwin 2028']);
});

test('an undated row is ordered by its last known date', () => {
  const ids = listUpcomingIds('2027-01-10').filter((id) => /bendigo|afl|warrnambool/.test(id));

  assert.deepEqual(ids, [
    'vic-warrnambool-2027-local-holiday',
    'vic-2027-afl-grand-final',
    'vic-bendigo-2027-local-holiday',
  ]);
});

test('an unconfirmed date in the past is not upcoming', () => {
  assert.equal(listUpcomingIds('2027-10-02').includes('vic-2027-afl-grand-final'), false);
});

test('an undated row stays upcoming after the anniversary of its last known date', () => {
  assert.equal(listUpcomingIds('2027-06-01').includes('vic-warrnambool-2027-local-holiday'), true);
});
