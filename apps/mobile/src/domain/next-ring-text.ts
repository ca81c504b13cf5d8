import { resolveAlarmDay } from './alarm-day';
import { isRingUpcoming, type AlarmStatus } from './alarm-status';
import { DEFAULT_DAY_OFF_NAME } from './day-off';
import { formatDate, formatDayAndMonth, formatRelativeDate, formatTime, getShortWeekdayName } from './format';
import { countDaysBetween, getDatePart, getWeekday, type LocalDate, type LocalDateTime } from './local-time';
import { listSilencedDays, type SilencedDay } from './silenced-days';
import type { WorkCalendar } from './work-calendar';

/** The parts of "Next: Wed 27 Jan — Tue is Australia Day". */
export type NextRingText = { when: string; explanation: string | null };

/** Holidays that people name as one break. */
const HOLIDAY_GROUPS = [
  { pattern: /^(Good Friday|Easter)/, name: 'Easter' },
  { pattern: /^(Christmas|Boxing Day|Proclamation Day)/, name: 'Christmas' },
];

function getBreakName(day: SilencedDay): string | null {
  if (day.cause !== 'holiday') return day.name === DEFAULT_DAY_OFF_NAME ? null : day.name;
  return HOLIDAY_GROUPS.find(({ pattern }) => pattern.test(day.name))?.name ?? day.name;
}

function formatShortDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'today';
  return countDaysBetween(today, date) < 7 ? getShortWeekdayName(getWeekday(date)) : formatDayAndMonth(date);
}

function explainSilencedDay(day: SilencedDay, today: LocalDate): string {
  const date = formatShortDate(day.date, today);
  if (day.cause === 'override') return `${date} skipped`;
  return day.cause === 'holiday' ? `${date} is ${day.name}` : `${date} is a day off`;
}

function explainSilencedDays(days: SilencedDay[], today: LocalDate): string | null {
  const [firstDay] = days;
  if (firstDay === undefined) return null;
  if (days.length === 1) return explainSilencedDay(firstDay, today);
  if (days.every((day) => day.cause === 'override')) return `${days.length} days skipped`;

  const names = [...new Set(days.map(getBreakName))];
  return names.length > 2 || names.includes(null) ? `after ${days.length} days off` : `after ${names.join(' and ')}`;
}

/** Says when the alarm next rings, and why if that is not the usual day or time. Returns null if it never rings. */
export function describeNextRing(
  status: AlarmStatus,
  calendar: WorkCalendar,
  now: LocalDateTime,
  uses24HourFormat: boolean,
): NextRingText | null {
  const { alarm, nextRing } = status;
  if (nextRing === null) return null;

  const today = getDatePart(now);
  const day = resolveAlarmDay(alarm, calendar, nextRing.date);
  const silencedDays = listSilencedDays(alarm, calendar, today, nextRing.date).filter(({ date, normalTime }) =>
    isRingUpcoming(status, date, normalTime, now),
  );
  const explanation =
    day.time === day.normalTime ? explainSilencedDays(silencedDays, today) : (day.name ?? 'one-day change');

  const date = explanation === null ? formatRelativeDate(nextRing.date, today) : formatDate(nextRing.date, today);
  const when = nextRing.time === alarm.time ? date : `${date}, ${formatTime(nextRing.time, uses24HourFormat)}`;
  return { when, explanation };
}
