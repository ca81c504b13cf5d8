import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createDataDirectory, createTemporaryDirectory, getCalendar } from './fixtures';
import { loadHolidayTable } from '../src/holiday-table';

const VALID_FILE = `state: VIC
sources:
  gazette: Victoria Government Gazette
holidays:
  - key: test-day
    name: Test Day
    tier: regional
    regions: [geelong]
    dates:
      - { date: 2027-07-05, source: gazette }
`;

const EXPECTED_HOLIDAY = {
  id: 'vic-geelong-2027-test-day',
  date: '2027-07-05',
  name: 'Test Day',
  tier: 'regional',
  regionId: 'geelong',
};

describe('a valid file adds its holiday', () => {
  const variants = {
    'with LF line ends': VALID_FILE,
    'with CRLF line ends': VALID_FILE.replaceAll('\n', '\r\n'),
    'with a byte order mark': `\uFEFF${VALID_FILE}`,
    'with trailing spaces': VALID_FILE.replaceAll('\n', '  \n'),
    'with a lower-case state': VALID_FILE.replace('VIC', 'vic'),
    'with a capitalised tier': VALID_FILE.replace('regional', 'Regional'),
    'with a quoted date': VALID_FILE.replace('2027-07-05', '"2027-07-05"'),
  };

  for (const [variantName, text] of Object.entries(variants)) {
    test(variantName, (context) => {
      const { holidays } = getCalendar('Geelong', 2027, loadHolidayTable(createDataDirectory(context, text)));

      assert.deepEqual(
        holidays.filter(({ name }) => name === 'Test Day'),
        [EXPECTED_HOLIDAY],
      );
    });
  }
});

test('a holiday keeps its id when its date and name are corrected', (context) => {
  const text = VALID_FILE.replace('2027-07-05', '2027-07-12').replace('Test Day', 'Renamed Day');

  const { holidays } = getCalendar('Geelong', 2027, loadHolidayTable(createDataDirectory(context, text)));

  assert.equal(holidays.find(({ date }) => date === '2027-07-12')?.id, 'vic-geelong-2027-test-day');
});

describe('an invalid file is rejected with its name, line and cause', () => {
  const cases: [faultName: string, validText: string, invalidText: string, expectedMessage: RegExp][] = [
    [
      'a nonexistent date',
      '2027-07-05',
      '2027-02-30',
      /vic2\.yaml:10: .*must exist in the calendar; received 2027-02-30/,
    ],
    ['a day-first date', '2027-07-05', '05/07/2027', /vic2\.yaml:10: .*date.*05\/07\/2027/],
    ['a date beside a year', '{ date', '{ year: 2027, date', /vic2\.yaml:10: .*exactly one of date and year/],
    ['a missing source', ', source: gazette', '', /vic2\.yaml:10: holidays\.0\.dates\.0\.source: /],
    ['an undefined source', 'source: gazette', 'source: blog', /vic2\.yaml:10: source must be .*received blog/],
    ['a misspelt field', ' }', ', unconfirmd: Maybe }', /vic2\.yaml:10: .*unconfirmd/],
    ['an unknown tier', 'tier: regional', 'tier: local', /vic2\.yaml:7: holidays\.0\.tier: .*"local"/],
    ['an unknown state', 'VIC', 'XYZ', /vic2\.yaml:1: state: .*"XYZ"/],
    ['regions on a state holiday', 'tier: regional', 'tier: state', /vic2\.yaml:5: .*regions is required when/],
    ["another state's region", '[geelong]', '[brisbane]', /vic2\.yaml:10: region must be .*received brisbane/],
    ['a duplicate id', 'test-day', 'local-holiday', /vic2\.yaml:10: id .* is already defined at .*vic-regional\.yaml/],
    ['an unknown replaced holiday', ' }', ', replaces: cup }', /vic2\.yaml:10: replaces must .*vic-2027-cup/],
    [
      'a year without a state list',
      '2027-07-05',
      '2072-07-05',
      /vic2\.yaml:10: VIC has no state-wide rows for year 2072/,
    ],
    ['a repeated field', '    tier:', '    name: Other\n    tier:', /vic2\.yaml:7: Map keys must be unique/],
    ['a tab as indentation', '    tier:', '\ttier:', /vic2\.yaml:7: Tabs are not allowed/],
    ['an empty file', VALID_FILE, '', /vic2\.yaml:1: document: /],
  ];

  for (const [faultName, validText, invalidText, expectedMessage] of cases) {
    test(faultName, (context) => {
      const dataDirectory = createDataDirectory(context, VALID_FILE.replace(validText, invalidText));

      assert.throws(() => loadHolidayTable(dataDirectory), expectedMessage);
    });
  }
});

test('a directory without rows for a state is rejected', (context) => {
  assert.throws(() => loadHolidayTable(createTemporaryDirectory(context)), /no file has rows for state ACT/);
});
