import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createHttpHolidaySource } from './http-holiday-source';
import { getCity } from '../../test/factories';
import { startLoopbackServer, type LoopbackServer } from '../../test/loopback-server';

const HOLIDAY = { id: 'kings', date: '2027-06-14', name: 'King’s Birthday', tier: 'state', regionId: null };
const RESPONSE = { holidays: [HOLIDAY], advisories: [], cities: [getCity('Melbourne')] };
const BODY = JSON.stringify(RESPONSE);

let server: LoopbackServer;

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

async function fetchFrom(handleRequest: RequestListener, cityName = 'Melbourne') {
  server = await startLoopbackServer(handleRequest);
  return createHttpHolidaySource(server.baseUrl).fetchHolidays(cityName, 2027, 2028);
}

function fetchBody(body: string, cityName?: string) {
  return fetchFrom((_, response) => response.end(body), cityName);
}

function buildBody(fields: object) {
  return JSON.stringify({ ...RESPONSE, ...fields });
}

function padBody(byteCount: number) {
  return BODY + ' '.repeat(byteCount - Buffer.byteLength(BODY));
}

describe('the request', () => {
  test('is one GET with the city and the years', async () => {
    await fetchBody(BODY);

    expect(server.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /holidays?city=Melbourne&from=2027&to=2028&view=full',
    ]);
  });

  test.each(['Mount Isa', 'O’Connor', 'A&from=1999#b', '100% + more', '../health?', '🦘'])(
    'carries the city name %j as text',
    async (cityName) => {
      await fetchBody(BODY, cityName);

      const { searchParams } = new URL(server.requests[0].url, server.baseUrl);
      expect(Object.fromEntries(searchParams)).toEqual({ city: cityName, from: '2027', to: '2028', view: 'full' });
    },
  );

  test('keeps the path of a base URL that has spaces and a trailing slash', async () => {
    server = await startLoopbackServer((_, response) => response.end(BODY));

    await createHttpHolidaySource(` ${server.baseUrl}/api/ `).fetchHolidays('Melbourne', 2027, 2028);

    expect(server.requests[0].url).toMatch(/^\/api\/holidays\?/);
  });
});

describe('a valid response', () => {
  test('is returned', async () => {
    await expect(fetchBody(BODY)).resolves.toEqual(RESPONSE);
  });

  test('may have unknown fields, which are dropped', async () => {
    await expect(fetchBody(buildBody({ holidays: [{ ...HOLIDAY, source: 'gazette' }] }))).resolves.toEqual(RESPONSE);
  });

  test('may have 1 MB', async () => {
    await expect(fetchBody(padBody(1_000_000))).resolves.toEqual(RESPONSE);
  });

  test('may split a character across chunks', async () => {
    const bytes = Buffer.from(BODY);
    const splitIndex = bytes.indexOf('’') + 1;

    const result = fetchFrom((_, response) => {
      response.write(bytes.subarray(0, splitIndex));
      setTimeout(() => response.end(bytes.subarray(splitIndex)), 20);
    });

    await expect(result).resolves.toEqual(RESPONSE);
  });
});

describe('a refused response', () => {
  test.each([
    [404, 'cityNotSupported'],
    [400, 'server'],
    [500, 'server'],
    [503, 'server'],
  ])('with status %i is the failure %s', async (status, failure) => {
    await expect(fetchFrom((_, response) => response.writeHead(status).end(BODY))).rejects.toMatchObject({ failure });
  });

  test.each([
    ['a captive portal page', '<!doctype html><h1>Sign in to Wi-Fi</h1>'],
    ['no body', ''],
    ['an empty array', '[]'],
    ['no holidays', buildBody({ holidays: [] })],
    ['no cities', buildBody({ cities: [] })],
    ['truncated JSON', BODY.slice(0, -10)],
    ['30 February', buildBody({ holidays: [{ ...HOLIDAY, date: '2027-02-30' }] })],
    ['a year that was not requested', buildBody({ holidays: [{ ...HOLIDAY, date: '2029-06-11' }] })],
    ['a repeated id', buildBody({ holidays: [HOLIDAY, HOLIDAY] })],
  ])('with %s is a server failure', async (_, body) => {
    await expect(fetchBody(body)).rejects.toMatchObject({
      failure: 'server',
      message: expect.stringMatching(/^Invalid/),
    });
  });

  test('over 1 MB fails before it ends', async () => {
    const result = fetchFrom((_, response) => response.write(padBody(1_000_001)));

    await expect(result).rejects.toMatchObject({ failure: 'server', message: expect.stringMatching(/1000000 bytes/) });
  });

  test('is measured after decompression', async () => {
    const result = fetchFrom((_, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(padBody(1_000_001))),
    );

    await expect(result).rejects.toThrow('1000000 bytes');
  });
});

describe('the connection', () => {
  test('closed before the headers is an offline failure', async () => {
    await expect(fetchFrom((request) => request.socket.destroy())).rejects.toMatchObject({ failure: 'offline' });
  });

  test('closed within the body is an offline failure', async () => {
    const result = fetchFrom((request, response) => response.write('{', () => request.socket.destroy()));

    await expect(result).rejects.toMatchObject({ failure: 'offline' });
  });
});

describe('the timeout', () => {
  const TIMEOUT_ERROR = { failure: 'offline', message: 'Holiday request timed out after 15000 ms' };

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

  test('allows a response after 14.999 s', async () => {
    const result = fetchFrom((_, response) => {
      jest.advanceTimersByTime(14_999);
      response.end(BODY);
    });

    await expect(result).resolves.toEqual(RESPONSE);
  });

  test('ends a request without headers after 15 s', async () => {
    await expect(fetchFrom(() => jest.advanceTimersByTime(15_000))).rejects.toMatchObject(TIMEOUT_ERROR);
  });

  test('ends a stalled body after 15 s', async () => {
    server = await startLoopbackServer((_, response) => response.write('{'));
    const fetchThenAdvanceTime: typeof fetch = async (...parameters) => {
      const response = await fetch(...parameters);
      setImmediate(() => jest.advanceTimersByTime(15_000));
      return response;
    };

    const result = createHttpHolidaySource(server.baseUrl, fetchThenAdvanceTime).fetchHolidays('Melbourne', 2027, 2028);

    await expect(result).rejects.toMatchObject(TIMEOUT_ERROR);
  });
});
