import * as v from 'valibot';

import { usesAltTime, type AlarmDraft, type DateOverride } from './alarm';
import type { Ring } from './alarm-plan';
import { joinDateTime, WEEKDAYS, type LocalDate, type LocalDateTime, type LocalTime } from './local-time';
import { MAX_ROSTER_DAY_COUNT, MIN_ROSTER_DAY_COUNT } from './roster';
import { TONES } from './tones';
import { dateSchema, getFieldErrors, normalizeText, type FieldErrors } from './validation';

export const MAX_LABEL_LENGTH = 40;
export const SNOOZE_MINUTES_RANGE = { min: 1, max: 30 };
export const SNOOZE_COUNT_RANGE = { min: 0, max: 10 };

function createRangeSchema({ min, max }: { min: number; max: number }, message: string): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

const timeSchema = v.pipe(v.string('Choose a time'), v.isoTime('Choose a time'));

const weekdaysSchema = v.array(v.picklist(WEEKDAYS, 'Choose a day'));

const commonEntries = {
  time: timeSchema,
  label: v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.maxCodePoints(MAX_LABEL_LENGTH, `Keep the label to ${MAX_LABEL_LENGTH} characters`),
  ),
  toneId: v.picklist(
    TONES.map((tone) => tone.id),
    'Choose a tone',
  ),
  snoozeMinutes: createRangeSchema(
    SNOOZE_MINUTES_RANGE,
    `Choose a snooze between ${SNOOZE_MINUTES_RANGE.min} and ${SNOOZE_MINUTES_RANGE.max} minutes`,
  ),
  maxSnoozeCount: createRangeSchema(
    SNOOZE_COUNT_RANGE,
    `Choose between ${SNOOZE_COUNT_RANGE.min} and ${SNOOZE_COUNT_RANGE.max} snoozes`,
  ),
};

const rosterLengthMessage = `Choose a cycle of ${MIN_ROSTER_DAY_COUNT} to ${MAX_ROSTER_DAY_COUNT} days`;

const rosterSchema = v.object(
  {
    startDate: dateSchema,
    days: v.pipe(
      v.array(v.object({ isWorkDay: v.boolean(), time: v.nullable(timeSchema) })),
      v.minLength(MIN_ROSTER_DAY_COUNT, rosterLengthMessage),
      v.maxLength(MAX_ROSTER_DAY_COUNT, rosterLengthMessage),
      v.someItem((day) => day.isWorkDay, 'Choose at least one work day'),
    ),
  },
  'Choose a roster',
);

type UnfinishedRing = Omit<Ring, 'reason'> | null;

function getRepeatEntries(draft: AlarmDraft, now: LocalDateTime, unfinishedRing: UnfinishedRing): v.ObjectEntries {
  switch (draft.repeat) {
    case 'weekdays':
    case 'daily':
      return {};
    case 'weekly':
      return { days: v.pipe(weekdaysSchema, v.length(1, 'Choose a day')) };
    case 'custom':
      return { days: v.pipe(weekdaysSchema, v.nonEmpty('Choose at least one day')) };
    case 'roster':
      return { roster: rosterSchema };
    case 'once': {
      const isCurrent = (date: string): boolean =>
        joinDateTime(date, draft.time) > now || (unfinishedRing?.date === date && unfinishedRing.time === draft.time);
      return { onceDate: v.nullable(v.pipe(dateSchema, v.check(isCurrent, 'That date and time have passed'))) };
    }
  }
}

/** A Once alarm may keep the date and time of `unfinishedRing`, although they have passed. */
export function validateAlarmDraft(
  draft: AlarmDraft,
  now: LocalDateTime,
  unfinishedRing: UnfinishedRing = null,
): FieldErrors<AlarmDraft> {
  const altTimeSchema = v.pipe(timeSchema, v.notValue(draft.time, 'Choose a time that differs from the alarm time'));
  const schema = v.object({
    ...commonEntries,
    ...getRepeatEntries(draft, now, unfinishedRing),
    altTime: usesAltTime(draft) ? altTimeSchema : v.unknown(),
  });
  return getFieldErrors(schema, draft);
}

export function validateOverride(
  date: LocalDate,
  override: DateOverride | null,
): FieldErrors<{ date: LocalDate; time: LocalTime | null }> {
  const schema = v.object({ date: dateSchema, time: v.nullable(timeSchema) });
  return getFieldErrors(schema, { date, time: override?.action === 'ringAt' ? override.time : null });
}
