import type { Advisory, Holiday } from '@workday-alarm/holiday-api';

import type { CalendarSources } from './calendar-entries';
import { buildMonthItems, buildUpcomingItems, type ListItem } from './list-items';

const TODAY = '2027-01-25';

function buildHoliday(id: string, date: string): Holiday {
  return { id, date, name: id, tier: 'state', regionId: null };
}

function buildAdvisory(id: string, date: string | null, year = 2027): Advisory {
  return { id, date, year, name: id, tier: 'regional', regionId: null, kind: 'unconfirmed', detail: 'Not confirmed.' };
}

function buildDayOff(id: string, startDate: string, endDate = startDate) {
  return { id, name: id, startDate, endDate, createdAtMs: 0 };
}

function buildSources(sources: Partial<CalendarSources>): CalendarSources {
  return { holidays: [], advisories: [], daysOff: [], ...sources };
}

function describeItem(item: ListItem) {
  return item.type === 'heading' ? item.title : item.key;
}

function listUpcoming(sources: Partial<CalendarSources>) {
  return buildUpcomingItems(buildSources(sources), TODAY).map(describeItem);
}

describe('buildUpcomingItems', () => {
  test('merges holidays, advisories and days off by date under month headings', () => {
    const items = listUpcoming({
      holidays: [buildHoliday('labour', '2027-03-08'), buildHoliday('australia', '2027-01-26')],
      advisories: [buildAdvisory('cup', '2027-03-19')],
      daysOff: [buildDayOff('rdo', '2027-03-01')],
    });

    expect(items).toEqual([
      'January 2027',
      'holiday:australia',
      'March 2027',
      'dayOff:rdo',
      'holiday:labour',
      'advisory:cup',
    ]);
  });

  test.each([
    ['2027-01-24', false],
    ['2027-01-25', true],
    ['2028-01-24', true],
    ['2028-01-25', false],
  ])('a holiday on %s is listed: %s', (date, expected) => {
    expect(listUpcoming({ holidays: [buildHoliday('day', date)] }).includes('holiday:day')).toBe(expected);
  });

  test('lists a running range under the current month', () => {
    const items = listUpcoming({ daysOff: [buildDayOff('leave', '2026-12-20', '2027-01-29')] });

    expect(items).toEqual(['January 2027', 'dayOff:leave']);
  });

  test('lists a day off beyond 12 months', () => {
    expect(listUpcoming({ daysOff: [buildDayOff('trip', '2029-06-04')] })).toEqual(['June 2029', 'dayOff:trip']);
  });

  test('omits a day off that has ended', () => {
    expect(listUpcoming({ daysOff: [buildDayOff('leave', '2027-01-18', '2027-01-24')] })).toEqual([]);
  });

  test('lists an undated advisory after the last month of its year', () => {
    const items = listUpcoming({
      holidays: [buildHoliday('newYearsEve', '2027-12-31'), buildHoliday('newYear', '2028-01-01')],
      advisories: [buildAdvisory('show', null)],
    });

    expect(items.slice(1, 5)).toEqual([
      'holiday:newYearsEve',
      'No date yet for 2027',
      'undatedAdvisory:show',
      'January 2028',
    ]);
  });

  test.each([2026, 2029])('omits an undated advisory of %i', (year) => {
    expect(listUpcoming({ advisories: [buildAdvisory('show', null, year)] })).toEqual([]);
  });

  test.each(['2027-03-19', null])('replaces an advisory dated %s with the day off made from it', (date) => {
    const items = listUpcoming({
      advisories: [buildAdvisory('cup', date)],
      daysOff: [buildDayOff('cup', '2027-03-19')],
    });

    expect(items).toEqual(['March 2027', 'dayOff:cup']);
  });

  test('keeps next year’s undated advisory when this year’s has a day off', () => {
    const sources = { advisories: [buildAdvisory('cup', null, 2028)], daysOff: [buildDayOff('cup', '2027-03-19')] };

    expect(listUpcoming(sources)).toContain('undatedAdvisory:cup');
  });
});

describe('buildMonthItems', () => {
  test('lists each range that overlaps the month', () => {
    const daysOff = [
      buildDayOff('before', '2027-01-27', '2027-01-31'),
      buildDayOff('into', '2027-01-28', '2027-02-01'),
      buildDayOff('outOf', '2027-02-28', '2027-03-03'),
      buildDayOff('after', '2027-03-01'),
    ];

    const items = buildMonthItems(buildSources({ daysOff }), '2027-02-01', TODAY);

    expect(items.map(describeItem)).toEqual(['Holidays and days off', 'dayOff:into', 'dayOff:outOf']);
  });
});
