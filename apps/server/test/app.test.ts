import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { CITIES, holidayResponseSchema } from '@workday-alarm/holiday-api';
import * as v from 'valibot';

import { table } from './fixtures';
import { createApp } from '../src/app';

const app = createApp(table);
const MELBOURNE_QUERY = 'city=Melbourne&from=2027&to=2027';

async function requestHolidays(query: string, headers = {}) {
  return app.request(`/holidays?${query}`, { headers });
}

async function fetchBody(query: string) {
  return (await requestHolidays(query)).json();
}

function createSyncQuery(cityName: string, fromYear: number): string {
  return `city=${encodeURIComponent(cityName)}&from=${fromYear}&to=${fromYear + 1}&view=full`;
}

describe('the default view', () => {
  test('is an array of holidays', async () => {
    const holidays = await fetchBody(MELBOURNE_QUERY);

    assert.deepEqual(holidays[1], {
      id: 'vic-2027-australia-day',
      date: '2027-01-26',
      name: 'Australia Day',
      tier: 'national',
      regionId: null,
    });
  });

  test('sorts regional and state holidays together by date', async () => {
    const dates = (await fetchBody('city=Hobart&from=2026&to=2028')).map(({ date }) => date);

    assert.deepEqual(dates, dates.toSorted());
  });

  test('includes both from and to', async () => {
    const years = (await fetchBody('city=Perth&from=2027&to=2028')).map(({ date }) => date.slice(0, 4));

    assert.deepEqual([...new Set(years)], ['2027', '2028']);
  });

  test('has no rows for a year without data', async () => {
    assert.deepEqual(await fetchBody('city=Melbourne&from=2040&to=2041'), []);
  });

  test('keeps the covered year of a partly covered range', async () => {
    const holidays = await fetchBody('city=Perth&from=2025&to=2026');

    assert.deepEqual(holidays, await fetchBody('city=Perth&from=2026&to=2026'));
  });

  test('gives a state holiday one id in every city of its state', async () => {
    const cairnsHolidays = await fetchBody('city=Cairns&from=2027&to=2027');
    const stateHolidays = await fetchBody('city=Elsewhere+in+Queensland&from=2027&to=2027');

    assert.deepEqual(
      cairnsHolidays.filter(({ tier }) => tier !== 'regional'),
      stateHolidays,
    );
  });
});

describe('the full view', () => {
  test('has the holidays of the default view', async () => {
    assert.deepEqual((await fetchBody(`${MELBOURNE_QUERY}&view=full`)).holidays, await fetchBody(MELBOURNE_QUERY));
  });

  test('has the city list', async () => {
    assert.deepEqual((await fetchBody(`${MELBOURNE_QUERY}&view=full`)).cities, CITIES);
  });

  test('matches the response schema for every city', async () => {
    for (const { name } of CITIES) {
      const body = await fetchBody(createSyncQuery(name, 2027));

      assert.deepEqual(v.parse(holidayResponseSchema, body), body);
    }
  });

  test('is at most 8 kB compressed for every city and two-year range', async () => {
    for (const query of CITIES.flatMap(({ name }) => [createSyncQuery(name, 2026), createSyncQuery(name, 2027)])) {
      const response = await requestHolidays(query, { 'Accept-Encoding': 'gzip' });

      const { byteLength } = await response.arrayBuffer();
      assert.ok(byteLength <= 8_000, `${query} returned ${byteLength} bytes`);
    }
  });
});

describe('a query as people type it equals the clean query', () => {
  const cleanQuery = 'city=Gold+Coast&from=2027&to=2028&view=full';

  for (const query of [
    'city=gOLD%20coast&from=2027&to=2028&view=full',
    'city=++Gold++Coast%0D%0A&from=2027&to=2028&view=full',
    'city=Gold+Coast&from=+2027&to=2028+&view=FULL',
    'view=full&to=2028&from=2027&city=Gold+Coast&unknown=1',
  ]) {
    test(query, async () => assert.deepEqual(await fetchBody(query), await fetchBody(cleanQuery)));
  }
});

describe('an invalid query gets 400 naming the parameter', () => {
  for (const [query, parameter, error] of [
    ['from=2027&to=2027', 'city', 'city is required'],
    ['city=++&from=2027&to=2027', 'city', 'city must not be empty'],
    ['city=Perth&to=2027', 'from', 'from is required'],
    ['city=Perth&from=2027', 'to', 'to is required'],
    ['city=Perth&from=27&to=2027', 'from', 'from must be a four-digit year; received "27"'],
    ['city=Perth&from=2027&to=2e03', 'to', 'to must be a four-digit year; received "2e03"'],
    ['city=Perth&from=2028&to=2027', 'to', 'to must not be before from; received from=2028, to=2027'],
    ['city=Perth&from=2026&to=2031', 'to', 'from and to must span at most 5 years; received from=2026, to=2031'],
    ['city=Perth&from=2027&to=2027&view=all', 'view', 'view must be "full" or absent; received "all"'],
  ]) {
    test(query, async () => {
      const response = await requestHolidays(query);

      assert.equal(response.status, 400);
      assert.deepEqual(await response.json(), { error, parameter });
    });
  }
});

test('a span of exactly 5 years is accepted', async () => {
  assert.equal((await requestHolidays('city=Perth&from=2026&to=2030')).status, 200);
});

for (const cityName of ['Auckland', '__proto__']) {
  test(`the unknown city ${cityName} gets 404`, async () => {
    assert.equal((await requestHolidays(`city=${cityName}&from=2027&to=2027`)).status, 404);
  });
}

describe('headers', () => {
  test('a holiday response is public, cacheable and sets no cookie', async () => {
    const response = await requestHolidays(MELBOURNE_QUERY, { 'Accept-Encoding': 'gzip, deflate, br' });

    assert.deepEqual(Object.fromEntries(response.headers), {
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=3600',
      'content-encoding': 'gzip',
      'content-type': 'application/json',
      vary: 'Accept-Encoding',
    });
  });

  test('the gzip body decodes to the uncompressed body', async () => {
    const response = await requestHolidays(MELBOURNE_QUERY, { 'Accept-Encoding': 'gzip' });

    const body = JSON.parse(gunzipSync(await response.arrayBuffer()).toString());
    assert.deepEqual(body, await fetchBody(MELBOURNE_QUERY));
  });

  test('a client that refuses gzip gets an uncompressed body', async () => {
    const response = await requestHolidays(MELBOURNE_QUERY, { 'Accept-Encoding': 'gzip;q=0, br' });

    assert.equal(response.headers.get('Content-Encoding'), null);
  });

  test('an error is not cacheable', async () => {
    assert.equal((await requestHolidays('city=Auckland&from=2027&to=2027')).headers.get('Cache-Control'), 'no-store');
  });

  test('a browser on another origin may read an error', async () => {
    assert.equal((await requestHolidays('')).headers.get('Access-Control-Allow-Origin'), '*');
  });

  test('a preflight request allows GET only', async () => {
    const response = await app.request('/holidays', { method: 'OPTIONS' });

    assert.equal(response.headers.get('Access-Control-Allow-Methods'), 'GET');
  });
});

test('the health route reports ok', async () => {
  assert.deepEqual(await (await app.request('/health')).json(), { status: 'ok' });
});
