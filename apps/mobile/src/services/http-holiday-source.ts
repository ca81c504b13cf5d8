import { holidayResponseSchema, type HolidayResponse } from '@workday-alarm/holiday-api';
import * as v from 'valibot';

import { getYear } from '@/domain/local-time';

import { HolidaySourceError, type HolidaySource } from './holiday-source';

const TIMEOUT_MS = 15_000;
const MAX_RESPONSE_BYTES = 1_000_000;

/** Reads the body as a stream, so that an oversized one is refused before it is buffered. */
async function readLimitedText(response: Response): Promise<string> {
  const reader = response.body?.getReader();
  if (!reader) return '';

  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new HolidaySourceError('server', `Holiday response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

async function downloadText(url: string, fetchFunction: typeof fetch): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetchFunction(url, { signal: controller.signal, credentials: 'omit' });
    if (!response.ok) {
      const failure = response.status === 404 ? 'cityNotSupported' : 'server';
      throw new HolidaySourceError(failure, `Holiday request returned status ${response.status}`);
    }
    return await readLimitedText(response);
  } catch (error) {
    const isTimeout = controller.signal.aborted;
    controller.abort();
    if (error instanceof HolidaySourceError) throw error;
    const message = isTimeout
      ? `Holiday request timed out after ${TIMEOUT_MS} ms`
      : 'Holiday request failed to connect';
    throw new HolidaySourceError('offline', message, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function hasUniqueIds(rows: { id: string }[]): boolean {
  return new Set(rows.map((row) => row.id)).size === rows.length;
}

function parseResponse(text: string, fromYear: number, toYear: number): HolidayResponse {
  const schema = v.pipe(
    v.string(),
    v.parseJson(),
    holidayResponseSchema,
    // Every city has holidays, so an empty list is a fault and must not erase the stored ones.
    v.check(
      ({ holidays, cities }) => holidays.length > 0 && cities.length > 0,
      'holidays and cities must not be empty',
    ),
    v.check(
      ({ holidays }) => holidays.every(({ date }) => getYear(date) >= fromYear && getYear(date) <= toYear),
      `each holiday date must be in the years ${fromYear} to ${toYear}`,
    ),
    v.check(
      ({ holidays, advisories, cities }) => [holidays, advisories, cities].every(hasUniqueIds),
      'ids must be unique within each list',
    ),
  );
  const result = v.safeParse(schema, text, { abortEarly: true });
  if (!result.success)
    throw new HolidaySourceError('server', `Invalid holiday response: ${v.summarize(result.issues)}`);
  return result.output;
}

/** `fetchFunction` must stream response bodies, as Expo's and the browser's `fetch` do. */
export function createHttpHolidaySource(baseUrl: string, fetchFunction: typeof fetch = fetch): HolidaySource {
  return {
    async fetchHolidays(cityName, fromYear, toYear) {
      const query = new URLSearchParams({ city: cityName, from: String(fromYear), to: String(toYear), view: 'full' });
      const text = await downloadText(`${baseUrl.trim().replace(/\/+$/, '')}/holidays?${query}`, fetchFunction);
      return parseResponse(text, fromYear, toYear);
    },
  };
}
