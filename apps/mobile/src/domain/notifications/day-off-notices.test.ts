import { buildStatus } from '../../../test/build-status';
import { buildCalendar } from '../../../test/factories';
import type { Alarm } from '../alarm';
import type { DayOffDraft } from '../day-off';
import { getDatePart } from '../local-time';
import { buildDayOffNotices } from './day-off-notices';

type NoticeInput = { now?: string; alarms?: Partial<Alarm>[]; daysOff?: DayOffDraft[]; ignoredHolidayIds?: string[] };

const TABLETS = { repeat: 'daily', holidayMode: 'ring', label: 'Tablets' } as const;

/** Returns the notices that are shown in `month`, such as `2027-01`. */
function listNotices(month: string, { now = '2027-01-10T12:00', alarms = [{}], ...calendarFields }: NoticeInput = {}) {
  const calendar = buildCalendar({ ...calendarFields, today: getDatePart(now) });
  const statuses = alarms.map((fields, index) => buildStatus({ id: `alarm-${index}`, ...fields }, calendar, now));
  return buildDayOffNotices(statuses, calendar, now, false).filter(({ showAt }) => showAt.startsWith(month));
}

function listIds(month: string, input?: NoticeInput) {
  return listNotices(month, input).map(({ id }) => id);
}

function buildLeave(startDate: string, endDate: string) {
  return [{ name: 'Leave', startDate, endDate }];
}

describe('the holiday notice', () => {
  test('shows from 7 pm to midnight before the holiday and links to its day', () => {
    expect(listNotices('2027-01')).toEqual([
      {
        id: 'holiday-2027-01-26',
        kind: 'dayOffNotice',
        showAt: '2027-01-25T19:00',
        expiresAt: '2027-01-26T00:00',
        title: 'No alarm tomorrow — Australia Day',
        body: 'Back on Wed 27 Jan. Working tomorrow? Tap to ring anyway.',
        url: 'workdayalarm://day/2027-01-26',
      },
    ]);
  });

  test('shows once for Easter', () => {
    expect(listIds('2027-03', { now: '2027-03-20T12:00' })).toEqual(['holiday-2027-03-26', 'resume-2027-03-30']);
  });

  test('does not return for Easter Monday when recomputed on Easter Sunday', () => {
    expect(listIds('2027-03', { now: '2027-03-28T12:00' })).not.toContain('holiday-2027-03-29');
  });

  test('shows for Easter Monday when Good Friday rings anyway', () => {
    const alarms = [{ overrides: { '2027-03-26': { action: 'ring' as const } } }];

    expect(listIds('2027-03', { now: '2027-03-20T12:00', alarms })).toEqual(['holiday-2027-03-29']);
  });

  test('stays until midnight', () => {
    expect(listIds('2027-01', { now: '2027-01-25T23:59' })).toEqual(['holiday-2027-01-26']);
  });

  test.each<[string, NoticeInput]>([
    ['the holiday has begun', { now: '2027-01-26T00:00' }],
    ['the holiday is ignored', { ignoredHolidayIds: ['vic-2027-01-26'] }],
    ['the alarm rings on holidays', { alarms: [{ holidayMode: 'ring' }] }],
    ['the alarm has a holiday time', { alarms: [{ holidayMode: 'altTime', altTime: '09:00' }] }],
    ['the alarm is not set for that weekday', { alarms: [{ repeat: 'weekly', days: [3] }] }],
    ['the user has skipped that date', { alarms: [{ overrides: { '2027-01-26': { action: 'skip' } } }] }],
    ['the date is a personal day off', { daysOff: buildLeave('2027-01-26', '2027-01-26') }],
  ])('is absent when %s', (_, input) => {
    expect(listIds('2027-01', input)).toEqual([]);
  });

  test.each<[string, Partial<Alarm>[], string]>([
    ['two alarms are silent', [{ time: '06:00' }, {}], 'No alarm'],
    ['another alarm rings', [{}, { ...TABLETS, time: '08:00' }], 'No 6:30 am alarm'],
    [
      'two are silent and one rings',
      [{ time: '06:00' }, {}, { ...TABLETS, time: '08:00' }],
      'No 6:00 am or 6:30 am alarm',
    ],
    ['another alarm rings at the same time', [{}, TABLETS], 'Fewer alarms'],
  ])('is truthful when %s', (_, alarms, expectedSubject) => {
    const titles = listNotices('2027-01', { alarms }).map(({ title }) => title);

    expect(titles).toEqual([`${expectedSubject} tomorrow — Australia Day`]);
  });

  test('names the first date on which a silenced alarm rings again', () => {
    const alarms: Partial<Alarm>[] = [{ repeat: 'weekly', days: [2], time: '05:00' }, {}];

    expect(listNotices('2027-01', { alarms })[0]?.body).toMatch(/^Back on Wed 27 Jan\./);
  });

  test('promises no return for a Once alarm', () => {
    const alarms: Partial<Alarm>[] = [{ repeat: 'once', onceDate: '2027-01-26' }];

    expect(listNotices('2027-01', { alarms })[0]?.body).toBe('Working tomorrow? Tap to ring anyway.');
  });
});

describe('the resume notice', () => {
  test('shows at 7 pm before the ring that ends three silenced days', () => {
    expect(listNotices('2027-02', { daysOff: buildLeave('2027-02-08', '2027-02-10') })).toEqual([
      {
        id: 'resume-2027-02-11',
        kind: 'dayOffNotice',
        showAt: '2027-02-10T19:00',
        expiresAt: '2027-02-11T00:00',
        title: 'Alarms resume tomorrow',
        body: 'Back to 6:30 am. Still off? Tap to change it.',
        url: 'workdayalarm://day/2027-02-11',
      },
    ]);
  });

  test('is absent after two silenced days', () => {
    expect(listIds('2027-02', { daysOff: buildLeave('2027-02-08', '2027-02-09') })).toEqual([]);
  });

  test('is present when recomputed on the last evening of 60 days of leave', () => {
    const input = { now: '2027-08-29T18:00', daysOff: buildLeave('2027-06-29', '2027-08-27') };

    expect(listIds('2027-08', input)).toEqual(['resume-2027-08-30']);
  });

  test('is present when recomputed on Easter Monday', () => {
    expect(listIds('2027-03', { now: '2027-03-29T18:00' })).toEqual(['resume-2027-03-30']);
  });

  test('shows once when alarms resume on different dates', () => {
    const alarms: Partial<Alarm>[] = [{}, { repeat: 'custom', days: [2, 4], time: '05:00' }];

    expect(listIds('2027-02', { alarms, daysOff: buildLeave('2027-02-08', '2027-02-12') })).toEqual([
      'resume-2027-02-15',
    ]);
  });

  test('shows for each of two separate breaks', () => {
    const daysOff = [...buildLeave('2027-02-01', '2027-02-03'), ...buildLeave('2027-02-05', '2027-02-09')];

    expect(listIds('2027-02', { daysOff })).toEqual(['resume-2027-02-04', 'resume-2027-02-10']);
  });

  test('names the earliest resuming time', () => {
    const alarms: Partial<Alarm>[] = [
      {},
      { time: '07:00', overrides: { '2027-02-11': { action: 'ringAt', time: '05:00' } } },
    ];

    const [notice] = listNotices('2027-02', { alarms, daysOff: buildLeave('2027-02-08', '2027-02-10') });

    expect(notice?.body).toMatch(/^Back to 5:00 am\./);
  });
});
