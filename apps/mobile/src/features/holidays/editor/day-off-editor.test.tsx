import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPresetRoster } from '@/domain/roster';
import { daysOffAtom } from '@/store/stored-data';

import type { TestAppOptions } from '../../../../test/create-test-app';
import {
  confirmPicker,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  runExternally,
} from '../../../../test/render-app';

const ANNUAL_LEAVE = { name: 'Annual leave', startDate: '2027-02-08', endDate: '2027-02-12' };

async function openNewDayOff(options: TestAppOptions = {}) {
  const app = await renderApp({ url: '/holidays', alarms: [{}], ...options });
  await pressButton('Add day off');
  return app;
}

async function openAnnualLeave(options: TestAppOptions = {}) {
  const app = await renderApp({ url: '/holidays', alarms: [{}], daysOff: [ANNUAL_LEAVE], ...options });
  await runExternally(() => router.navigate('/day-off/day-off-1'));
  return app;
}

async function chooseDate(rowName: RegExp, date: string) {
  await pressButton(rowName);
  await confirmPicker(date);
}

describe('saving', () => {
  test('a new day off is tomorrow and needs no typing', async () => {
    const app = await openNewDayOff();

    await pressButton('Save');

    expect(app.store.get(daysOffAtom)).toMatchObject([
      { name: 'Day off', startDate: '2027-01-26', endDate: '2027-01-26' },
    ]);
  });

  test('the list shows a day off named with a chip', async () => {
    await openNewDayOff();
    await pressControl('radio', 'RDO');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^RDO, Mine, No alarm, Tuesday 26 January/ })).toBeOnTheScreen();
  });

  test('a double tap on Save closes only the editor', async () => {
    const app = await openNewDayOff();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await flushUpdates();

    expect(app.getPathname()).toBe('/holidays');
  });

  test('an edit updates the stored day off', async () => {
    const app = await openAnnualLeave();
    await chooseDate(/^Last day/, '2027-02-19');

    await pressButton('Save');

    expect(app.store.get(daysOffAtom)).toMatchObject([{ id: 'day-off-1', endDate: '2027-02-19' }]);
  });

  test('a failed save keeps the typed name', async () => {
    const app = await openNewDayOff();
    await enterText('Name', 'Wedding');
    app.sqlite.run('PRAGMA query_only = ON');

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save this day off. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wedding');
  });
});

describe('summary', () => {
  test('it counts the days', async () => {
    await openAnnualLeave();

    expect(screen.getByText('5 days off')).toBeOnTheScreen();
  });

  test('moving the first day past the last day moves the last day', async () => {
    await openAnnualLeave();

    await chooseDate(/^First day/, '2027-03-01');

    expect(screen.getByRole('button', { name: 'Last day, Fri 5 Mar' })).toBeOnTheScreen();
  });

  test('it says that no alarm will ring', async () => {
    await openAnnualLeave();

    expect(screen.getByText('No alarm will ring on these days.')).toBeOnTheScreen();
  });

  test('it warns of an alarm that rings on days off', async () => {
    await openAnnualLeave({ alarms: [{ label: 'Tablets', holidayMode: 'skip', dayOffMode: 'ring' }] });

    expect(screen.getByText(/^“Tablets” will still ring at 6:30 am on Mon 8 Feb\./)).toBeOnTheScreen();
  });

  test('it counts several alarms that ring on days off', async () => {
    await openAnnualLeave({
      alarms: [
        { holidayMode: 'altTime', altTime: '09:00' },
        { time: '08:00', holidayMode: 'ring' },
      ],
    });

    expect(screen.getByText(/^2 alarms will still ring, the first at 8:00 am on Mon 8 Feb\./)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['', 'Give it a name'],
    ['   ', 'Give it a name'],
    ['a'.repeat(41), 'Keep the name to 40 characters'],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await openAnnualLeave();
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['2027-02-07', 'The last day can’t be before the first day'],
    ['2027-04-09', 'Choose up to 60 days. For longer leave, add another.'],
  ])('the last day %s is refused', async (endDate, expectedMessage) => {
    await openAnnualLeave();

    await chooseDate(/^Last day/, endDate);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an undated advisory cannot be saved without a date', async () => {
    await renderApp({ url: '/day-off/new?advisoryId=logan-2028-show', cityName: 'Logan' });

    await pressButton('Save');

    expect(screen.getByText('Choose the date')).toBeOnTheScreen();
  });

  test('an undated advisory is saved on the chosen date', async () => {
    const app = await renderApp({ url: '/day-off/new?advisoryId=logan-2028-show', cityName: 'Logan' });
    await chooseDate(/^First day/, '2028-08-14');

    await pressButton('Save');

    expect(app.store.get(daysOffAtom)).toMatchObject([{ name: 'Logan show holiday', endDate: '2028-08-14' }]);
  });
});

describe('leaving', () => {
  test('a confirmed delete removes the day off', async () => {
    const app = await openAnnualLeave();
    await pressButton('Delete day off');

    await pressButton('Delete');

    expect(app.store.get(daysOffAtom)).toEqual([]);
  });

  test('a cancelled delete keeps the day off', async () => {
    const app = await openAnnualLeave();
    await pressButton('Delete day off');

    await pressButton('Cancel');

    expect(app.store.get(daysOffAtom)).toHaveLength(1);
  });

  test('closing with changes asks first', async () => {
    await openAnnualLeave();
    await enterText('Name', 'Bali');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closing without changes returns to the list', async () => {
    const app = await openAnnualLeave();

    await pressButton('Close');

    expect(app.getPathname()).toBe('/holidays');
  });

  test.each([
    ['/day-off/unknown', 'Day off not found'],
    ['/day-off/new?advisoryId=unknown', 'Nothing here'],
  ])('%s shows a not-found screen', async (url, expectedTitle) => {
    await renderApp({ url });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

test('"Skip days off" silences a shift roster that would still ring', async () => {
  const roster = createPresetRoster('fourOnFourOff', '2027-02-08');
  const app = await openAnnualLeave({ alarms: [{ repeat: 'roster', roster, holidayMode: 'ring' }] });

  await pressButton('Skip days off');

  expect(app.alarmScheduler.plans[0]?.dateExceptions['2027-02-08']).toEqual({ time: null, reason: null });
});
