import { parseDate } from '@internationalized/date';
import * as v from 'valibot';

export const STATE_CODES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'] as const;
export const HOLIDAY_TIERS = ['national', 'state', 'regional'] as const;
export const ADVISORY_KINDS = ['partDay', 'sectorOnly', 'unconfirmed'] as const;

function isCalendarDate(text: string): boolean {
  try {
    return parseDate(text).toString() === text;
  } catch {
    return false;
  }
}

/** A `YYYY-MM-DD` date that exists in the Gregorian calendar. */
export const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isCalendarDate, (issue) => `date must exist in the calendar; received ${issue.input}`),
);

const textSchema = v.pipe(v.string(), v.nonEmpty());

const holidaySchema = v.object({
  id: textSchema,
  date: calendarDateSchema,
  name: textSchema,
  tier: v.picklist(HOLIDAY_TIERS),
  regionId: v.nullable(textSchema),
});

const advisorySchema = v.object({
  ...holidaySchema.entries,
  year: v.pipe(v.number(), v.integer()),
  date: v.nullable(calendarDateSchema),
  kind: v.picklist(ADVISORY_KINDS),
  detail: textSchema,
});

const citySchema = v.object({
  id: textSchema,
  name: textSchema,
  stateCode: v.picklist(STATE_CODES),
  regionIds: v.array(textSchema),
  aliases: v.array(textSchema),
  areaNote: v.nullable(textSchema),
});

/** The body of `GET /holidays?view=full`. */
export const holidayResponseSchema = v.object({
  holidays: v.array(holidaySchema),
  advisories: v.array(advisorySchema),
  cities: v.array(citySchema),
});

export type StateCode = (typeof STATE_CODES)[number];
export type Holiday = v.InferOutput<typeof holidaySchema>;
export type Advisory = v.InferOutput<typeof advisorySchema>;
export type City = v.InferOutput<typeof citySchema>;
export type HolidayResponse = v.InferOutput<typeof holidayResponseSchema>;
