import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/local-time';
import { daysOffAtom } from '@/store/stored-data';
import { syncHolidays } from '@/store/sync';

import type { TestAppOptions } from '../../../test/create-test-app';
import { HOLIDAY_FIXTURES } from '../../../test/fakes/holiday-fixtures';
import { launchApp, prepareApp, pressButton, pressControl, renderApp, runExternally } from '../../../test/render-app';

const CAMPING_TRIP = { name: 'Camping trip', startDate: '2027-02-11', endDate: '2027-02-12' };
const IGNORE_AUSTRALIA_DAY = 'Ignore Australia Day, Tue 26 Jan';

function renderHolidays(options: TestAppOptions = {}) {
  return renderApp({ url: '/holidays', alarms: [{}], ...options });
}

function getRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, `) });
}

describe('list', () => {
  test('the header names the city and the last sync time', async () => {
    await renderHolidays();

    expect(screen.getByText('Melbourne · Updated today, 9:40 pm')).toBeOnTheScreen();
  });

  test('a holiday row has its date, tier and effect', async () => {
    await renderHolidays();

    expect(getRow('Labour Day')).toHaveAccessibleName('Labour Day, State, No alarm, Monday 8 March');
  });

  test('a holiday row shows a holiday time', async () => {
    await renderHolidays({ alarms: [{ holidayMode: 'altTime', altTime: '09:00' }] });

    expect(getRow('Labour Day')).toHaveTextContent(/Rings 9:00 am/);
  });

  test('a holiday row counts the further alarms that ring', async () => {
    await renderHolidays({ alarms: [{ holidayMode: 'ring' }, { holidayMode: 'ring', time: '05:00' }] });

    expect(getRow('Labour Day')).toHaveTextContent(/Rings 5:00 am \+1/);
  });

  test('today’s holiday does not claim silence after its alarm time has passed', async () => {
    await renderHolidays({ now: '2027-03-08T12:00', alarms: [{ holidayMode: 'ring' }] });

    expect(getRow('Labour Day')).toHaveTextContent(/No more alarms/);
  });

  test('ignoring a holiday makes the alarm ring on it', async () => {
    await renderHolidays();

    await pressControl('switch', IGNORE_AUSTRALIA_DAY);

    expect(getRow('Australia Day')).toHaveTextContent(/Rings 6:30 am/);
  });

  test('ignoring one of two holidays on a date leaves the other in force', async () => {
    const app = await renderHolidays();
    const { holidays, advisories } = HOLIDAY_FIXTURES.Melbourne!;
    const regatta = { id: 'regatta', date: '2027-01-26', name: 'Regatta Day', tier: 'state', regionId: null } as const;
    app.holidaySource.dataByCity.Melbourne = { holidays: [...holidays, regatta], advisories };
    await runExternally(() => syncHolidays(app.store));

    await pressControl('switch', IGNORE_AUSTRALIA_DAY);

    expect(getRow('Australia Day')).toHaveAccessibleName(/No alarm, Tuesday 26 January, Still off: Regatta Day$/);
  });

  test('a holiday row opens its day sheet', async () => {
    const app = await renderHolidays();

    await pressButton(/^Labour Day, /);

    expect(app.getPathname()).toBe('/day/2027-03-08');
  });

  test('a personal range has its badge, effect, end and length', async () => {
    await renderHolidays({ daysOff: [CAMPING_TRIP] });

    expect(getRow('Camping trip')).toHaveAccessibleName(
      /Mine, No alarm, Thursday 11 February, Until Fri 12 Feb · 2 days$/,
    );
  });

  test('a personal day off opens its editor', async () => {
    const app = await renderHolidays({ daysOff: [CAMPING_TRIP] });

    await pressButton(/^Camping trip, /);

    expect(app.getPathname()).toBe('/day-off/day-off-1');
  });

  test('a personal range shows a ring on a later day of the range', async () => {
    await renderHolidays({ daysOff: [CAMPING_TRIP], alarms: [{ repeat: 'weekly', days: [5], holidayMode: 'ring' }] });

    expect(getRow('Camping trip')).toHaveTextContent(/Rings 6:30 am/);
  });

  test('a long list mounts only the rows near the viewport', async () => {
    const dates = Array.from({ length: 150 }, (_, index) => addDays('2027-02-01', index * 2));

    await renderHolidays({ daysOff: dates.map((date) => ({ name: 'RDO', startDate: date, endDate: date })) });

    expect(screen.getAllByText('RDO').length).toBeLessThan(100);
  });

  test('the list names a year without holiday data', async () => {
    await renderHolidays({ now: '2028-01-10T12:00' });

    expect(screen.getByText('Holiday data missing for 2029')).toBeOnTheScreen();
  });

  test('an Elsewhere entry says that local days may differ', async () => {
    await renderHolidays({ cityName: 'Elsewhere in Victoria' });

    expect(screen.getByText(/^Local days may differ/)).toBeOnTheScreen();
  });
});

describe('advisories', () => {
  const IM_OFF = 'I’m off, Bank Holiday, Mon 2 Aug';

  test.each([
    ['Sydney', 'Bank Holiday', /Rings 6:30 am, Monday 2 August, For bank staff only\.$/],
    ['Brisbane', 'Christmas Eve', /Rings 6:30 am, Friday 24 December, A public holiday from 6 pm only\.$/],
    ['Melbourne', 'AFL Grand Final Friday', /Rings 6:30 am, Friday 1 October, This date isn’t confirmed yet\.$/],
  ])('in %s, %s rings and shows its detail', async (cityName, name, expected) => {
    await renderHolidays({ cityName });

    expect(getRow(name)).toHaveAccessibleName(expected);
  });

  test('"I’m off" turns the advisory into a personal day off', async () => {
    await renderHolidays({ cityName: 'Sydney' });

    await pressButton(IM_OFF);

    expect(getRow('Bank Holiday')).toHaveAccessibleName('Bank Holiday, Mine, No alarm, Monday 2 August');
  });

  test('Undo removes that day off', async () => {
    const app = await renderHolidays({ cityName: 'Sydney' });
    await pressButton(IM_OFF);

    await pressButton('Undo');

    expect(app.store.get(daysOffAtom)).toEqual([]);
  });

  test('an advisory within leave does not offer "I’m off"', async () => {
    await renderHolidays({
      cityName: 'Sydney',
      daysOff: [{ name: 'Ski trip', startDate: '2027-08-02', endDate: '2027-08-06' }],
    });

    expect(screen.queryByRole('button', { name: IM_OFF })).not.toBeOnTheScreen();
  });

  test('"I’m off" on an undated advisory opens the editor with its name', async () => {
    await renderHolidays({ cityName: 'Logan' });

    await pressButton('I’m off, Logan show holiday, 2028');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Logan show holiday');
  });
});

describe('sync', () => {
  test('before the first sync it says that no holidays are downloaded', async () => {
    await renderHolidays({ isOnline: false });

    expect(screen.getByText('No holidays downloaded')).toBeOnTheScreen();
  });

  test('before the first sync personal days off are listed', async () => {
    await renderHolidays({ isOnline: false, daysOff: [CAMPING_TRIP] });

    expect(screen.getByText('Camping trip')).toBeOnTheScreen();
  });

  test('Retry downloads the holidays', async () => {
    const app = await renderHolidays({ isOnline: false });
    app.holidaySource.failure = null;

    await pressButton('Retry');

    expect(screen.getByText('Australia Day')).toBeOnTheScreen();
  });

  test('Refresh is busy until the response arrives', async () => {
    const app = await renderHolidays();
    app.holidaySource.holdNextResponse();

    await pressButton('Refresh');

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeBusy();
  });

  test('pulling the list down syncs', async () => {
    await renderHolidays();
    const [list] = screen.container.queryAll((element) => element.props.refreshControl !== undefined);

    await runExternally(() => list?.props.refreshControl.props.onRefresh());

    expect(screen.getByText('Holidays are up to date')).toBeOnTheScreen();
  });

  test('a failed refresh says that the saved holidays still apply', async () => {
    const app = await renderHolidays();
    app.holidaySource.failure = 'server';

    await pressButton('Refresh');

    expect(screen.getByText('Couldn’t refresh. Your saved holidays still apply.')).toBeOnTheScreen();
  });

  test('data older than 7 days is reported as out of date', async () => {
    const app = await prepareApp({ now: '2027-01-11T07:00' });
    app.clock.advanceTo('2027-01-25T07:00');
    app.holidaySource.holdNextResponse();

    await launchApp(app, '/holidays');

    expect(screen.getByText('These holidays may be out of date.')).toBeOnTheScreen();
  });

  test('an unsupported city leads to the city picker', async () => {
    const app = await renderHolidays({ cityName: 'Canberra' });

    await pressButton('Change city');

    expect(app.getPathname()).toBe('/city');
  });
});
