import { screen } from '@testing-library/react-native';

import { alarmsAtom, daysOffAtom } from '@/store/stored-data';

import { getTriggerTime } from '../../../test/get-trigger-time';
import { confirmPicker, pressButton, renderApp } from '../../../test/render-app';

const alarms = [{ label: 'Work' }];

test.each([
  ['2027-01-26', 'Work · Silent for Australia Day'],
  ['2027-01-27', 'Work · Weekdays'],
  ['2027-01-28', 'Work · Silent for Camping'],
  ['2027-01-30', 'Work · Not set for Saturdays'],
])('%s gives the reason "%s"', async (date, reason) => {
  const daysOff = [{ name: 'Camping', startDate: '2027-01-28', endDate: '2027-01-29' }];

  await renderApp({ alarms, daysOff, url: `/day/${date}` });

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('Ring anyway rings on a holiday', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-26' });

  await pressButton(/^Ring anyway/);

  expect(await getTriggerTime(app)).toBe('2027-01-26T06:30');
});

test('Skip silences that day', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27' });

  await pressButton('Skip, 6:30 am Work');

  expect(await getTriggerTime(app)).toBe('2027-01-28T06:30');
});

test('Another time moves that day’s ring', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27' });

  await pressButton(/^Another time/);
  await confirmPicker('05:15');

  expect(await getTriggerTime(app)).toBe('2027-01-27T05:15');
});

test('Another time refuses a time that has passed', async () => {
  await renderApp({ alarms, url: '/day/2027-01-25' });

  await pressButton(/^Another time/);
  await confirmPicker('07:00');

  expect(screen.getByRole('alert')).toHaveTextContent('7:00 am has already passed. Choose a later time.');
});

test('Reset restores the holiday’s silence', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-26' });
  await pressButton(/^Ring anyway/);

  await pressButton(/^Reset/);

  expect(await getTriggerTime(app)).toBe('2027-01-27T06:30');
});

test('a day off takes one tap', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27' });

  await pressButton('Take the day off');

  expect(await getTriggerTime(app)).toBe('2027-01-28T06:30');
});

test('a one-tap day off can be removed', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27' });
  await pressButton('Take the day off');

  await pressButton('Remove day off');

  expect(app.store.get(daysOffAtom)).toEqual([]);
});

test('a Once alarm is absent from other days', async () => {
  await renderApp({ alarms: [{ repeat: 'once', onceDate: '2027-01-29' }], url: '/day/2027-01-27' });

  expect(screen.getByText('No alarm is on for this day.')).toBeOnTheScreen();
});

test('a past day offers no change', async () => {
  await renderApp({ alarms, url: '/day/2027-01-20' });

  expect(screen.queryByRole('button', { name: /^(Another time|Take the day off)/ })).toBeNull();
});

test('a deep link with parameters changes no data', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27?action=skip&alarmId=alarm-1' });

  expect(app.store.get(alarmsAtom)[0]?.overrides).toEqual({});
});

test('closing a sheet that a deep link opened shows the alarm list', async () => {
  const app = await renderApp({ alarms, url: '/day/2027-01-27' });

  await pressButton('Close Wednesday 27 January');

  expect(app.getPathname()).toBe('/');
});

test.each(['2027-02-30', 'tomorrow', '2027-1-5', '0000-00-00', '0000-01-01', '%00', '__proto__'])(
  'the malformed date %s shows the not-found screen',
  async (date) => {
    await renderApp({ alarms, url: `/day/${date}` });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);

test.each([
  ['0001-01-01', 'Monday 1 January'],
  ['9999-12-31', 'Friday 31 December'],
])('the sheet opens on %s, a limit of the calendar', async (date, expectedTitle) => {
  await renderApp({ alarms, url: `/day/${date}` });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('"Skip all days off" silences an alarm that rings on holidays for the whole of the leave', async () => {
  const daysOff = [{ name: 'Leave', startDate: '2027-01-26', endDate: '2027-01-28' }];
  const app = await renderApp({ alarms: [{ holidayMode: 'ring' }], daysOff, url: '/day/2027-01-26' });

  await pressButton(/^Skip all days off/);

  expect(await getTriggerTime(app)).toBe('2027-01-29T06:30');
});
