import type { LocalDateTime } from '@/domain/local-time';

/** The time in the zone that the OS reports now. Hermes caches the zone, so app code never reads a local `Date`. */
export type Clock = {
  getEpochMs(): number;
  getLocalDateTime(): LocalDateTime;
  /** A nonexistent time moves forward by the daylight-saving gap; a repeated time gives its first instance. */
  convertToEpochMs(localDateTime: LocalDateTime): number;
  uses24HourFormat(): boolean;
};
