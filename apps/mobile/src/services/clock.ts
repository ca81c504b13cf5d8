import type { LocalDateTime } from '@/domain/local-time';

/** The time in the zone that the OS reports now. Hermes caches the zone, so app code never reads a local `Date`. */
export type Clock = {
  getEpochMs(): number;
  getLocalDateTime(): LocalDateTime;
  /** Adds the gap's length to a time that daylight saving skips, and picks the earlier instant of one it repeats. */
  convertToEpochMs(localDateTime: LocalDateTime): number;
  uses24HourFormat(): boolean;
};
