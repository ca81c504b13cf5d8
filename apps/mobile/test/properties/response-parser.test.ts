import fc from 'fast-check';

import { HolidaySourceError } from '@/services/holiday-source';
import { createHttpHolidaySource } from '@/services/http-holiday-source';

import { getCity } from '../factories';
import { HOLIDAY_FIXTURES } from '../fakes/holiday-fixtures';

const PARAMETERS = { seed: 20270126, numRuns: 300 };
const { holidays, advisories } = HOLIDAY_FIXTURES.Melbourne;
const RESPONSE = { holidays: holidays.slice(0, 2), advisories, cities: [getCity('Melbourne')] };
const BYTES = new TextEncoder().encode(JSON.stringify(RESPONSE));

function parseBody(body: string | Uint8Array) {
  const source = createHttpHolidaySource('http://127.0.0.1', async () => new Response(body));
  return source.fetchHolidays('Melbourne', 2027, 2028);
}

function isRequestedDate(date: string) {
  const instant = new Date(`${date}T00:00Z`);
  return /^202[78]-/.test(date) && !Number.isNaN(instant.getTime()) && instant.toISOString().slice(0, 10) === date;
}

async function expectRefusedOrUsable(body: string | Uint8Array) {
  const result = await parseBody(body).catch((error) => error);

  if (result instanceof HolidaySourceError) {
    expect(result.failure).toBe('server');
  } else {
    expect(result.holidays.length).toBeGreaterThan(0);
    expect(result.holidays.filter(({ date, name }) => !isRequestedDate(date) || name === '')).toEqual([]);
  }
}

test('random bytes and random JSON are refused as a server failure', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), (body) =>
      expect(parseBody(body)).rejects.toMatchObject({ failure: 'server' }),
    ),
    PARAMETERS,
  ));

test('a truncated response is refused as a server failure', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(BYTES.length - 1), (byteCount) =>
      expect(parseBody(BYTES.slice(0, byteCount))).rejects.toMatchObject({ failure: 'server' }),
    ),
    PARAMETERS,
  ));

test('a response with one changed byte is refused or has usable holidays', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(BYTES.length - 1), fc.nat(255), (index, byte) =>
      expectRefusedOrUsable(BYTES.with(index, byte)),
    ),
    PARAMETERS,
  ));

test('a holiday with one random field is refused or usable', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(holidays[0])), fc.jsonValue(), (key, value) =>
      expectRefusedOrUsable(JSON.stringify({ ...RESPONSE, holidays: [{ ...holidays[0], [key]: value }] })),
    ),
    PARAMETERS,
  ));

test('a date is accepted exactly when it exists in the requested years', () =>
  fc.assert(
    fc.asyncProperty(fc.stringMatching(/^202[6-9]-(0[0-4]|1[0-3])-(0[01]|2[89]|3[0-2])$/), async (date) => {
      const [{ status }] = await Promise.allSettled([
        parseBody(JSON.stringify({ ...RESPONSE, holidays: [{ ...holidays[0], date }] })),
      ]);

      expect(status).toBe(isRequestedDate(date) ? 'fulfilled' : 'rejected');
    }),
    PARAMETERS,
  ));

test('deeply nested JSON is refused as a server failure', async () => {
  await expect(parseBody('['.repeat(400_000) + ']'.repeat(400_000))).rejects.toMatchObject({ failure: 'server' });
});
