import type { Ring } from '@/domain/alarm-plan';
import { addMinutes, joinDateTime, type LocalDateTime } from '@/domain/local-time';
import { getNextRing } from '@/domain/next-ring';

import type { AlarmRecord, DeviceTime, TimedRing } from './stored-state';
import { toEpochMs, toLaterEpochMs, toLocalDateTime } from './zoned-time';

/** Longer than any daylight-saving shift, after which an earlier local time can still be a future instant. */
const LOOKBACK_MINUTES = 180;

/** A repeated local time resolves to its second instance only if the revision was saved between the two. */
export function resolveRing(record: AlarmRecord, { date, time, reason }: Ring, timeZone: string): TimedRing {
  const localDateTime = joinDateTime(date, time);
  const firstEpochMs = toEpochMs(localDateTime, timeZone);
  if (record.revisionSavedEpochMs < firstEpochMs) return { date, time, reason, epochMs: firstEpochMs };
  const secondEpochMs = toLaterEpochMs(localDateTime, timeZone);
  return { date, time, reason, epochMs: record.revisionSavedEpochMs < secondEpochMs ? secondEpochMs : firstEpochMs };
}

export function findUpcomingRing(record: AlarmRecord, now: DeviceTime): TimedRing | null {
  const searchStart = addMinutes(toLocalDateTime(now.epochMs, now.timeZone), -LOOKBACK_MINUTES);
  let ring = findRingAfter(record, searchStart, now.timeZone);
  while (ring && ring.epochMs <= now.epochMs) {
    ring = findRingAfter(record, joinDateTime(ring.date, ring.time), now.timeZone);
  }
  return ring;
}

/** Returns the pending ring and its successors, as far as they are due in the current zone. */
export function listDueRings(record: AlarmRecord, now: DeviceTime): TimedRing[] {
  const dueRings: TimedRing[] = [];
  let ring = record.pendingRing && resolveRing(record, record.pendingRing, now.timeZone);
  while (ring && ring.epochMs <= now.epochMs) {
    dueRings.push(ring);
    ring = findRingAfter(record, joinDateTime(ring.date, ring.time), now.timeZone);
  }
  return dueRings;
}

function findRingAfter(record: AlarmRecord, localDateTime: LocalDateTime, timeZone: string): TimedRing | null {
  const ring = getNextRing(record.plan, localDateTime, record.lastRing?.date);
  return ring && resolveRing(record, ring, timeZone);
}
