import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getCalendar } from './fixtures';

function isHoliday(cityName: string, date: string): boolean {
  return getCalendar(cityName, Number(date.slice(0, 4))).holidays.some((holiday) => holiday.date === date);
}

function getAdvisoryKind(cityName: string, date: string): string | undefined {
  return getCalendar(cityName, Number(date.slice(0, 4))).advisories.find((advisory) => advisory.date === date)?.kind;
}

function testHoliday(date: string, cityNames: string[]): void {
  for (const cityName of cityNames) {
    test(`${date} is a holiday in ${cityName}`, () => assert.equal(isHoliday(cityName, date), true));
  }
}

function testWorkDay(date: string, cityNames: string[]): void {
  for (const cityName of cityNames) {
    test(`${date} is not a holiday in ${cityName}`, () => assert.equal(isHoliday(cityName, date), false));
  }
}

function testAdvisory(date: string, kind: string, cityNames: string[]): void {
  for (const cityName of cityNames) {
    test(`${date} is only an advisory of kind ${kind} in ${cityName}`, () => {
      assert.equal(getAdvisoryKind(cityName, date), kind);
      assert.equal(isHoliday(cityName, date), false);
    });
  }
}

describe('the AFL Grand Final holiday follows no calendar rule', () => {
  testHoliday('2026-09-25', ['Melbourne']);
  testWorkDay('2027-09-24', ['Melbourne']);
  testAdvisory('2027-10-01', 'unconfirmed', ['Melbourne']);
  testWorkDay('2028-09-29', ['Melbourne']);
});

describe('Western Australia moves three holidays in 2028', () => {
  testHoliday('2028-03-13', ['Perth']);
  testHoliday('2028-06-12', ['Perth']);
  testHoliday('2028-11-13', ['Perth']);
  testWorkDay('2028-03-06', ['Perth']);
  testWorkDay('2028-06-05', ['Perth']);
  testAdvisory('2028-09-25', 'unconfirmed', ['Perth']);
});

describe('neighbouring Queensland councils have their own show days', () => {
  testHoliday('2027-08-11', ['Brisbane']);
  testWorkDay('2027-08-11', ['Logan', 'Moreton Bay', 'Redland', 'Ipswich', 'Gold Coast', 'Elsewhere in Queensland']);
  testHoliday('2027-08-09', ['Logan', 'Moreton Bay', 'Redland']);
  testWorkDay('2027-08-09', ['Brisbane', 'Ipswich', 'Gold Coast']);
  testHoliday('2027-05-28', ['Sunshine Coast (Caloundra)']);
  testHoliday('2027-06-11', ['Sunshine Coast (Maroochy)']);
  testHoliday('2027-09-10', ['Noosa']);
  testWorkDay('2027-06-11', ['Sunshine Coast (Caloundra)', 'Noosa']);
});

describe('a regional day replaces a state holiday', () => {
  testHoliday('2026-10-21', ['Geelong']);
  testWorkDay('2026-11-03', ['Geelong', 'Bendigo', 'Wodonga', 'Warrnambool']);
  testHoliday('2026-11-03', ['Melbourne', 'Ballarat', 'Torquay']);
  testHoliday('2026-08-03', ['Karratha', 'Port Hedland']);
  testWorkDay('2026-09-28', ['Karratha', 'Port Hedland']);
  testHoliday('2026-09-28', ['Perth']);

  test('a confirmed replacement leaves no advisory for the state holiday', () => {
    assert.equal(getAdvisoryKind('Geelong', '2026-11-03'), undefined);
  });
});

describe('a state holiday that may be replaced is an advisory', () => {
  testAdvisory('2027-11-02', 'unconfirmed', ['Geelong', 'Elsewhere in Victoria']);
  testAdvisory('2027-09-27', 'unconfirmed', ['Karratha', 'Port Hedland']);
});

describe('the Monday after Anzac Day differs by state', () => {
  testHoliday('2027-04-26', ['Sydney', 'Canberra', 'Brisbane', 'Darwin', 'Perth']);
  testWorkDay('2027-04-26', ['Melbourne', 'Adelaide', 'Hobart']);
  testHoliday('2026-04-27', ['Sydney', 'Canberra', 'Perth']);
  testWorkDay('2026-04-27', ['Melbourne', 'Adelaide', 'Hobart', 'Brisbane', 'Darwin']);
});

describe('a part-day holiday is an advisory', () => {
  testAdvisory('2027-12-24', 'partDay', ['Brisbane', 'Adelaide', 'Darwin']);
  testAdvisory('2027-12-31', 'partDay', ['Adelaide', 'Darwin']);
  testAdvisory('2027-03-19', 'partDay', ['Albury']);
});

describe('a holiday for one sector is an advisory', () => {
  testAdvisory('2027-08-02', 'sectorOnly', ['Sydney', 'Canberra']);
  testAdvisory('2027-03-30', 'sectorOnly', ['Hobart']);
  testAdvisory('2027-01-06', 'sectorOnly', ['Devonport']);
  testAdvisory('2027-02-24', 'sectorOnly', ['Launceston']);
});

describe("Tasmania follows its Act where WorkSafe's table differs", () => {
  testHoliday('2027-03-28', ['Hobart']);
  testHoliday('2027-12-25', ['Hobart']);
  testHoliday('2028-01-03', ['Hobart']);
  testWorkDay('2028-01-01', ['Hobart']);
});

describe('a substitute day moves a weekend holiday, and an additional day keeps it', () => {
  testWorkDay('2027-04-25', ['Brisbane', 'Darwin']);
  testHoliday('2027-04-25', ['Sydney', 'Perth']);
  testWorkDay('2026-12-26', ['Hobart']);
  testWorkDay('2027-12-26', ['Hobart']);
  testHoliday('2027-12-25', ['Adelaide', 'Darwin']);
});

describe('the government date prevails over the estimates of calendar websites', () => {
  testHoliday('2026-08-14', ['Borroloola']);
  testWorkDay('2026-08-21', ['Borroloola']);
});

describe('border cities follow their own state', () => {
  testHoliday('2027-03-08', ['Wodonga', 'Canberra']);
  testWorkDay('2027-03-08', ['Albury', 'Queanbeyan', 'Broken Hill']);
  testHoliday('2027-05-03', ['Gold Coast']);
  testWorkDay('2027-05-03', ['Tweed Heads']);
});

describe('an unannounced date is an undated advisory', () => {
  const cases = [
    ['Warrnambool', 2027, 'Warrnambool Cup Day'],
    ['Karratha', 2027, "King's Birthday (local date)"],
    ['Toowoomba', 2028, 'Toowoomba Royal Show'],
    ['Darwin', 2028, 'Darwin Show Day'],
    ['Coonamble', 2028, 'Coonamble Show'],
    ['Melbourne', 2028, 'AFL Grand Final Friday'],
  ] as const;

  for (const [cityName, year, expectedName] of cases) {
    test(`${expectedName} ${year} in ${cityName}`, () => {
      const undatedAdvisories = getCalendar(cityName, year).advisories.filter(({ date }) => date === null);

      assert.deepEqual(
        undatedAdvisories.map(({ name, kind }) => ({ name, kind })),
        [{ name: expectedName, kind: 'unconfirmed' }],
      );
    });
  }
});
