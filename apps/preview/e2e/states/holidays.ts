import type { HolidayResponse } from '@workday-alarm/holiday-api';

import type { Scenario } from '../../src/device/scenario';
import type { Preview } from '../support/preview';
import type { PreviewState } from '../support/state-catalogue';

const WORK_ALARM = { label: 'Work', time: '05:45' };
const CAMPING_TRIP = { name: 'Camping trip', startDate: '2027-03-09', endDate: '2027-03-12' };
const NEVER_SYNCED = { syncedAt: null, faults: { network: 'offline' } } as const;

async function openHolidays(
  preview: Preview,
  scenario: Partial<Scenario>,
  expectedText: string | RegExp,
): Promise<void> {
  await preview.openRoute('/holidays', { alarms: [WORK_ALARM], ...scenario });
  await preview.page.getByText(expectedText).first().waitFor();
}

function createListState(name: string, scenario: Partial<Scenario>, expectedText: string | RegExp): PreviewState {
  return { name, enter: (preview) => openHolidays(preview, scenario, expectedText) };
}

function createRefreshState(name: string, network: Scenario['faults']['network'], expectedText: string): PreviewState {
  return {
    name,
    async enter(preview) {
      await openHolidays(preview, { faults: { network } }, 'Australia Day');
      await preview.page.getByRole('button', { name: 'Refresh' }).click();
      await preview.page.getByText(expectedText).waitFor();
    },
  };
}

function createMonthState(name: string, scenario: Partial<Scenario>, pageCount: number): PreviewState {
  return {
    name,
    async enter(preview) {
      await openHolidays(preview, scenario, 'Updated');
      await preview.page.getByRole('radio', { name: 'Month' }).click();
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        await preview.page.getByRole('button', { name: 'Next month' }).click();
      }
      await preview.page.getByRole('button', { name: 'Previous month' }).waitFor();
    },
  };
}

/** The table has no date with two holidays, so this adds a second one on Australia Day to the server's response. */
async function addSecondHoliday(preview: Preview): Promise<void> {
  await preview.page.route(/\/holidays\?city=/, async (route) => {
    const body = (await (await route.fetch()).json()) as HolidayResponse;
    body.holidays.push({ id: 'regatta', date: '2027-01-26', name: 'Regatta Day', tier: 'regional', regionId: 'bay' });
    await route.fulfill({ json: body });
  });
}

export const states: PreviewState[] = [
  createListState('holidays-synced', {}, 'Australia Day'),
  createListState('holidays-ignored', { ignoredHolidayDates: ['2027-01-26'] }, 'Rings 5:45 am'),
  createListState(
    'holidays-personal-range',
    {
      now: '2027-02-10T12:00',
      daysOff: [
        { name: 'Annual leave', startDate: '2027-02-10', endDate: '2027-02-19' },
        { name: 'RDO', startDate: '2027-03-01', endDate: '2027-03-01' },
        CAMPING_TRIP,
      ],
    },
    'Annual leave',
  ),
  createListState('holidays-advisory-part-day', { city: 'Adelaide', now: '2027-12-20T12:00' }, 'Christmas Eve'),
  createListState('holidays-advisory-sector-only', { city: 'Sydney', now: '2027-07-20T12:00' }, 'Bank Holiday'),
  createListState('holidays-advisory-unconfirmed', { now: '2027-09-20T12:00' }, 'AFL Grand Final Friday'),
  createListState('holidays-advisory-undated', { city: 'Geelong', now: '2027-12-29T12:00' }, 'No date yet for 2027'),
  {
    name: 'holidays-advisory-accepted',
    async enter(preview) {
      await openHolidays(preview, { city: 'Sydney', now: '2027-07-20T12:00' }, 'Bank Holiday');
      await preview.page.getByRole('button', { name: /^I’m off, Bank Holiday/ }).click();
      await preview.page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'holidays-two-on-one-date',
    async enter(preview) {
      await addSecondHoliday(preview);
      await openHolidays(preview, {}, 'Regatta Day');
      await preview.page.getByRole('switch', { name: 'Ignore Australia Day, Tue 26 Jan' }).click();
      await preview.page.getByText('Still off: Regatta Day').waitFor();
    },
  },
  createListState('holidays-elsewhere', { city: 'Elsewhere in Victoria', now: '2027-10-20T12:00' }, 'Local days may'),
  createListState('holidays-never-synced', NEVER_SYNCED, 'Connect to download'),
  createListState('holidays-never-synced-with-days-off', { ...NEVER_SYNCED, daysOff: [CAMPING_TRIP] }, 'Connect to'),
  createListState(
    'holidays-city-not-supported',
    { syncedAt: null, faults: { network: 'notFound' } },
    'City not supported',
  ),
  createListState('holidays-stale', { syncedAt: '2027-01-11T07:02', faults: { network: 'offline' } }, 'No connection'),
  createListState('holidays-data-missing', { now: '2028-06-20T12:00' }, 'Holiday data missing for 2029'),
  createRefreshState('holidays-refreshing', 'pending', 'Updating…'),
  createRefreshState('holidays-failed', 'serverError', 'Couldn’t refresh'),
  createMonthState('holidays-month', { now: '2027-03-02T21:00', daysOff: [CAMPING_TRIP] }, 0),
  createMonthState('holidays-month-without-holidays', { now: '2027-06-20T12:00' }, 3),
  createMonthState('holidays-month-without-data', { now: '2028-12-20T12:00' }, 1),
];
