import { getRingOnDate, type AlarmPlan, type Ring } from './alarm-plan';
import {
  fromDayNumber,
  getDatePart,
  joinDateTime,
  toDayNumber,
  type LocalDate,
  type LocalDateTime,
} from './local-time';

export const SEARCH_DAY_COUNT = 400;

/**
 * Returns the first ring strictly after `now` and on a date after `lastRingDate`. The search covers 400 days, of
 * which the first is today, and then every later exception.
 */
export function getNextRing(plan: AlarmPlan, now: LocalDateTime, lastRingDate?: LocalDate): Ring | null {
  const isUpcoming = (ring: Ring | null): ring is Ring =>
    ring !== null &&
    joinDateTime(ring.date, ring.time) > now &&
    (lastRingDate === undefined || ring.date > lastRingDate);

  // A plan with a silent cycle, such as Once, rings only on its exceptions.
  if (plan.cycleTimes.some((time) => time !== null)) {
    const todayNumber = toDayNumber(getDatePart(now));
    const cycleStartNumber = toDayNumber(plan.cycleStartDate);
    for (let dayNumber = todayNumber; dayNumber < todayNumber + SEARCH_DAY_COUNT; dayNumber++) {
      const ring = getRingOnDate(plan, fromDayNumber(dayNumber), dayNumber - cycleStartNumber);
      if (isUpcoming(ring)) return ring;
    }
  }

  for (const date of Object.keys(plan.dateExceptions).sort()) {
    const ring = getRingOnDate(plan, date);
    if (isUpcoming(ring)) return ring;
  }
  return null;
}
