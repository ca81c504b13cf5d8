import type { AlarmPlan } from '@/domain/alarm-plan';
import { listDates } from '@/domain/local-time';

import { buildSchedule } from './build-schedule';
import { getNextPlanState } from './next-plan-state';
import { FakeClock } from '../../../../test/fakes/fake-clock';
import { buildOncePlan, buildWorkPlan } from '../../../../test/fakes/ios/fake-iphone';

function expandPlans(plans: AlarmPlan[]) {
  const clock = new FakeClock({ now: '2027-01-25T05:00' });
  const emptySnapshot = { planState: null, systemAlarms: [], lastRings: {}, limitDate: null };
  return buildSchedule(getNextPlanState(plans, emptySnapshot, clock), clock);
}

const expandPlan = (plan: AlarmPlan) => expandPlans([plan]).plans[0]!;

test('a plan is expanded for 400 days', () => {
  expect(expandPlan(buildWorkPlan({ cycleTimes: ['06:30'], dateExceptions: {} })).occurrences).toHaveLength(400);
});

test('the rings of the last 60 days are kept apart from the upcoming ones', () => {
  const { pastOccurrences } = expandPlan(buildWorkPlan({ cycleTimes: ['06:30'], dateExceptions: {} }));

  expect(pastOccurrences.map(({ date }) => date)).toEqual(listDates('2026-11-26', 60));
});

test('the first ring beyond the expansion is named for the warning', () => {
  expect(expandPlans([buildWorkPlan()]).firstOmittedDateTime).toBe('2028-02-29T06:30');
});

test('a Once alarm beyond 400 days is expanded', () => {
  expect(expandPlan(buildOncePlan('2029-01-01', '04:00')).occurrences).toEqual([{ date: '2029-01-01', time: '04:00' }]);
});

test('a weekly plan without exceptions becomes one weekly rule', () => {
  expect(expandPlan(buildWorkPlan({ dateExceptions: {} }))).toMatchObject({
    weeklyRules: [{ time: '06:30', weekdays: [1, 2, 3, 4, 5] }],
    occurrences: [],
  });
});

test('a seven-day roster becomes one weekly rule per time', () => {
  const cycleTimes = ['05:00', '05:00', null, null, '13:00', null, null];

  const plan = expandPlan(buildWorkPlan({ cycleStartDate: '2027-01-13', cycleTimes, dateExceptions: {} }));

  expect(plan.weeklyRules).toEqual([
    { time: '05:00', weekdays: [3, 4] },
    { time: '13:00', weekdays: [7] },
  ]);
});

test.each([
  ['yesterday allows', '2027-01-24', 1],
  ['today prevents', '2027-01-25', 0],
])('an exception %s a weekly rule', (_description, date, ruleCount) => {
  const plan = expandPlan(buildWorkPlan({ dateExceptions: { [date]: { time: '09:00', reason: null } } }));

  expect(plan.weeklyRules).toHaveLength(ruleCount);
});

test('a holiday ring has its reason in the title', () => {
  const dateExceptions = { '2027-01-26': { time: '09:00', reason: 'Holiday: Australia Day' } };

  expect(expandPlan(buildWorkPlan({ dateExceptions })).occurrences[1]).toEqual({
    date: '2027-01-26',
    time: '09:00',
    title: 'Work · Holiday: Australia Day',
  });
});

test.each([
  ['an empty label', '', 'Alarm'],
  ['an emoji', 'Gym 💪', 'Gym 💪'],
  ['half of an emoji', 'Gym\uD83D', 'Gym'],
])('%s gives a valid title', (_description, label, expectedTitle) => {
  expect(expandPlan(buildWorkPlan({ label })).title).toBe(expectedTitle);
});

test('the tone id names the sound file', () => {
  expect(expandPlan(buildWorkPlan({ toneId: 11 })).soundName).toBe('tone_11.wav');
});

test('the window grows to cover 14 days of many alarms', () => {
  const plans = Array.from({ length: 10 }, (_, index) => buildWorkPlan({ alarmId: `alarm-${index}` }));

  expect(expandPlans(plans).windowSize).toBe(90);
});
