import { getRingOnDate } from '../alarm-plan';
import { isRingUpcoming, type AlarmStatus } from '../alarm-status';
import { formatTime } from '../format';
import {
  addMinutes,
  getDatePart,
  getTimePart,
  joinDateTime,
  listDates,
  countDaysBetween,
  type LocalDateTime,
} from '../local-time';
import type { ScheduledNotification } from '../scheduler-state';
import { getDayLink } from './day-link';

const LEAD_MINUTES = 60;
const HORIZON_DAY_COUNT = 21;
const MAX_NOTICE_COUNT = 100;

/** Returns the labels of the alarms that ring at each upcoming time within the horizon. */
function groupLabelsByRingTime(statuses: readonly AlarmStatus[], now: LocalDateTime): Map<LocalDateTime, string[]> {
  const labelsByRingTime = new Map<LocalDateTime, string[]>();
  const today = getDatePart(now);
  const dates = listDates(today, HORIZON_DAY_COUNT);
  for (const status of statuses) {
    const todayOffset = countDaysBetween(status.plan.cycleStartDate, today);
    dates.forEach((date, dayIndex) => {
      const ring = getRingOnDate(status.plan, date, todayOffset + dayIndex);
      if (ring === null || !isRingUpcoming(status, date, ring.time, now)) return;
      const ringTime = joinDateTime(date, ring.time);
      labelsByRingTime.set(ringTime, [...(labelsByRingTime.get(ringTime) ?? []), status.alarm.label]);
    });
  }
  return labelsByRingTime;
}

/** Returns one notification an hour before each upcoming ring time. */
export function buildUpcomingAlarmNotices(
  statuses: readonly AlarmStatus[],
  now: LocalDateTime,
  uses24HourFormat: boolean,
): ScheduledNotification[] {
  const labelsByRingTime = groupLabelsByRingTime(statuses, now);
  return [...labelsByRingTime.keys()]
    .sort()
    .slice(0, MAX_NOTICE_COUNT)
    .map((ringTime) => {
      const labels = labelsByRingTime.get(ringTime)?.filter(Boolean).join(', ');
      const title = `Alarm at ${formatTime(getTimePart(ringTime), uses24HourFormat)}`;
      return {
        id: `upcoming-${ringTime}`,
        kind: 'upcomingAlarm',
        showAt: addMinutes(ringTime, -LEAD_MINUTES),
        expiresAt: ringTime,
        title: labels ? `${title} — ${labels}` : title,
        body: 'Already up? Tap to skip it.',
        url: getDayLink(getDatePart(ringTime)),
      };
    });
}
