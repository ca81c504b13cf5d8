import type { Advisory, Holiday } from '@workday-alarm/holiday-api';

type HolidayRow = [date: string, name: string, tier: Holiday['tier']];

const COMMON_ROWS: HolidayRow[] = [
  ['2027-01-01', 'New Year’s Day', 'national'],
  ['2027-01-26', 'Australia Day', 'national'],
  ['2027-03-26', 'Good Friday', 'national'],
  ['2027-03-27', 'Easter Saturday', 'state'],
  ['2027-03-28', 'Easter Sunday', 'state'],
  ['2027-03-29', 'Easter Monday', 'national'],
  ['2027-12-25', 'Christmas Day', 'national'],
  ['2027-12-26', 'Boxing Day', 'national'],
  ['2027-12-27', 'Christmas Day holiday', 'national'],
  ['2027-12-28', 'Boxing Day holiday', 'national'],
  ['2028-01-03', 'New Year’s Day holiday', 'national'],
  ['2028-01-26', 'Australia Day', 'national'],
];

function buildHolidays(idPrefix: string, rows: HolidayRow[]): Holiday[] {
  return rows.map(([date, name, tier]) => ({
    id: `${idPrefix}-${date}`,
    date,
    name,
    tier,
    regionId: tier === 'regional' ? idPrefix : null,
  }));
}

const QUEENSLAND_HOLIDAYS = buildHolidays('qld', [
  ...COMMON_ROWS,
  ['2027-05-03', 'Labour Day', 'state'],
  ['2027-10-04', 'King’s Birthday', 'state'],
]);

function buildAdvisory(fields: Pick<Advisory, 'id' | 'date' | 'name' | 'kind' | 'detail'>): Advisory {
  return { year: 2027, tier: 'state', regionId: null, ...fields };
}

const CHRISTMAS_EVE = buildAdvisory({
  id: 'qld-2027-12-24',
  date: '2027-12-24',
  name: 'Christmas Eve, from 6 pm',
  kind: 'partDay',
  detail: 'A public holiday from 6 pm only.',
});

/** A subset of the real table, by city name. */
export const HOLIDAY_FIXTURES: Record<string, { holidays: Holiday[]; advisories: Advisory[] }> = {
  Melbourne: {
    holidays: buildHolidays('vic', [
      ...COMMON_ROWS,
      ['2027-03-08', 'Labour Day', 'state'],
      ['2027-06-14', 'King’s Birthday', 'state'],
      ['2027-11-02', 'Melbourne Cup', 'state'],
    ]),
    advisories: [
      buildAdvisory({
        id: 'vic-2027-afl',
        date: '2027-10-01',
        name: 'AFL Grand Final Friday',
        kind: 'unconfirmed',
        detail: 'This date isn’t confirmed yet.',
      }),
    ],
  },
  Sydney: {
    holidays: buildHolidays('nsw', [
      ...COMMON_ROWS,
      ['2027-06-14', 'King’s Birthday', 'state'],
      ['2027-10-04', 'Labour Day', 'state'],
    ]),
    advisories: [
      buildAdvisory({
        id: 'nsw-2027-08-02',
        date: '2027-08-02',
        name: 'Bank Holiday',
        kind: 'sectorOnly',
        detail: 'For bank staff only.',
      }),
    ],
  },
  Brisbane: {
    holidays: [
      ...QUEENSLAND_HOLIDAYS,
      ...buildHolidays('brisbane', [['2027-08-11', 'Royal Queensland Show', 'regional']]),
    ],
    advisories: [CHRISTMAS_EVE],
  },
  Logan: {
    holidays: [...QUEENSLAND_HOLIDAYS, ...buildHolidays('logan', [['2027-08-09', 'Logan show holiday', 'regional']])],
    advisories: [
      CHRISTMAS_EVE,
      {
        id: 'logan-2028-show',
        year: 2028,
        date: null,
        name: 'Logan show holiday',
        tier: 'regional',
        regionId: 'logan',
        kind: 'unconfirmed',
        detail: 'The date hasn’t been announced.',
      },
    ],
  },
};
