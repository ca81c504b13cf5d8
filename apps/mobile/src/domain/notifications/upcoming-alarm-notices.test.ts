import { buildStatus } from '../../../test/build-status';
import { buildCalendar } from '../../../test/factories';
import type { Alarm } from '../alarm';
import { buildUpcomingAlarmNotices } from './upcoming-alarm-notices';

function listNotices(now: string, alarms: Partial<Alarm>[] = [{}], uses24HourFormat = false) {
  const statuses = alarms.map((fields, index) =>
    buildStatus({ id: `alarm-${index}`, ...fields }, buildCalendar(), now),
  );
  return buildUpcomingAlarmNotices(statuses, now, uses24HourFormat);
}

test('a notice shows for the hour before a ring and links to its day', () => {
  expect(listNotices('2027-01-11T21:00')[0]).toEqual({
    id: 'upcoming-2027-01-12T06:30',
    kind: 'upcomingAlarm',
    showAt: '2027-01-12T05:30',
    expiresAt: '2027-01-12T06:30',
    title: 'Alarm at 6:30 am',
    body: 'Already up? Tap to skip it.',
    url: 'workdayalarm://day/2027-01-12',
  });
});

test('a notice stays when recomputed within its hour', () => {
  expect(listNotices('2027-01-12T06:29')[0]?.id).toBe('upcoming-2027-01-12T06:30');
});

test('a ring that has passed has no notice', () => {
  expect(listNotices('2027-01-12T06:30')[0]?.id).toBe('upcoming-2027-01-13T06:30');
});

test('a silent holiday has no notice', () => {
  expect(listNotices('2027-01-25T21:40')[0]?.id).toBe('upcoming-2027-01-27T06:30');
});

test('a holiday time moves the notice', () => {
  const [notice] = listNotices('2027-01-25T21:40', [{ holidayMode: 'altTime', altTime: '09:00' }]);

  expect(notice?.showAt).toBe('2027-01-26T08:00');
});

test('a notice before midnight links to the date of its ring', () => {
  const [notice] = listNotices('2027-01-11T21:00', [{ time: '00:30' }]);

  expect(notice).toMatchObject({ showAt: '2027-01-11T23:30', url: 'workdayalarm://day/2027-01-12' });
});

test('alarms in the same minute share one notice with their labels', () => {
  const [notice] = listNotices('2027-01-11T21:00', [{ label: 'Work' }, {}, { label: 'Tablets' }]);

  expect(notice?.title).toBe('Alarm at 6:30 am — Work, Tablets');
});

test('the title follows the 24-hour setting', () => {
  expect(listNotices('2027-01-11T21:00', [{}], true)[0]?.title).toBe('Alarm at 06:30');
});

test('only the earliest 100 notices are returned', () => {
  const alarms = Array.from({ length: 10 }, (_, hour) => ({ repeat: 'daily' as const, time: `1${hour}:00` }));

  expect(listNotices('2027-01-11T06:00', alarms).at(-1)?.id).toBe('upcoming-2027-01-20T19:00');
});
