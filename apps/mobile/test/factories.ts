import { CITIES, type City, type Holiday } from '@workday-alarm/holiday-api';

import type { Alarm, AlarmDraft } from '@/domain/alarm';
import { createAlarmDraft } from '@/domain/alarm-draft';
import type { DayOffDraft } from '@/domain/day-off';
import type { LocalDate } from '@/domain/local-time';
import { buildWorkCalendar, type WorkCalendar } from '@/domain/work-calendar';

import { HOLIDAY_FIXTURES } from './fakes/holiday-fixtures';

/** Weekdays at 06:30, skipping holidays, with three snoozes of 9 minutes. */
export function buildDraft(fields: Partial<AlarmDraft> = {}): AlarmDraft {
  return { ...createAlarmDraft('skip'), ...fields };
}

export function buildAlarm(fields: Partial<Alarm> = {}): Alarm {
  const metadata = { id: 'alarm-1', enabled: true, overrides: {}, scheduleRevision: 1, createdAtMs: 0, updatedAtMs: 0 };
  return { ...buildDraft({ altTime: null }), ...metadata, ...fields };
}

type CalendarFields = {
  today?: LocalDate;
  holidays?: Holiday[];
  ignoredHolidayIds?: string[];
  daysOff?: DayOffDraft[];
};

/** Melbourne's holidays, seen from 10 January 2027. */
export function buildCalendar(fields: CalendarFields = {}): WorkCalendar {
  const holidays = HOLIDAY_FIXTURES.Melbourne?.holidays ?? [];
  return buildWorkCalendar({ today: '2027-01-10', holidays, ignoredHolidayIds: [], daysOff: [], ...fields });
}

export function getCity(cityName: string): City {
  const city = CITIES.find(({ name }) => name === cityName);
  if (!city) throw new RangeError(`cityName must be in CITIES; received ${cityName}`);
  return city;
}
