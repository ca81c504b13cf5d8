import fc from 'fast-check';

import { HOLIDAY_MODES, type AlarmDraft, type DateOverride } from '@/domain/alarm';
import { WEEKDAYS } from '@/domain/local-time';

import { buildDraft } from '../factories';
import { shiftDate } from './oracle';

/** An ordinary day, and days just before both daylight-saving changes, a new year and a leap day. */
export const arbitraryToday = fc.constantFrom('2027-01-12', '2027-04-02', '2027-10-01', '2027-12-28', '2028-02-25');

/** Few values, so that times often coincide. Daylight saving skips or repeats 02:00 and 02:30. */
export const arbitraryTime = fc.constantFrom('06:30', '00:00', '02:00', '02:30', '03:00', '18:00', '23:59');

export const arbitraryOverride: fc.Arbitrary<DateOverride> = fc.oneof(
  fc.record({ action: fc.constantFrom('skip', 'ring') }),
  fc.record({ action: fc.constant('ringAt'), time: arbitraryTime }),
);

export function createDateArbitrary(today: string, minOffset: number, maxOffset: number) {
  return fc.integer({ min: minOffset, max: maxOffset }).map((dayOffset) => shiftDate(today, dayOffset));
}

export function createDayOffArbitrary(today: string, minOffset: number, maxOffset: number, maxExtraDayCount: number) {
  return fc
    .tuple(createDateArbitrary(today, minOffset, maxOffset), fc.nat(maxExtraDayCount))
    .map(([startDate, dayCount]) => ({ name: 'Leave', startDate, endDate: shiftDate(startDate, dayCount) }));
}

/** Valid drafts, of which a Once alarm has no date. */
export function createDraftArbitrary(today: string): fc.Arbitrary<AlarmDraft> {
  const rosterDay = fc.record({ isWorkDay: fc.boolean(), time: fc.option(arbitraryTime, { freq: 2 }) });
  const roster = fc.record(
    {
      presetId: fc.constant(null),
      startDate: createDateArbitrary(today, -400, 400),
      days: fc
        .array(rosterDay, { minLength: 2, maxLength: 56, size: 'max' })
        .filter((days) => days.some((day) => day.isWorkDay)),
    },
    { noNullPrototype: true },
  );
  const repeatFields = fc.oneof(
    fc.record({ repeat: fc.constantFrom('weekdays', 'daily', 'once') }),
    fc.record({ repeat: fc.constant('weekly'), days: fc.subarray([...WEEKDAYS], { minLength: 1, maxLength: 1 }) }),
    fc.record({ repeat: fc.constant('custom'), days: fc.shuffledSubarray([...WEEKDAYS], { minLength: 1 }) }),
    fc.record({ repeat: fc.constant('roster'), roster }),
  );
  const timeFields = fc.record({
    time: arbitraryTime,
    altTime: fc.constantFrom('02:15', '09:00'),
    holidayMode: fc.constantFrom(...HOLIDAY_MODES),
    dayOffMode: fc.constantFrom(null, ...HOLIDAY_MODES),
  });
  return fc.tuple(repeatFields, timeFields).map(([repeat, times]) => buildDraft({ ...repeat, ...times }));
}
