import { describeDayAgenda, getDayAgenda } from './day-agenda';
import { buildStatus } from '../../test/build-status';
import { buildCalendar } from '../../test/factories';

function getAgenda(date: string, now: string) {
  const calendar = buildCalendar();
  const statuses = ['06:30', '07:15'].map((time) => buildStatus({ id: time, time }, calendar, now));
  return getDayAgenda(date, statuses, calendar, now);
}

test('the first ring time is the earliest of the date', () => {
  expect(getAgenda('2027-01-13', '2027-01-12T21:00').firstRingTime).toBe('06:30');
});

test('the first ring time omits a time that has passed', () => {
  expect(getAgenda('2027-01-13', '2027-01-13T07:00').firstRingTime).toBe('07:15');
});

test('a silent holiday is spoken with its name', () => {
  const agenda = getAgenda('2027-01-26', '2027-01-12T21:00');

  expect(describeDayAgenda(agenda, 'Tue 26', false)).toBe('Tue 26, no alarm, Australia Day');
});

test('a work day is spoken with its first ring time', () => {
  const agenda = getAgenda('2027-01-13', '2027-01-12T21:00');

  expect(describeDayAgenda(agenda, 'Wed 13', false)).toBe('Wed 13, 6:30 am alarm');
});
