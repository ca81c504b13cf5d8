import { screen } from '@testing-library/react-native';

import { getRingOnDate } from '@/domain/alarm-plan';
import { listDates } from '@/domain/local-time';
import { createPresetRoster } from '@/domain/roster';
import { setRosterLength } from '@/domain/roster-changes';

import type { TestApp } from '../../../../test/create-test-app';
import { confirmPicker, pressButton, pressControl, renderApp } from '../../../../test/render-app';

const NOW = '2027-01-11T21:40';

async function selectPattern(patternName: string) {
  const app = await renderApp({ url: '/alarm/new', now: NOW });
  await pressControl('radio', 'Roster');
  await pressControl('radio', patternName);
  return app;
}

async function pickValue(buttonName: string | RegExp, value: string) {
  await pressButton(buttonName);
  await confirmPicker(value);
}

function getArmedTimes({ alarmScheduler }: TestApp, dates: string[]) {
  return alarmScheduler.plans.flatMap((plan) => dates.map((date) => getRingOnDate(plan, date)?.time ?? null));
}

test('an RDO every second Monday from 18 January is silent on 1 February and rings on 8 February', async () => {
  const app = await selectPattern('Nine-day fortnight');
  await pickValue(/^RDO date/, '2027-01-18');

  await pressButton('Save');

  expect(getArmedTimes(app, ['2027-02-01', '2027-02-08'])).toEqual([null, '06:30']);
});

test('14 on 7 off from 12 January rings to 25 January, from 2 February, and on Good Friday', async () => {
  const app = await selectPattern('14 on 7 off');
  await pickValue(/^First day on/, '2027-01-12');

  await pressButton('Save');

  const dates = ['2027-01-25', '2027-01-26', '2027-02-01', '2027-02-02', '2027-03-26'];
  expect(getArmedTimes(app, dates)).toEqual(['06:30', null, null, '06:30', '06:30']);
});

test('one picked time is set on several days: two days, two nights, four off', async () => {
  const app = await selectPattern('4 on 4 off');
  await pickValue('Add a time', '17:30');
  await pressButton(/^Wednesday, January 13/);
  await pressButton(/^Thursday, January 14/);

  await pressButton('Save');

  const expectedTimes = ['06:30', '06:30', '17:30', '17:30', null, null, null, null];
  expect(getArmedTimes(app, listDates('2027-01-19', 8))).toEqual(expectedTimes);
});

test('the calendar names each month of the cycle', async () => {
  await selectPattern('RDO every four weeks');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

test('a tap switches a day off in every cycle', async () => {
  await selectPattern('4 on 4 off');

  await pressButton('Tuesday, January 12, 6:30 am');

  expect(screen.getByRole('button', { name: 'Wednesday, January 20, off' })).toBeOnTheScreen();
});

test('an RDO that moves to a Friday leaves the weekend off', async () => {
  await selectPattern('Nine-day fortnight');

  await pickValue(/^RDO date/, '2027-01-22');

  expect(screen.getByRole('button', { name: 'Saturday, January 23, off' })).toBeOnTheScreen();
});

test('an RDO on a weekend is pointed out', async () => {
  await selectPattern('Nine-day fortnight');

  await pickValue(/^RDO date/, '2027-01-23');

  expect(screen.getByRole('alert')).toHaveTextContent(/That’s a Saturday/);
});

test('a new length makes the cycle custom', async () => {
  await selectPattern('4 on 4 off');

  await pressButton('Increase cycle length');

  expect(screen.getByRole('radio', { name: 'My own cycle' })).toBeChecked();
});

test.each([
  [2, 'Decrease cycle length'],
  [56, 'Increase cycle length'],
])('a cycle of %i days disables "%s"', async (dayCount, name) => {
  const roster = setRosterLength(createPresetRoster('fourOnFourOff', '2027-01-11'), dayCount);

  await renderApp({ url: '/alarm/alarm-1', alarms: [{ repeat: 'roster', roster }] });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a roster needs a work day', async () => {
  await selectPattern('4 on 4 off');

  for (const day of [11, 12, 13, 14]) await pressButton(new RegExp(`January ${day},`));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one work day');
});

test('Save asks about an RDO date that the user has not chosen', async () => {
  await selectPattern('Nine-day fortnight');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Is Mon 18 Jan an RDO?' })).toBeOnTheScreen();
});

test('confirming the suggested date saves the roster', async () => {
  const app = await selectPattern('Nine-day fortnight');
  await pressButton('Save');

  await pressButton('Yes, save');

  expect(getArmedTimes(app, ['2027-01-18', '2027-01-19'])).toEqual([null, '06:30']);
});
