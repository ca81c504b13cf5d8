import type { Holiday } from '@workday-alarm/holiday-api';

import type { DayAgenda } from '@/domain/day-agenda';
import { countDaysOff } from '@/domain/day-off';
import { formatCount, formatDate, formatTime } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';

import type { DateRange, DayOffRing } from './day-off-rings';

export const TIER_NAMES: Record<Holiday['tier'], string> = {
  national: 'National',
  state: 'State',
  regional: 'Regional',
};

export type AlarmEffect = { text: string; isRinging: boolean };

const NO_ALARM: AlarmEffect = { text: 'No alarm', isRinging: false };

export function describeAgendaEffect(agenda: DayAgenda, uses24HourFormat: boolean): AlarmEffect {
  if (agenda.firstRingTime === null) {
    const hasPassedRing = agenda.entries.some(({ day }) => day.time !== null);
    return hasPassedRing ? { text: 'No more alarms', isRinging: false } : NO_ALARM;
  }
  const otherRingCount = agenda.entries.filter(({ isUpcoming }) => isUpcoming).length - 1;
  const suffix = otherRingCount > 0 ? ` +${otherRingCount}` : '';
  return { text: `Rings ${formatTime(agenda.firstRingTime, uses24HourFormat)}${suffix}`, isRinging: true };
}

export function describeDayOffEffect(rings: readonly DayOffRing[], uses24HourFormat: boolean): AlarmEffect {
  const [firstRing] = rings;
  if (firstRing === undefined) return NO_ALARM;
  const suffix = rings.length > 1 ? ` +${rings.length - 1}` : '';
  return { text: `Rings ${formatTime(firstRing.time, uses24HourFormat)}${suffix}`, isRinging: true };
}

/** Returns the name of the day off or holiday that is in force on the agenda's date, or null on a work day. */
export function getTimeOffName({ dayOffName, holidayName }: DayAgenda): string | null {
  return dayOffName ?? holidayName;
}

/** "Until Fri 13 Aug · 2 days", or null for a single day. A range that began before `listedDate` names its start. */
export function describeRange(range: DateRange, listedDate: LocalDate): string | null {
  if (range.startDate === range.endDate) return null;
  const endText = formatDate(range.endDate);
  if (range.startDate < listedDate) return `${formatDate(range.startDate)} to ${endText}`;
  return `Until ${endText} · ${formatCount(countDaysOff(range), 'day')}`;
}
