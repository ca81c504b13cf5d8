import { readFileSync } from 'node:fs';

import { calendarDateSchema, HOLIDAY_TIERS, STATE_CODES } from '@workday-alarm/holiday-api';
import * as v from 'valibot';
import { isNode, LineCounter, parseDocument } from 'yaml';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('text must not be empty'));

const keySchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, (issue) => `key must be lower-case kebab-case; received ${issue.received}`),
);

const dateRowSchema = v.pipe(
  v.strictObject({
    date: v.optional(calendarDateSchema),
    year: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1000), v.maxValue(9999))),
    source: keySchema,
    unconfirmed: v.optional(textSchema),
    replaces: v.optional(keySchema),
  }),
  v.check(
    (row) => (row.date === undefined) !== (row.year === undefined),
    'a row must have exactly one of date and year',
  ),
);

const holidayDefinitionSchema = v.pipe(
  v.strictObject({
    key: keySchema,
    name: textSchema,
    tier: v.pipe(v.string(), v.toLowerCase(), v.picklist(HOLIDAY_TIERS)),
    regions: v.optional(v.pipe(v.array(keySchema), v.nonEmpty('regions must not be empty'))),
    limit: v.optional(v.strictObject({ kind: v.picklist(['partDay', 'sectorOnly']), detail: textSchema })),
    dates: v.pipe(v.array(dateRowSchema), v.nonEmpty('dates must not be empty')),
  }),
  v.check(
    (definition) => (definition.tier === 'regional') === (definition.regions !== undefined),
    'regions is required when tier is regional, and not allowed otherwise',
  ),
);

const dataFileSchema = v.strictObject({
  state: v.pipe(v.string(), v.toUpperCase(), v.picklist(STATE_CODES)),
  sources: v.record(keySchema, textSchema),
  holidays: v.array(holidayDefinitionSchema),
});

export type DateRow = v.InferOutput<typeof dateRowSchema>;
export type HolidayDefinition = v.InferOutput<typeof holidayDefinitionSchema>;

export type DataFile = v.InferOutput<typeof dataFileSchema> & {
  /** Returns `<file>:<line>` of the YAML node at `keyPath`, or of its nearest existing ancestor. */
  getLocation(keyPath: unknown[]): string;
};

export class HolidayDataError extends Error {
  constructor(location: string, cause: string) {
    super(`${location}: ${cause}`);
    this.name = 'HolidayDataError';
  }
}

/** Parses one YAML file and validates its shape. Throws a `HolidayDataError` for the first fault. */
export function readDataFile(filePath: string): DataFile {
  const lineCounter = new LineCounter();
  const document = parseDocument(readFileSync(filePath, 'utf8'), { lineCounter, prettyErrors: false });

  function formatLocation(offset: number): string {
    return `${filePath}:${lineCounter.linePos(offset).line}`;
  }

  function getLocation(keyPath: unknown[]): string {
    const node = document.getIn(keyPath, true);
    if (isNode(node) && node.range) return formatLocation(node.range[0]);
    return keyPath.length > 0 ? getLocation(keyPath.slice(0, -1)) : formatLocation(0);
  }

  const [syntaxError] = document.errors;
  if (syntaxError) throw new HolidayDataError(formatLocation(syntaxError.pos[0]), syntaxError.message);

  const result = v.safeParse(dataFileSchema, document.toJS(), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const keyPath = issue.path?.map((item) => item.key) ?? [];
    throw new HolidayDataError(getLocation(keyPath), `${v.getDotPath(issue) ?? 'document'}: ${issue.message}`);
  }
  return { ...result.output, getLocation };
}
