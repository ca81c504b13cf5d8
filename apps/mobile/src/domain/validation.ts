import { calendarDateSchema } from '@workday-alarm/holiday-api';
import * as v from 'valibot';

/** The message to show beside each invalid field. An empty object means that the input is valid. */
export type FieldErrors<Input> = Partial<Record<keyof Input, string>>;

/** A stored date that does not exist would make every later plan computation throw. */
export const dateSchema = v.custom<string>((input) => v.is(calendarDateSchema, input), 'Choose a date');

/** Trims `text` and replaces each run of white space and control characters with one space. SQLite cuts text at NUL. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Counts code points, as the schemas' `maxCodePoints` does. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first error of each field of `input`. */
export function getFieldErrors<Input>(schema: v.GenericSchema, input: Input): FieldErrors<Input> {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [issue.path?.[0].key, issue.message]));
}

export function hasFieldErrors(errors: FieldErrors<object>): boolean {
  return Object.keys(errors).length > 0;
}

export function assertNoFieldErrors(parameterName: string, errors: FieldErrors<object>): void {
  if (hasFieldErrors(errors)) throw new RangeError(`${parameterName} has invalid fields: ${JSON.stringify(errors)}`);
}
