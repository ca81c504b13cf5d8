import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { calendarDateSchema } from './schemas';

test('29 February of a leap year is a calendar date', () => {
  assert.equal(v.is(calendarDateSchema, '2028-02-29'), true);
});

for (const text of ['2027-02-29', '2027-04-31', '2027-1-26', '26/01/2027', '2027-01-26T00:00']) {
  test(`${text} is not a calendar date`, () => assert.equal(v.is(calendarDateSchema, text), false));
}
