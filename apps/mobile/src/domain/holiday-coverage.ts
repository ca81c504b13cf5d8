import type { Holiday } from '@workday-alarm/holiday-api';

import type { AlarmStatus } from './alarm-status';
import { addDays, getDatePart, getYear, type LocalDateTime } from './local-time';
import { getNextRing } from './next-ring';

const WARNING_DAY_COUNT = 60;

export function listCoveredYears(holidays: readonly Holiday[]): number[] {
  return [...new Set(holidays.map((holiday) => getYear(holiday.date)))].sort();
}

/** Returns the years of the alarm's next ring and of its rings within 60 days. */
function listRingYears({ plan, nextRing }: AlarmStatus, now: LocalDateTime): number[] {
  if (nextRing === null) return [];
  const year = getYear(nextRing.date);
  const laterYearRing = getNextRing(plan, `${year}-12-31T23:59`);
  const isWithinWarning = laterYearRing !== null && laterYearRing.date <= addDays(getDatePart(now), WARNING_DAY_COUNT);
  return isWithinWarning ? [year, getYear(laterYearRing.date)] : [year];
}

/** Returns the earliest year without holiday data in which a holiday-aware alarm is about to ring, or null. */
export function findMissingHolidayYear(
  statuses: readonly AlarmStatus[],
  holidays: readonly Holiday[],
  now: LocalDateTime,
): number | null {
  const coveredYears = listCoveredYears(holidays);
  const missingYears = statuses
    .filter((status) => status.alarm.holidayMode !== 'ring')
    .flatMap((status) => listRingYears(status, now))
    .filter((year) => !coveredYears.includes(year));
  return missingYears.length === 0 ? null : Math.min(...missingYears);
}
