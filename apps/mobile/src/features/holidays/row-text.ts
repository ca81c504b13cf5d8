import type { Holiday } from '@workday-alarm/holiday-api';

import type { DayAgenda } from '@/domain/day-agenda';
import { countDaysOff } from '@/domain/day-off';
import { formatCount, formatDate, formatTime } from '@/domain/format';
import type { LocalDate, LocalTime } from '@/domain/local-time';

import type { DateRange, DayOffRing } from './day-off-rings';

export const TIER_NAMES: Record<Holiday['tier'], string> = {
  national: 'National',
  state: 'State',
  regional: 'Regional',
};

export type AlarmEffect = { text: string; isRinging: boolean };

const NO_ALARM: AlarmEffect = { text: 'No alarm', isRinging: false };

/** "Rings 6:30 am", or "Rings 6:30 am +2" where `ringCount` is 3. */
function describeRings(firstTime: LocalTime, ringCount: number, uses24HourFormat: boolean): AlarmEffect {
  const suffix = ringCount > 1 ? ` +${ringCount - 1}` : '';
  return { text: `Rings ${formatTime(firstTime, uses24HourFormat)}${suffix}`, isRinging: true };
}

export function describeAgendaEffect(agenda: DayAgenda, uses24HourFormat: boolean): AlarmEffect {
  if (agenda.firstRingTime === null) {
    const hasPassedRing = agenda.entries.some(({ day }) => day.time !== null);
    return hasPassedRing ? { text: 'No more alarms', isRinging: false } : NO_ALARM;
  }
  const ringCount = agenda.entries.filter(({ isUpcoming }) => isUpcoming).length;
  return describeRings(agenda.firstRingTime, ringCount, uses24HourFormat);
}

export function describeDayOffEffect(rings: readonly DayOffRing[], uses24HourFormat: boolean): AlarmEffect {
  const [firstRing] = rings;
  return firstRing === undefined ? NO_ALARM : describeRings(firstRing.time, rings.length, uses24HourFormat);
}

/** "Until Fri 13 Aug · 2 days", or null for a single day. A range that began before `listedDate` names its start. */
export function describeRange(range: DateRange, listedDate: LocalDate): string | null {
  if (range.startDate === range.endDate) return null;
  const endText = formatDate(range.endDate);
  if (range.startDate < listedDate) return `${formatDate(range.startDate)} to ${endText}`;
  return `Until ${endText} · ${formatCount(countDaysOff(range), 'day')}`;
}
