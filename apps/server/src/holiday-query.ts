import * as v from 'valibot';

const MAX_YEAR_COUNT = 5;

function createYearSchema(parameter: 'from' | 'to'): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^\d{4}$/, (issue) => `${parameter} must be a four-digit year; received ${issue.received}`),
    v.transform(Number),
  );
}

/** The query string of `GET /holidays`. The path of each issue is the parameter at fault. */
export const holidayQuerySchema = v.pipe(
  v.object(
    {
      city: v.pipe(v.string(), v.trim(), v.nonEmpty('city must not be empty')),
      from: createYearSchema('from'),
      to: createYearSchema('to'),
      view: v.optional(
        v.pipe(
          v.string(),
          v.trim(),
          v.toLowerCase(),
          v.literal('full', (issue) => `view must be "full" or absent; received ${issue.received}`),
        ),
      ),
    },
    (issue) => `${v.getDotPath(issue)} is required`,
  ),
  v.forward(
    v.check(
      ({ from, to }) => to >= from,
      ({ input }) => `to must not be before from; received from=${input.from}, to=${input.to}`,
    ),
    ['to'],
  ),
  v.forward(
    v.check(
      ({ from, to }) => to - from + 1 <= MAX_YEAR_COUNT,
      ({ input }) =>
        `from and to must span at most ${MAX_YEAR_COUNT} years; received from=${input.from}, to=${input.to}`,
    ),
    ['to'],
  ),
);

export type HolidayQuery = v.InferOutput<typeof holidayQuerySchema>;
