import type { AlarmDraft, HolidayMode } from './alarm';
import { getShortWeekdayName, getWeekdayName } from './format';
import { MONDAY_TO_FRIDAY, WEEKDAYS, type Weekday } from './local-time';
import { ROSTER_PRESETS } from './roster';

export const HOLIDAY_MODE_NAMES: Record<HolidayMode, string> = {
  ring: 'Ring normally',
  skip: 'Skip',
  altTime: 'Different time',
};

export function getDisplayLabel({ label }: { label: string }): string {
  return label || 'Alarm';
}

function describeDays(days: Weekday[]): string {
  const [firstDay] = days;
  if (firstDay !== undefined && days.length === 1) return `${getWeekdayName(firstDay)}s`;
  if (days.length === WEEKDAYS.length) return 'Every day';
  if (days.join() === MONDAY_TO_FRIDAY.join()) return 'Weekdays';
  if (days.join() === '6,7') return 'Weekends';
  return days.map(getShortWeekdayName).join(', ');
}

/** "Weekdays", "Saturdays", "Mon, Wed, Fri", "4 on 4 off". */
export function describeRepeat({ repeat, days, roster }: AlarmDraft): string {
  switch (repeat) {
    case 'weekdays':
      return 'Weekdays';
    case 'daily':
      return 'Every day';
    case 'weekly':
    case 'custom':
      return describeDays(days);
    case 'roster':
      return roster?.presetId ? ROSTER_PRESETS[roster.presetId].name : `${roster?.days.length}-day roster`;
    case 'once':
      return 'Once';
  }
}
