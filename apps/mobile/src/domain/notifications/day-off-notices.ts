import { getRingOnDate } from '../alarm-plan';
import type { AlarmStatus } from '../alarm-status';
import { formatDate, formatTime } from '../format';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../local-time';
import { SEARCH_DAY_COUNT } from '../next-ring';
import type { ScheduledNotification } from '../scheduler-state';
import { listSilentRuns, type ResumingRing, type SilencedDay, type SilentRun } from '../silenced-days';
import { HISTORY_DAY_COUNT, type WorkCalendar } from '../work-calendar';
import { getDayLink } from './day-link';

const NOTICE_TIME = '19:00';
const MIN_RESUME_SPAN_DAYS = 3;

function getSpanDayCount({ days }: SilentRun): number {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? countDaysBetween(firstDay.date, lastDay.date) + 1 : 0;
}

/** The text says "tomorrow", so the notification expires at midnight. */
function createEveningNotice(idPrefix: string, date: LocalDate, title: string, body: string): ScheduledNotification {
  return {
    id: `${idPrefix}-${date}`,
    kind: 'dayOffNotice',
    showAt: joinDateTime(addDays(date, -1), NOTICE_TIME),
    expiresAt: joinDateTime(date, '00:00'),
    title,
    body,
    url: getDayLink(date),
  };
}

function createHolidayNotice(
  day: SilencedDay,
  resumingRing: ResumingRing | null,
  statuses: readonly AlarmStatus[],
  uses24HourFormat: boolean,
): ScheduledNotification {
  const hasOtherRing = statuses.some(({ plan }) => getRingOnDate(plan, day.date) !== null);
  const subject = hasOtherRing ? `${formatTime(day.normalTime, uses24HourFormat)} alarm` : 'alarm';
  const resumeText = resumingRing === null ? '' : `Back on ${formatDate(resumingRing.date)}. `;
  const body = `${resumeText}Working tomorrow? Tap to ring anyway.`;
  return createEveningNotice('holiday', day.date, `No ${subject} tomorrow — ${day.name}`, body);
}

function createResumeNotice(ring: ResumingRing, uses24HourFormat: boolean): ScheduledNotification {
  const body = `Back to ${formatTime(ring.time, uses24HourFormat)}. Still off? Tap to change it.`;
  return createEveningNotice('resume', ring.date, 'Alarms resume tomorrow', body);
}

/**
 * Returns the 7 pm notifications: one before the first holiday of each silent run, and one before the ring that ends
 * a run of three days or more. Where alarms share a date, the first of `statuses` supplies the text.
 */
export function buildDayOffNotices(
  statuses: readonly AlarmStatus[],
  calendar: WorkCalendar,
  now: LocalDateTime,
  uses24HourFormat: boolean,
): ScheduledNotification[] {
  const startDate = addDays(getDatePart(now), -HISTORY_DAY_COUNT);
  const endDate = addDays(getDatePart(now), SEARCH_DAY_COUNT);
  const holidayNotices = new Map<LocalDate, ScheduledNotification>();
  const resumeNotices = new Map<LocalDate, ScheduledNotification>();

  for (const run of statuses.flatMap(({ alarm }) => listSilentRuns(alarm, calendar, startDate, endDate))) {
    const { resumingRing } = run;
    const holiday = run.days.find((day) => day.cause === 'holiday');
    if (holiday && !holidayNotices.has(holiday.date)) {
      holidayNotices.set(holiday.date, createHolidayNotice(holiday, resumingRing, statuses, uses24HourFormat));
    }
    if (resumingRing && !resumeNotices.has(resumingRing.date) && getSpanDayCount(run) >= MIN_RESUME_SPAN_DAYS) {
      resumeNotices.set(resumingRing.date, createResumeNotice(resumingRing, uses24HourFormat));
    }
  }
  return [...holidayNotices.values(), ...resumeNotices.values()].filter((notice) => notice.expiresAt > now);
}
