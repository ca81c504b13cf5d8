import { getRingOnDate, type AlarmPlan, type Ring } from '@/domain/alarm-plan';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  joinDateTime,
  listDates,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/local-time';
import { getNextRing } from '@/domain/next-ring';
import { DEFAULT_TONE_ID } from '@/domain/tones';
import type { Clock } from '@/services/clock';

import type { PlanEntry, PlanState, TestRing } from './plan-state';
import { getPlannedEpochMs } from './ring-instants';
import { removeUnpairedSurrogates } from './unpaired-surrogates';
import { listWeeklyRules } from './weekly-rules';
import type { IosOccurrence, IosPlan, IosSchedule } from '../../../../modules/alarm-clock/src/ios-binding';

export const TEST_ALARM_ID = 'test-alarm';
export const TEST_ALARM_LABEL = 'Test alarm';

const EXPANSION_DAY_COUNT = 400;
/** Swift can re-arm by itself after the clock is set back by up to this many days. */
const PAST_DAY_COUNT = 60;
/** Apple publishes no alarm limit. Developers report 64, and this leaves room for weekly alarms and snoozes. */
const MIN_WINDOW_SIZE = 50;
const MIN_WINDOW_DAY_COUNT = 14;

export const WINDOW_WARNING: IosSchedule['warning'] = {
  // For a morning alarm, these are the evening three days before and the evening before.
  leadMinutes: [58 * 60, 10 * 60],
  title: 'Your alarms are about to stop',
  body: 'Open Workday Alarm to keep them ringing.',
};

function formatTitle(label: string, reason: string | null = null): string {
  return removeUnpairedSurrogates([label.trim() || 'Alarm', reason].filter(Boolean).join(' · '));
}

function getSoundName(toneId: number): string {
  return `tone_${toneId}.wav`;
}

function buildOccurrence(plan: AlarmPlan, { date, time, reason }: Ring): IosOccurrence {
  return reason === null ? { date, time } : { date, time, title: formatTitle(plan.label, reason) };
}

/** Returns the rings of `plan` on `dates`, which are consecutive and start `PAST_DAY_COUNT` days before `today`. */
function listRings(plan: AlarmPlan, today: LocalDate, dates: LocalDate[]): Ring[] {
  const firstOffset = countDaysBetween(plan.cycleStartDate, today) - PAST_DAY_COUNT;
  return dates.map((date, index) => getRingOnDate(plan, date, firstOffset + index)).filter((ring) => ring !== null);
}

function buildPlan({ plan, pendingRing }: PlanEntry, today: LocalDate, dates: LocalDate[], clock: Clock): IosPlan {
  const isUpcoming = (ring: Ring): boolean =>
    ring.date === today ? getPlannedEpochMs(ring, clock) > clock.getEpochMs() : ring.date > today;
  const weeklyRules = listWeeklyRules(plan, today);
  const rings =
    weeklyRules.length > 0 ? [] : listRings(plan, today, dates).filter((ring) => ring.date !== pendingRing?.date);
  const pastOccurrences = rings.filter((ring) => !isUpcoming(ring)).map((ring) => buildOccurrence(plan, ring));
  const occurrences = rings.filter(isUpcoming).map((ring) => buildOccurrence(plan, ring));
  // The pending ring may be overdue, pinned, or beyond `dates`.
  if (pendingRing) {
    occurrences.unshift({ ...buildOccurrence(plan, pendingRing), epochMs: pendingRing.pinnedEpochMs ?? undefined });
  }

  return {
    alarmId: plan.alarmId,
    scheduleRevision: plan.scheduleRevision,
    title: formatTitle(plan.label),
    soundName: getSoundName(plan.toneId),
    snoozeMinutes: plan.snoozeMinutes,
    maxSnoozeCount: plan.maxSnoozeCount,
    weeklyRules,
    occurrences,
    pastOccurrences,
  };
}

function buildTestPlan(testRing: TestRing): IosPlan {
  return {
    alarmId: TEST_ALARM_ID,
    // Each test is a new revision, so that an earlier test on the same date does not suppress it.
    scheduleRevision: testRing.epochMs,
    title: TEST_ALARM_LABEL,
    soundName: getSoundName(DEFAULT_TONE_ID),
    snoozeMinutes: 0,
    maxSnoozeCount: 0,
    weeklyRules: [],
    occurrences: [testRing],
    pastOccurrences: [],
  };
}

function getWindowSize(plans: IosPlan[], today: LocalDate): number {
  const endDate = addDays(today, MIN_WINDOW_DAY_COUNT);
  const occurrenceCount = plans.flatMap((plan) => plan.occurrences.filter(({ date }) => date < endDate)).length;
  return Math.max(MIN_WINDOW_SIZE, occurrenceCount);
}

function getFirstOmittedDateTime(entries: PlanEntry[], today: LocalDate): LocalDateTime | null {
  const expansionEnd = joinDateTime(addDays(today, EXPANSION_DAY_COUNT - 1), '23:59');
  const dateTimes = entries
    .filter(({ plan }) => listWeeklyRules(plan, today).length === 0)
    .map(({ plan, pendingRing }) => getNextRing(plan, expansionEnd, pendingRing?.date))
    .filter((ring) => ring !== null)
    .map((ring) => joinDateTime(ring.date, ring.time));
  return dateTimes.sort()[0] ?? null;
}

export function buildSchedule(planState: PlanState, clock: Clock): IosSchedule {
  const today = getDatePart(clock.getLocalDateTime());
  const dates = listDates(addDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT + EXPANSION_DAY_COUNT);
  const plans = planState.entries.map((entry) => buildPlan(entry, today, dates, clock));
  if (planState.testRing) plans.push(buildTestPlan(planState.testRing));

  return {
    plans,
    windowSize: getWindowSize(plans, today),
    firstOmittedDateTime: getFirstOmittedDateTime(planState.entries, today),
    warning: WINDOW_WARNING,
    planState: JSON.stringify(planState),
  };
}
