import { getDayOffMode, type Alarm } from '@/domain/alarm';
import { resolveAlarmDay } from '@/domain/alarm-day';
import { isRingUpcoming, type AlarmStatus } from '@/domain/alarm-status';
import { DEFAULT_DAY_OFF_NAME, type DayOffDraft } from '@/domain/day-off';
import { getDatePart, joinDateTime, type LocalDate, type LocalDateTime, type LocalTime } from '@/domain/local-time';
import { buildWorkCalendar, type WorkCalendar } from '@/domain/work-calendar';

export type DateRange = Pick<DayOffDraft, 'startDate' | 'endDate'>;

export type DayOffRing = { alarm: Alarm; date: LocalDate; time: LocalTime };

/** Rules out most alarms without a lookup for each date of the range. */
function canRingInRange(alarm: Alarm, { startDate, endDate }: DateRange): boolean {
  const isInRange = (date: LocalDate | null): boolean => date !== null && date >= startDate && date <= endDate;
  if (Object.keys(alarm.overrides).some(isInRange)) return true;
  return getDayOffMode(alarm) !== 'skip' && (alarm.repeat !== 'once' || isInRange(alarm.onceDate));
}

function findFirstRing(status: AlarmStatus, calendar: WorkCalendar, now: LocalDateTime): DayOffRing | null {
  for (const [date, { dayNumber }] of calendar) {
    const { time } = resolveAlarmDay(status.alarm, calendar, date, dayNumber);
    if (time !== null && isRingUpcoming(status, date, time, now)) return { alarm: status.alarm, date, time };
  }
  return null;
}

/** Returns the first upcoming ring of each alarm that still rings when `range` is a day off, earliest first. */
export function listDayOffRings(range: DateRange, statuses: readonly AlarmStatus[], now: LocalDateTime): DayOffRing[] {
  const candidates = statuses.filter(({ alarm }) => canRingInRange(alarm, range));
  if (candidates.length === 0) return [];

  // A day off takes precedence over a holiday, so holidays cannot change the result.
  const daysOff = [{ ...range, name: DEFAULT_DAY_OFF_NAME }];
  const calendar = buildWorkCalendar({ holidays: [], ignoredHolidayIds: [], daysOff, today: getDatePart(now) });
  return candidates
    .flatMap((status) => findFirstRing(status, calendar, now) ?? [])
    .sort((first, second) => (joinDateTime(first.date, first.time) < joinDateTime(second.date, second.time) ? -1 : 1));
}
