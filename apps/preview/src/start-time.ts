import { calendarDateSchema } from '@workday-alarm/holiday-api';
import * as v from 'valibot';

import { getDatePart, type LocalDateTime } from '@/domain/local-time';

const PARAMETER_NAME = 'now';

const startTimeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.transform((text) => text.replace(' ', 'T')),
  v.isoDateTime(),
  v.check((dateTime) => v.is(calendarDateSchema, getDatePart(dateTime))),
);

/** Returns the `now` query parameter of `url`, or null if it is absent. */
export function parseStartTime(url: string): LocalDateTime | null {
  const text = new URL(url).searchParams.get(PARAMETER_NAME);
  if (text === null) return null;

  const result = v.safeParse(startTimeSchema, text);
  if (!result.success) {
    throw new RangeError(`?now must be a date and time such as 2027-01-25T21:40; received "${text}"`);
  }
  return result.output;
}

export function removeStartTime(url: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.searchParams.delete(PARAMETER_NAME);
  return parsedUrl.href;
}
