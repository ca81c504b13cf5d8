import { fromAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';

import type { LocalDateTime } from '@/domain/local-time';

/** A nonexistent time moves forward by the daylight-saving gap; a repeated time gives its first instance. */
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
