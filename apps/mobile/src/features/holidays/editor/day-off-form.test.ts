import { moveEndDate, moveStartDate } from './day-off-form';

const WORK_WEEK = { startDate: '2027-02-08', endDate: '2027-02-12' };

describe('moveStartDate', () => {
  test.each(['2027-02-01', '2027-02-15'])('moves a single day as a whole to %s', (date) => {
    const range = moveStartDate({ startDate: '2027-02-08', endDate: '2027-02-08' }, date);

    expect(range).toEqual({ startDate: date, endDate: date });
  });

  test('keeps the end date while the range stays valid', () => {
    expect(moveStartDate(WORK_WEEK, '2027-02-10').endDate).toBe('2027-02-12');
  });

  test('keeps the length when the start passes the end', () => {
    expect(moveStartDate(WORK_WEEK, '2027-03-01').endDate).toBe('2027-03-05');
  });

  test('keeps the length when the range would exceed 60 days', () => {
    expect(moveStartDate(WORK_WEEK, '2026-12-07').endDate).toBe('2026-12-11');
  });

  test('turns an inverted range into a single day', () => {
    expect(moveStartDate({ startDate: '2027-02-08', endDate: '2027-02-01' }, '2027-02-09').endDate).toBe('2027-02-09');
  });
});

describe('moveEndDate', () => {
  test('sets both dates when none is chosen', () => {
    expect(moveEndDate(null, '2027-10-20')).toEqual({ startDate: '2027-10-20', endDate: '2027-10-20' });
  });
});
