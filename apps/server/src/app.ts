import { gzipSync } from 'node:zlib';

import { CITIES, type City } from '@workday-alarm/holiday-api';
import { type Context, Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { cors } from 'hono/cors';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import { findCity, getCityCalendar } from './city-calendar';
import { type HolidayQuery, holidayQuerySchema } from './holiday-query';
import type { HolidayTable } from './holiday-table';

/** Holds every city in both views for two year ranges: about 20 MB when full. */
const MAX_CACHED_BODY_COUNT = CITIES.length * 4;

const UNCACHED_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' };

const IDENTITY_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cache-Control': 'public, max-age=3600',
  'Content-Type': 'application/json',
  Vary: 'Accept-Encoding',
};

const GZIP_HEADERS = { ...IDENTITY_HEADERS, 'Content-Encoding': 'gzip' };

type EncodedBody = { identity: Uint8Array<ArrayBuffer>; gzip: Uint8Array<ArrayBuffer> };

function encodeBody(table: HolidayTable, city: City, query: HolidayQuery): EncodedBody {
  const calendar = getCityCalendar(table, city, query.from, query.to);
  const body = query.view === 'full' ? { ...calendar, cities: CITIES } : calendar.holidays;
  const identity = Buffer.from(JSON.stringify(body));
  return { identity, gzip: gzipSync(identity) };
}

function createResponse(context: Context, body: EncodedBody): Response {
  const encoding = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
  return encoding === 'gzip'
    ? new Response(body.gzip, { headers: GZIP_HEADERS })
    : new Response(body.identity, { headers: IDENTITY_HEADERS });
}

/** Creates the routes without listening. Nothing here logs a request: the city is personal data. */
export function createApp(table: HolidayTable): Hono {
  // The table never changes while the process runs, so a URL that has succeeded needs no parsing or compression again.
  const bodiesByUrl = new LRUCache<string, EncodedBody>({ max: MAX_CACHED_BODY_COUNT });

  const app = new Hono();

  app.get('/holidays', (context) => {
    const cachedBody = bodiesByUrl.get(context.req.url);
    if (cachedBody) return createResponse(context, cachedBody);

    const result = v.safeParse(holidayQuerySchema, context.req.query(), { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      return context.json({ error: issue.message, parameter: v.getDotPath(issue) }, 400, UNCACHED_HEADERS);
    }

    const city = findCity(result.output.city);
    if (!city) {
      const error = `city must be a name in the city list; received ${JSON.stringify(result.output.city)}`;
      return context.json({ error, parameter: 'city' }, 404, UNCACHED_HEADERS);
    }

    const body = encodeBody(table, city, result.output);
    bodiesByUrl.set(context.req.url, body);
    return createResponse(context, body);
  });

  app.options('/holidays', cors({ allowMethods: ['GET'] }));
  app.get('/health', (context) => context.json({ status: 'ok' }, 200, UNCACHED_HEADERS));
  app.notFound((context) =>
    context.json({ error: 'route must be GET /holidays or GET /health' }, 404, UNCACHED_HEADERS),
  );

  return app;
}
