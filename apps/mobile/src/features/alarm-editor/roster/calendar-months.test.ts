import { createPresetRoster } from '@/domain/roster';

import { listCalendarMonths } from './calendar-months';

test('the calendar ends with the week in which the second cycle starts', () => {
  const roster = createPresetRoster('fourteenOnSevenOff', '2027-01-12');

  expect(listCalendarMonths(roster, '2027-01-10')).toEqual([
    { startDate: '2027-01-12', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-07' },
  ]);
});

test('a roster that started long ago shows the cycle that contains today', () => {
  const roster = createPresetRoster('nineDayFortnight', '2027-01-18');

  expect(listCalendarMonths(roster, '2027-06-10')).toEqual([{ startDate: '2027-06-07', endDate: '2027-06-27' }]);
});
