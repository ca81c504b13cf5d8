import { saveAlarm } from '@/store/alarm-commands';
import { advisoriesAtom } from '@/store/stored-data';
import { changeCity } from '@/store/sync';

import { createTestApp } from '../create-test-app';
import { buildDraft, getCity } from '../factories';
import { getTriggerTime } from '../get-trigger-time';
import { getRealCalendar } from '../real-holidays';

async function createAppInCity(cityName: string, date: string) {
  const app = await createTestApp({ now: `${date}T00:00`, cityName: null });
  app.holidaySource.dataByCity[cityName] = getRealCalendar(getCity(cityName));
  await changeCity(app.store, getCity(cityName));
  await saveAlarm(app.store, 'alarm-1', buildDraft());
  return app;
}

test.each([
  ['Sydney', '2027-08-02', 'a sector holiday'],
  ['Brisbane', '2027-12-24', 'a part-day holiday'],
  ['Adelaide', '2027-12-24', 'a part-day holiday'],
  ['Geelong', '2026-11-03', 'a replaced holiday'],
  ['Melbourne', '2027-09-24', 'the Friday before an unconfirmed holiday'],
  ['Melbourne', '2027-10-01', 'an unconfirmed holiday'],
  ['Melbourne', '2027-04-26', 'another state’s holiday'],
  ['Adelaide', '2027-04-26', 'another state’s holiday'],
  ['Hobart', '2027-04-26', 'another state’s holiday'],
  ['Logan', '2027-08-11', 'Brisbane’s show holiday'],
  ['Brisbane', '2027-08-09', 'Logan’s show holiday'],
])('a weekday alarm in %s rings on %s, %s', async (cityName, date) => {
  expect(await getTriggerTime(await createAppInCity(cityName, date))).toBe(`${date}T06:30`);
});

test.each([
  ['Geelong', '2026-10-21', '2026-10-22'],
  ['Sydney', '2027-04-26', '2027-04-27'],
  ['Brisbane', '2027-04-26', '2027-04-27'],
  ['Perth', '2027-04-26', '2027-04-27'],
  ['Brisbane', '2027-08-11', '2027-08-12'],
  ['Logan', '2027-08-09', '2027-08-10'],
])('a weekday alarm in %s is silent on %s and rings on %s', async (cityName, date, expectedDate) => {
  expect(await getTriggerTime(await createAppInCity(cityName, date))).toBe(`${expectedDate}T06:30`);
});

test('1 October is listed as unconfirmed in Melbourne', async () => {
  const { store } = await createAppInCity('Melbourne', '2027-09-01');

  expect(store.get(advisoriesAtom)).toContainEqual(
    expect.objectContaining({ date: '2027-10-01', kind: 'unconfirmed' }),
  );
});
