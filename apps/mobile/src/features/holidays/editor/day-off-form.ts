import type { Advisory } from '@workday-alarm/holiday-api';

import {
  countDaysOff,
  DEFAULT_DAY_OFF_NAME,
  MAX_DAY_OFF_DAY_COUNT,
  validateDayOffDraft,
  type DayOffDraft,
} from '@/domain/day-off';
import { addDays, type LocalDate } from '@/domain/local-time';
import type { FieldErrors } from '@/domain/validation';

import { getAdvisoryDayOffName } from '../advisory-name';
import type { DateRange } from '../day-off-rings';

export type DayOffForm = {
  name: string;
  /** Null until the user chooses the date of an undated advisory. */
  range: DateRange | null;
  /** The date at which a picker opens while `range` is null. */
  suggestedDate: LocalDate;
};

export function createDefaultForm(today: LocalDate): DayOffForm {
  const tomorrow = addDays(today, 1);
  return { name: DEFAULT_DAY_OFF_NAME, range: { startDate: tomorrow, endDate: tomorrow }, suggestedDate: tomorrow };
}

/** Leaves the date empty: a guessed one would silence a work day. */
export function createAdvisoryForm(advisory: Advisory, today: LocalDate): DayOffForm {
  const yearStart = `${advisory.year}-01-01`;
  return { name: getAdvisoryDayOffName(advisory), range: null, suggestedDate: yearStart > today ? yearStart : today };
}

export function convertToForm({ name, startDate, endDate }: DayOffDraft): DayOffForm {
  return { name, range: { startDate, endDate }, suggestedDate: startDate };
}

function isRangeLengthValid(range: DateRange): boolean {
  const dayCount = countDaysOff(range);
  return dayCount >= 1 && dayCount <= MAX_DAY_OFF_DAY_COUNT;
}

/** A single day moves as a whole. A longer range keeps its end date where that is valid, and otherwise its length. */
export function moveStartDate(range: DateRange | null, startDate: LocalDate): DateRange {
  if (range === null || range.startDate === range.endDate) return { startDate, endDate: startDate };

  const resizedRange = { startDate, endDate: range.endDate };
  if (isRangeLengthValid(resizedRange)) return resizedRange;
  const dayCount = isRangeLengthValid(range) ? countDaysOff(range) : 1;
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function moveEndDate(range: DateRange | null, endDate: LocalDate): DateRange {
  return { startDate: range?.startDate ?? endDate, endDate };
}

export function validateDayOffForm({ name, range }: DayOffForm, today: LocalDate): FieldErrors<DayOffDraft> {
  if (range !== null) return validateDayOffDraft({ name, ...range }, today);
  return { ...validateDayOffDraft({ name, startDate: today, endDate: today }, today), startDate: 'Choose the date' };
}
