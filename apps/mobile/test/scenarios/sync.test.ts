import { getLastSyncAt } from '@/domain/settings';
import { createHttpHolidaySource } from '@/services/http-holiday-source';
import { getAppStore } from '@/store/app-store';
import { setHolidayIgnored } from '@/store/calendar-commands';
import { launchStore, runBackgroundRefresh, syncInForeground } from '@/store/lifecycle';
import { missingHolidayYearAtom } from '@/store/schedule';
import { holidaysAtom, ignoredHolidayIdsAtom, settingsAtom } from '@/store/stored-data';
import { changeCity, syncHolidays, syncStatusAtom } from '@/store/sync';

import { createTestApp, type TestApp } from '../create-test-app';
import { getCity } from '../factories';
import { HOLIDAY_FIXTURES } from '../fakes/holiday-fixtures';
import { getTriggerTime } from '../get-trigger-time';

const LABOUR_DAY_EVE = '2027-03-07T21:00';
const { holidays: MELBOURNE_HOLIDAYS } = HOLIDAY_FIXTURES.Melbourne;

function setMelbourneHolidays({ holidaySource }: TestApp, holidays: typeof MELBOURNE_HOLIDAYS) {
  holidaySource.dataByCity.Melbourne = { holidays, advisories: [] };
}

/** Starts a city change and suspends its response. Resolves to the function that lets it end. */
async function startSlowCityChange({ store, holidaySource }: TestApp, cityName: string) {
  const releaseResponse = holidaySource.holdNextResponse();
  const result = changeCity(store, getCity(cityName));
  await new Promise(setImmediate);
  return () => {
    releaseResponse();
    return result;
  };
}

describe('after an offline change from Melbourne to Sydney', () => {
  async function changeCityOffline() {
    const app = await createTestApp({ now: LABOUR_DAY_EVE, alarms: [{}] });
    app.holidaySource.failure = 'offline';
    await changeCity(app.store, getCity('Sydney'));
    return app;
  }

  test('the alarm rings on Melbourne’s Labour Day', async () => {
    expect(await getTriggerTime(await changeCityOffline())).toBe('2027-03-08T06:30');
  });

  test('the holidays count as not synced', async () => {
    const { store } = await changeCityOffline();

    expect(getLastSyncAt(store.get(settingsAtom))).toBeNull();
  });

  test('the next foreground downloads Sydney’s holidays', async () => {
    const { store, holidaySource } = await changeCityOffline();
    holidaySource.failure = null;

    await syncInForeground(store);

    expect(store.get(holidaysAtom)[0].id).toBe('nsw-2027-01-01');
  });

  test('an offline change back applies Melbourne’s holidays again', async () => {
    const app = await changeCityOffline();

    await changeCity(app.store, getCity('Melbourne'));

    expect(await getTriggerTime(app)).toBe('2027-03-09T06:30');
  });
});

describe('a response that arrives last', () => {
  test('does not replace the holidays of a later city', async () => {
    const app = await createTestApp({ now: LABOUR_DAY_EVE, cityName: 'Brisbane', alarms: [{}] });
    const endFirstChange = await startSlowCityChange(app, 'Melbourne');
    await changeCity(app.store, getCity('Sydney'));

    await endFirstChange();

    expect(app.store.get(holidaysAtom)[0].id).toBe('nsw-2027-01-01');
  });

  test('does not fail a later successful sync of the same city', async () => {
    const app = await createTestApp({ cityName: 'Brisbane' });
    const endFirstChange = await startSlowCityChange(app, 'Melbourne');
    await changeCity(app.store, getCity('Sydney'));
    await changeCity(app.store, getCity('Melbourne'));
    app.holidaySource.failure = 'offline';

    await endFirstChange();

    expect(app.store.get(syncStatusAtom)).toBe('ok');
  });
});

