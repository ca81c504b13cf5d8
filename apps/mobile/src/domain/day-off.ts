import * as v from 'valibot';

import { countDaysBetween, type LocalDate } from './local-time';
import { dateSchema, getFieldErrors, normalizeText, type FieldErrors } from './validation';

export const MAX_DAY_OFF_NAME_LENGTH = 40;
export const MAX_DAY_OFF_DAY_COUNT = 60;
/** The name of a day off that is created without typing. */
export const DEFAULT_DAY_OFF_NAME = 'Day off';

/** Both dates are inclusive. */
export type DayOffDraft = { name: string; startDate: LocalDate; endDate: LocalDate };

export type DayOff = DayOffDraft & { id: string; createdAtMs: number };

export function countDaysOff({ startDate, endDate }: Omit<DayOffDraft, 'name'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function validateDayOffDraft(draft: DayOffDraft, today: LocalDate): FieldErrors<DayOffDraft> {
  const schema = v.object({
    name: v.pipe(
      v.string(),
      v.transform(normalizeText),
      v.nonEmpty('Give it a name'),
      v.maxCodePoints(MAX_DAY_OFF_NAME_LENGTH, `Keep the name to ${MAX_DAY_OFF_NAME_LENGTH} characters`),
    ),
    startDate: dateSchema,
    endDate: v.pipe(
      dateSchema,
      v.minValue(draft.startDate, 'The last day can’t be before the first day'),
      v.minValue(today, 'The last day can’t be in the past'),
      v.check(
        () => !v.is(dateSchema, draft.startDate) || countDaysOff(draft) <= MAX_DAY_OFF_DAY_COUNT,
        `Choose up to ${MAX_DAY_OFF_DAY_COUNT} days. For longer leave, add another.`,
      ),
    ),
  });
  return getFieldErrors(schema, draft);
}
