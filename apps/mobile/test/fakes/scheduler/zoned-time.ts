import { fromAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';

import type { LocalDateTime } from '@/domain/local-time';

/** Adds the gap's length to a time that daylight saving skips, and picks the earlier instant of one it repeats. */
export function toEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  return parseDateTime(localDateTime).toDate(timeZone, 'compatible').getTime();
}

/** Like `toEpochMs`, but a repeated time gives its second instance. */
export function toLaterEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  return parseDateTime(localDateTime).toDate(timeZone, 'later').getTime();
}

export function toLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  return toCalendarDateTime(fromAbsolute(epochMs, timeZone)).toString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