describe('a failed sync', () => {
  const buildBody = (holidays: object[]) => JSON.stringify({ holidays, advisories: [], cities: [getCity('Sydney')] });

  describe.each([
    ['a captive portal page', '<html>Sign in</html>'],
    ['an empty list', buildBody([])],
    ['truncated JSON', buildBody(MELBOURNE_HOLIDAYS).slice(0, 500)],
    ['30 February', buildBody([{ ...MELBOURNE_HOLIDAYS[0], date: '2027-02-30' }])],
  ])('with %s', (_, body) => {
    test('keeps the holidays and sets the status', async () => {
      const app = await createTestApp();
      const holidaySource = createHttpHolidaySource('http://127.0.0.1', async () => new Response(body));
      const store = getAppStore({ ...app.services, holidaySource });
      await launchStore(store);

      await syncHolidays(store);

      expect([store.get(holidaysAtom), store.get(syncStatusAtom)]).toEqual([app.store.get(holidaysAtom), 'failed']);
    });
  });

  test.each(['offline', 'server', 'cityNotSupported'] as const)('resolves to the failure %s', async (failure) => {
    const { store, holidaySource } = await createTestApp();
    holidaySource.failure = failure;

    await expect(syncHolidays(store)).resolves.toBe(failure);
  });

  test('is cleared by the next success', async () => {
    const { store, holidaySource } = await createTestApp({ isOnline: false });
    holidaySource.failure = null;

    await syncHolidays(store);

    expect(store.get(syncStatusAtom)).toBe('ok');
  });
});

describe('without rows for next year', () => {
  const HOLIDAYS_2027 = MELBOURNE_HOLIDAYS.filter(({ date }) => date < '2028');

  async function syncAt(now: string) {
    const app = await createTestApp({ now, cityName: null, alarms: [{}] });
    setMelbourneHolidays(app, HOLIDAYS_2027);
    await changeCity(app.store, getCity('Melbourne'));
    return app;
  }

  test('this year’s rows are stored', async () => {
    expect((await syncAt('2027-06-01T12:00')).store.get(holidaysAtom)).toHaveLength(HOLIDAYS_2027.length);
  });

  test.each([
    ['2027-11-03T12:00', null],
    ['2027-11-04T12:00', 2028],
  ])('the missing year at %s is %s', async (now, expectedYear) => {
    expect((await syncAt(now)).store.get(missingHolidayYearAtom)).toBe(expectedYear);
  });
});

describe('an ignore', () => {
  async function createAppWithIgnore() {
    const app = await createTestApp({ now: LABOUR_DAY_EVE, alarms: [{}] });
    await setHolidayIgnored(app.store, 'vic-2027-03-08', true);
    return app;
  }

  test('survives a routine sync that omits its holiday', async () => {
    const app = await createAppWithIgnore();
    setMelbourneHolidays(app, MELBOURNE_HOLIDAYS.slice(0, 1));

    await syncHolidays(app.store);

    expect(app.store.get(ignoredHolidayIdsAtom)).toEqual(['vic-2027-03-08']);
  });

  test('is dropped by a change to a city without its holiday', async () => {
    const { store } = await createAppWithIgnore();

    await changeCity(store, getCity('Sydney'));

    expect(store.get(ignoredHolidayIdsAtom)).toEqual([]);
  });

  test('survives a change to a city with its holiday', async () => {
    const { store } = await createTestApp({ cityName: 'Brisbane' });
    await setHolidayIgnored(store, 'qld-2027-05-03', true);

    await changeCity(store, getCity('Logan'));

    expect(store.get(ignoredHolidayIdsAtom)).toEqual(['qld-2027-05-03']);
  });
});

describe('requests', () => {
  test('simultaneous syncs share one request for this year and the next', async () => {
    const { store, holidaySource } = await createTestApp();

    await Promise.all([syncHolidays(store), syncHolidays(store)]);

    expect(holidaySource.requests.slice(1)).toEqual([{ cityName: 'Melbourne', fromYear: 2027, toYear: 2028 }]);
  });

  test.each([
    ['a launch', '2027-06-01T12:00', 0, ({ store }) => launchStore(store)],
    ['the foreground', '2027-01-11T12:00', 0, ({ store }) => syncInForeground(store)],
    ['the foreground', '2027-01-11T12:01', 1, ({ store }) => syncInForeground(store)],
    ['the background task', '2027-01-17T12:00', 0, ({ services }) => runBackgroundRefresh(services)],
    ['the background task', '2027-01-17T12:01', 1, ({ services }) => runBackgroundRefresh(services)],
  ])('after a sync at noon on 10 January, %s at %s makes %i', async (_, now, expectedCount, runOccasion) => {
    const app = await createTestApp({ now: '2027-01-10T12:00' });
    app.clock.advanceTo(now);

    await runOccasion(app);

    expect(app.holidaySource.requests.slice(1)).toHaveLength(expectedCount);
  });
});
