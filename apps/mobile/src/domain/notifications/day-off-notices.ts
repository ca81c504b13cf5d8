import { getRingOnDate } from '../alarm-plan';
import type { AlarmStatus } from '../alarm-status';
import { formatDate, formatTime } from '../format';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../local-time';
import { SEARCH_DAY_COUNT } from '../next-ring';
import type { ScheduledNotification } from '../scheduler-state';
import { listSilentRuns, type SilentRun } from '../silenced-days';
import { HISTORY_DAY_COUNT, type WorkCalendar } from '../work-calendar';
import { getDayLink } from './day-link';

const NOTICE_TIME = '19:00';
const MIN_RESUME_SPAN_DAYS = 3;

/** A holiday that is the first of a silent run of at least one alarm. */
type SilentHoliday = { date: LocalDate; name: string; silencedTimes: LocalTime[]; resumeDates: LocalDate[] };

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

function listSilentHolidays(runs: SilentRun[]): SilentHoliday[] {
  const holidaysByDate = new Map<LocalDate, SilentHoliday>();
  for (const { days, resumingRing } of runs) {
    const day = days.find((silencedDay) => silencedDay.cause === 'holiday');
    if (day?.cause !== 'holiday') continue;
    const { date, name, normalTime } = day;
    const holiday = holidaysByDate.get(date) ?? { date, name, silencedTimes: [], resumeDates: [] };
    holiday.silencedTimes.push(normalTime);
    if (resumingRing !== null) holiday.resumeDates.push(resumingRing.date);
    holidaysByDate.set(date, holiday);
  }
  return [...holidaysByDate.values()];
}

/** Says "No alarm" only if none rings, and names only the times at which none rings. */
function describeSilence(silencedTimes: LocalTime[], ringTimes: LocalTime[], uses24HourFormat: boolean): string {
  if (ringTimes.length === 0) return 'No alarm';
  const silentTimes = [...new Set(silencedTimes)].filter((time) => !ringTimes.includes(time)).sort();
  if (silentTimes.length === 0) return 'Fewer alarms';
  return `No ${silentTimes.map((time) => formatTime(time, uses24HourFormat)).join(' or ')} alarm`;
}

function createHolidayNotice(
  { date, name, silencedTimes, resumeDates }: SilentHoliday,
  statuses: readonly AlarmStatus[],
  uses24HourFormat: boolean,
): ScheduledNotification {
  const ringTimes = statuses.flatMap(({ plan }) => getRingOnDate(plan, date)?.time ?? []);
  const title = `${describeSilence(silencedTimes, ringTimes, uses24HourFormat)} tomorrow — ${name}`;
  const [resumeDate] = [...resumeDates].sort();
  const resumeText = resumeDate === undefined ? '' : `Back on ${formatDate(resumeDate)}. `;
  return createEveningNotice('holiday', date, title, `${resumeText}Working tomorrow? Tap to ring anyway.`);
}

/** Returns the first ring after each long run. Overlapping runs of several alarms are one break, with one result. */
function listResumeTimes(runs: SilentRun[]): LocalDateTime[] {
  const longRuns = runs.flatMap(({ days, resumingRing }) => {
    const [firstDay, lastDay] = [days[0], days.at(-1)];
    if (!firstDay || !lastDay || !resumingRing) return [];
    if (countDaysBetween(firstDay.date, lastDay.date) + 1 < MIN_RESUME_SPAN_DAYS) return [];
    return [{ startDate: firstDay.date, resumeTime: joinDateTime(resumingRing.date, resumingRing.time) }];
  });
  longRuns.sort((left, right) => (left.resumeTime < right.resumeTime ? -1 : 1));

  const resumeTimes: LocalDateTime[] = [];
  for (const { startDate, resumeTime } of longRuns) {
    const previousTime = resumeTimes.at(-1);
    if (previousTime === undefined || startDate >= getDatePart(previousTime)) resumeTimes.push(resumeTime);
  }
  return resumeTimes;
}

function createResumeNotice(resumeTime: LocalDateTime, uses24HourFormat: boolean): ScheduledNotification {
  const body = `Back to ${formatTime(getTimePart(resumeTime), uses24HourFormat)}. Still off? Tap to change it.`;
  return createEveningNotice('resume', getDatePart(resumeTime), 'Alarms resume tomorrow', body);
}

/**
 * Returns the 7 pm notifications: one before the first holiday of each silent run, and one before the ring that ends
 * a run that spans three days or more.
 */
export function buildDayOffNotices(
  statuses: readonly AlarmStatus[],
  calendar: WorkCalendar,
  now: LocalDateTime,
  uses24HourFormat: boolean,
): ScheduledNotification[] {
  const startDate = addDays(getDatePart(now), -HISTORY_DAY_COUNT);
  const endDate = addDays(getDatePart(now), SEARCH_DAY_COUNT);
  const runs = statuses.flatMap(({ alarm }) => listSilentRuns(alarm, calendar, startDate, endDate));
  return [
    ...listSilentHolidays(runs).map((holiday) => createHolidayNotice(holiday, statuses, uses24HourFormat)),
    ...listResumeTimes(runs).map((resumeTime) => createResumeNotice(resumeTime, uses24HourFormat)),
  ].filter((notice) => notice.expiresAt > now);
}
