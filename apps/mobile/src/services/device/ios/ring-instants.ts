import { getRingOnDate, type AlarmPlan, type Ring } from '@/domain/alarm-plan';
import { addMinutes, getDatePart, joinDateTime, type LocalDate } from '@/domain/local-time';
import { getNextRing } from '@/domain/next-ring';
import type { Clock } from '@/services/clock';

import type { PendingRing } from './plan-state';

export const MS_PER_MINUTE = 60_000;
/** The lead time of a ring that is due now. AlarmKit needs an instant that is still in the future when it is armed. */
export const MIN_LEAD_MS = 5000;

/** Lord Howe Island shifts by 30 minutes, and every other Australian zone by 60. */
const DAYLIGHT_SAVING_SHIFTS_MINUTES = [30, 60];

/** Returns the instant of the local time of `ring`, in the current zone. */
export function getPlannedEpochMs(ring: Ring, clock: Clock): number {
  return clock.convertToEpochMs(joinDateTime(ring.date, ring.time));
}

export function getPendingEpochMs(ring: PendingRing, clock: Clock): number {
  return ring.pinnedEpochMs ?? getPlannedEpochMs(ring, clock);
}

/** Returns the second instance of a local time that the end of daylight saving repeats, and null for any other. */
export function getSecondInstanceEpochMs(ring: Ring, clock: Clock): number | null {
  const firstEpochMs = getPlannedEpochMs(ring, clock);
  for (const shiftMinutes of DAYLIGHT_SAVING_SHIFTS_MINUTES) {
    const shiftMs = shiftMinutes * MS_PER_MINUTE;
    const shiftedDateTime = addMinutes(joinDateTime(ring.date, ring.time), shiftMinutes);
    // Only from a repeated time does the wall clock need twice the shift to advance by the shift.
    if (clock.convertToEpochMs(shiftedDateTime) - firstEpochMs === 2 * shiftMs) return firstEpochMs + shiftMs;
  }
  return null;
}

/** Returns the first ring after `rungDate` whose instant is in the future. */
export function findUpcomingRing(plan: AlarmPlan, rungDate: LocalDate | null, clock: Clock): Ring | null {
  const today = getDatePart(clock.getLocalDateTime());
  // Today's ring is compared by instant, because local times are out of order around a daylight-saving change.
  const todayRing = getRingOnDate(plan, today);
  const hasRungToday = rungDate !== null && rungDate >= today;
  if (todayRing && !hasRungToday && getPlannedEpochMs(todayRing, clock) > clock.getEpochMs()) return todayRing;
  return getNextRing(plan, joinDateTime(today, '23:59'), rungDate ?? undefined);
}
