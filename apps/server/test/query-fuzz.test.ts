import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CITIES } from '@workday-alarm/holiday-api';
import fc from 'fast-check';

import { getCalendar, table } from './fixtures';
import { createApp } from '../src/app';

const app = createApp(table);
const RUN_OPTIONS = { seed: 20270110, numRuns: 2_000 };

const cityNameArbitrary = fc.constantFrom(...CITIES.map(({ name }) => name));
const yearArbitrary = fc.integer({ min: 2024, max: 2031 });

const invalidValueArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
  fc.string({ unit: fc.constantFrom('%', '%0', '%00', '%E0', '%FF', '%ED%A0%80', '+', '&', '=', '#', '?', '9', 'a') }),
  fc.double().map(String),
  fc.constantFrom('__proto__', 'constructor', '0000', '9999', '٢٠٢٧', 'a'.repeat(10_000)),
);

function createValueArbitrary(validArbitrary: fc.Arbitrary<string | number>) {
  return fc.oneof({ arbitrary: validArbitrary, weight: 3 }, { arbitrary: invalidValueArbitrary, weight: 1 });
}

/** Each parameter is valid, invalid or absent, and arbitrary or repeated parameters follow. */
const queryArbitrary = fc
  .tuple(
    fc.record(
      {
        city: createValueArbitrary(cityNameArbitrary),
        from: createValueArbitrary(yearArbitrary),
        to: createValueArbitrary(yearArbitrary),
        view: createValueArbitrary(fc.constant('full')),
      },
      { requiredKeys: [] },
    ),
    fc.array(fc.tuple(fc.oneof(fc.constantFrom('city', 'from', 'to'), invalidValueArbitrary), invalidValueArbitrary)),
  )
  .map(([parameters, extraPairs]) =>
    [...Object.entries(parameters), ...extraPairs].map((pair) => pair.join('=')).join('&'),
  );

test('any query gets 200, or a 400 or 404 that names a parameter', async () => {
  const statuses = new Set();

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      const response = await app.request(`/holidays?${query}`);

      statuses.add(response.status);
      if (response.status !== 200) assert.match((await response.json()).parameter, /^(city|from|to|view)$/);
    }),
    RUN_OPTIONS,
  );

  assert.deepEqual([...statuses].sort(), [200, 400, 404]);
});

test('any Accept-Encoding header gets 200', async () => {
  const headerArbitrary = fc.string({
    unit: fc.constantFrom('gzip', '*', ',', ';', 'q=', '0', '.', '"', '\\', ' ', '/'),
  });

  await fc.assert(
    fc.asyncProperty(headerArbitrary, async (header) => {
      const headers = { 'Accept-Encoding': header };

      assert.equal((await app.request('/holidays?city=Perth&from=2027&to=2027', { headers })).status, 200);
    }),
    RUN_OPTIONS,
  );
});

test('the body cache never answers with another city, year or view', async () => {
  await fc.assert(
    fc.asyncProperty(cityNameArbitrary, yearArbitrary, fc.boolean(), async (cityName, year, isFullView) => {
      const calendar = getCalendar(cityName, year);

      const response = await app.request(
        `/holidays?city=${cityName}&from=${year}&to=${year}${isFullView ? '&view=full' : ''}`,
      );

      assert.deepEqual(await response.json(), isFullView ? { ...calendar, cities: CITIES } : calendar.holidays);
    }),
    RUN_OPTIONS,
  );
});
