import type { Alarm } from '@/domain/alarm';
import type { AlarmStatus, Instant } from '@/domain/alarm-status';
import { formatDuration } from '@/domain/format';
import { joinDateTime, type LocalDateTime } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

/** The end of a snooze, or a scheduled ring. */
export type NextSound = { alarm: Alarm; dateTime: LocalDateTime; epochMs?: number; isSnooze: boolean };

export function getNextSound({ alarm, activeRing, nextRing }: AlarmStatus): NextSound | null {
  if (activeRing?.snoozedUntil) return { alarm, dateTime: activeRing.snoozedUntil, isSnooze: true };
  if (nextRing === null) return null;
  return { alarm, dateTime: joinDateTime(nextRing.date, nextRing.time), epochMs: nextRing.epochMs, isSnooze: false };
}

/** "Rings in 7 h 50 min". */
export function describeCountdown(sound: NextSound, now: Instant, clock: Clock): string {
  // A snooze has only a local time, so both ends are converted alike, also in a repeated daylight-saving hour.
  const startMs = sound.isSnooze ? clock.convertToEpochMs(now.dateTime) : now.epochMs;
  const endMs = sound.epochMs ?? clock.convertToEpochMs(sound.dateTime);
  return `Rings in ${formatDuration(endMs - startMs)}`;
}
