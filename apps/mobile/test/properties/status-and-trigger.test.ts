import fc from 'fast-check';

import { saveAlarm, setAlarmEnabled, setDateOverride } from '@/store/alarm-commands';
import { deleteDayOff, saveDayOff } from '@/store/calendar-commands';
import { rearmAlarms } from '@/store/rearm';
import { alarmStatusesAtom } from '@/store/schedule';
import { dismissAlarms } from '@/store/scheduler-commands';
import { todayAtom } from '@/store/time';

import { createTestApp, type TestApp } from '../create-test-app';
import { arbitraryOverride, arbitraryToday, createDraftArbitrary } from './arbitraries';
import { shiftDate } from './oracle';

const MINUTE_MS = 60_000;
const ALARM_IDS = ['alarm-1', 'alarm-2'];
const TIME_ZONES = ['Australia/Melbourne', 'Australia/Perth', 'Australia/Brisbane', 'Australia/Lord_Howe'];

const arbitraryDraft = createDraftArbitrary('2027-06-01');
const alarmId = fc.constantFrom(...ALARM_IDS);
const minuteCount = fc.oneof(fc.nat(90), fc.nat(36 * 60));

const arbitraryStep = fc.oneof(
  fc.record({ type: fc.constant('advanceTime'), minuteCount }),
  fc.record({ type: fc.constant('reboot'), minuteCount }),
  fc.record({ type: fc.constant('setTimeZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({ type: fc.constant('save'), alarmId, draft: arbitraryDraft }),
  fc.record({ type: fc.constant('setEnabled'), alarmId, enabled: fc.boolean() }),
  fc.record({ type: fc.constant('override'), alarmId, dayOffset: fc.nat(2), override: fc.option(arbitraryOverride) }),
  fc.record({ type: fc.constant('saveDayOff'), dayOffset: fc.nat(2) }),
  fc.record({ type: fc.constant('deleteDayOff') }),
);

type Step = typeof arbitraryStep extends fc.Arbitrary<infer Value> ? Value : never;

function runStep({ store, clock, alarmScheduler }: TestApp, step: Step) {
  const date = shiftDate(store.get(todayAtom), 'dayOffset' in step ? step.dayOffset : 0);
  switch (step.type) {
    case 'advanceTime':
      return clock.advanceBy(step.minuteCount * MINUTE_MS);
    case 'reboot':
      return alarmScheduler.reboot(step.minuteCount * MINUTE_MS);
    case 'setTimeZone':
      return clock.setTimeZone(step.timeZone);
    case 'save':
      return saveAlarm(store, step.alarmId, step.draft);
    case 'setEnabled':
      return setAlarmEnabled(store, step.alarmId, step.enabled);
    case 'override':
      return setDateOverride(store, step.alarmId, date, step.override);
    case 'saveDayOff':
      return saveDayOff(store, 'day-off-1', { name: 'Leave', startDate: date, endDate: date });
    case 'deleteDayOff':
      return deleteDayOff(store, 'day-off-1');
  }
}

function getEarliestDisplayedEpochMs({ store, clock }: TestApp) {
  const instants = store
    .get(alarmStatusesAtom)
    .flatMap(({ nextRing }) =>
      nextRing ? (nextRing.epochMs ?? clock.convertToEpochMs(`${nextRing.date}T${nextRing.time}`)) : [],
    );
  return instants.length === 0 ? null : Math.min(...instants);
}

test('after any edits, travel and reboots, the earliest displayed ring is the armed trigger', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryToday,
      fc.tuple(arbitraryDraft, arbitraryDraft),
      fc.array(arbitraryStep, { minLength: 8, maxLength: 12 }),
      async (today, alarms, steps) => {
        const app = await createTestApp({ now: `${shiftDate(today, 1)}T22:00`, alarms });

        for (const step of steps) {
          await runStep(app, step);
          await rearmAlarms(app.store);
          // A sounding or snoozed ring would hold the trigger.
          await dismissAlarms(app.store, ALARM_IDS);

          expect(getEarliestDisplayedEpochMs(app)).toBe((await app.alarmScheduler.getSchedulerState()).triggerEpochMs);
        }
        app.sqlite.close();
      },
    ),
    { seed: 20270126, numRuns: 40 },
  ));
