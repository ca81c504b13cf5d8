import fc from 'fast-check';

import { getRingOnDate, type AlarmPlan } from '@/domain/alarm-plan';
import { addDays, addMinutes, listDates } from '@/domain/local-time';

import { buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const DAY_COUNT = 21;
const ZONES = ['Australia/Sydney', 'Australia/Adelaide', 'Australia/Perth', 'Australia/Lord_Howe'];
// Each period contains a daylight-saving change.
const START_DATES = ['2027-03-28', '2027-09-26'];

const timeArbitrary = fc.option(fc.constantFrom('00:10', '06:30', '06:35', '13:00', '23:55'), { freq: 3 });
const planArbitrary = fc.record({
  cycleTimes: fc
    .constantFrom(1, 7, 14)
    .chain((length) => fc.array(timeArbitrary, { minLength: length, maxLength: length })),
  exceptions: fc.array(fc.tuple(fc.nat(DAY_COUNT), timeArbitrary), { maxLength: 3 }),
});

function listExpectedAlerts(plans: AlarmPlan[], startDate: string) {
  return listDates(startDate, DAY_COUNT).flatMap((date) =>
    plans.flatMap((plan) => {
      const ring = getRingOnDate(plan, date);
      return ring ? [`${date}T${ring.time} ${plan.label}`] : [];
    }),
  );
}

test('every planned ring sounds exactly once, whenever the app opens and whatever the alarm limit', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...ZONES),
    fc.constantFrom(...START_DATES),
    fc.array(planArbitrary, { minLength: 1, maxLength: 2 }),
    fc.constantFrom(14, 64),
    fc.array(fc.nat(DAY_COUNT * 24 * 60 - 1), { maxLength: 8 }),
    async (zone, startDate, planSpecs, alarmLimit, openMinutes) => {
      const plans = planSpecs.map(({ cycleTimes, exceptions }, index) =>
        buildWorkPlan({
          alarmId: `alarm-${index}`,
          label: `Alarm ${index}`,
          cycleTimes,
          dateExceptions: Object.fromEntries(
            exceptions.map(([dayOffset, time]) => [addDays(startDate, dayOffset), { time, reason: null }]),
          ),
        }),
      );
      const phone = new FakeIphone(`${startDate}T00:00`, zone);
      phone.alarmKit.alarmLimit = alarmLimit;

      for (const minute of [0, ...openMinutes].sort((a, b) => a - b)) {
        phone.runUntil(addMinutes(`${startDate}T00:00`, minute));
        await phone.openApp(plans);
      }
      phone.runUntil(`${addDays(startDate, DAY_COUNT)}T00:00`);

      expect([...phone.alarmKit.alertLog].sort()).toEqual(listExpectedAlerts(plans, startDate).sort());
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 15 });
});
