import type { Alarm } from '@/domain/alarm';
import { formatDate, formatTime } from '@/domain/format';

import type { DateRange, DayOffRing } from '../day-off-rings';

function formatAlarmName({ label }: Alarm): string {
  return label === '' ? 'Your alarm' : `“${label}”`;
}

/** Returns the warning for a day off on which `rings` remain, or null if there are none. */
export function describeRemainingRings(rings: readonly DayOffRing[], uses24HourFormat: boolean): string | null {
  const [firstRing] = rings;
  if (firstRing === undefined) return null;
  const ringText = `${formatTime(firstRing.time, uses24HourFormat)} on ${formatDate(firstRing.date)}`;
  return rings.length === 1
    ? `${formatAlarmName(firstRing.alarm)} will still ring at ${ringText}.`
    : `${rings.length} alarms will still ring, the first at ${ringText}.`;
}

export function describeSilence({ startDate, endDate }: DateRange): string {
  return `No alarm will ring on ${startDate === endDate ? 'this day' : 'these days'}.`;
}
