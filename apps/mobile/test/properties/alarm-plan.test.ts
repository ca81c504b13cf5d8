import { CITIES } from '@workday-alarm/holiday-api';
import fc from 'fast-check';

import { getRingOnDate } from '@/domain/alarm-plan';
import { buildAlarmPlan } from '@/domain/build-alarm-plan';
import { getNextRing } from '@/domain/next-ring';
import { buildWorkCalendar } from '@/domain/work-calendar';

import { buildAlarm } from '../factories';
import { getRealCalendar } from '../real-holidays';
import {
  arbitraryOverride,
  arbitraryTime,
  arbitraryToday,
  createDateArbitrary,
  createDayOffArbitrary,
  createDraftArbitrary,
} from './arbitraries';
import { findExpectedRing, getExpectedTime, getIsoWeekday, shiftDate, type Schedule } from './oracle';

const PARAMETERS = { seed: 20270126, numRuns: 500 };

const arbitrarySchedule = arbitraryToday.chain((today) => {
  const date = createDateArbitrary(today, -3, 20);
  const holidayId = fc.nat(9).map(String);
  const holiday = fc.record({
    id: holidayId,
    date,
    name: fc.constant('Holiday'),
    tier: fc.constant('state' as const),
    regionId: fc.constant(null),
  });
  return fc.record({
    today: fc.constant(today),
    alarm: fc
      .tuple(createDraftArbitrary(today), date, fc.dictionary(date, arbitraryOverride, { maxKeys: 6 }))
      .map(([draft, onceDate, overrides]) =>
        buildAlarm({ ...draft, onceDate: draft.repeat === 'once' ? onceDate : null, overrides }),
      ),
    holidays: fc.uniqueArray(holiday, { selector: ({ id }) => id }),
    ignoredHolidayIds: fc.array(holidayId, { maxLength: 3 }),
    daysOff: fc.array(fc.oneof(createDayOffArbitrary(today, -3, 20, 4), createDayOffArbitrary(today, -70, 20, 59)), {
      maxLength: 3,
    }),
  });
});

function buildPlan(schedule: Schedule, today: string) {
  return buildAlarmPlan(schedule.alarm, buildWorkCalendar({ ...schedule, today }), today);
}

function listDatesFrom(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayOffset) => shiftDate(startDate, dayOffset));
}

test('a plan has the oracle’s time on each date from yesterday on', () => {
  fc.assert(
    fc.property(arbitrarySchedule, ({ today, ...schedule }) => {
      const dates = listDatesFrom(shiftDate(today, -1), 90);

      const plan = buildPlan(schedule, today);

      expect(dates.map((date) => getRingOnDate(plan, date)?.time ?? null)).toEqual(
        dates.map((date) => getExpectedTime(schedule, date)),
      );
    }),
    PARAMETERS,
  );
});

test('the next ring is the oracle’s, also from a plan that was built days earlier', () => {
  fc.assert(
    fc.property(arbitrarySchedule, fc.nat(20), arbitraryTime, ({ today, ...schedule }, planAgeDays, time) => {
      const now = `${shiftDate(today, planAgeDays)}T${time}`;

      const ring = getNextRing(buildPlan(schedule, today), now);

      expect(ring && `${ring.date}T${ring.time}`).toBe(findExpectedRing(schedule, now));
    }),
    PARAMETERS,
  );
});

test('after a ring today, the next ring is the oracle’s first from tomorrow on', () => {
  fc.assert(
    fc.property(arbitrarySchedule, arbitraryTime, ({ today, ...schedule }, time) => {
      const ring = getNextRing(buildPlan(schedule, today), `${today}T${time}`, today);

      expect(ring && `${ring.date}T${ring.time}`).toBe(findExpectedRing(schedule, `${today}T23:59`));
    }),
    PARAMETERS,
  );
});

describe('from 2026 to 2028', () => {
  const weekdayDates = listDatesFrom('2026-01-01', 1096).filter((date) => getIsoWeekday(date) <= 5);

  test.each(CITIES)('a weekday alarm in $name rings on exactly the weekdays that are not holidays', (city) => {
    const { holidays } = getRealCalendar(city);
    const holidayDates = new Set(holidays.map(({ date }) => date));
    const plan = buildPlan({ alarm: buildAlarm(), holidays, ignoredHolidayIds: [], daysOff: [] }, '2026-01-01');

    const ringDates: string[] = [];
    let ring = getNextRing(plan, '2026-01-01T00:00');
    while (ring !== null && ring.date <= '2028-12-31') {
      ringDates.push(ring.date);
      ring = getNextRing(plan, `${ring.date}T${ring.time}`);
    }

    expect(ringDates).toEqual(weekdayDates.filter((date) => !holidayDates.has(date)));
  });
});
