import { screen } from '@testing-library/react-native';
import { CITIES } from '@workday-alarm/holiday-api';

import { createHttpHolidaySource } from '@/services/http-holiday-source';

import { HOLIDAY_FIXTURES } from '../fakes/holiday-fixtures';
import { getTriggerTime } from '../get-trigger-time';
import {
  advanceClockTo,
  confirmPicker,
  enterText,
  launchApp,
  prepareApp,
  pressButton,
  pressControl,
  renderApp,
} from '../render-app';

/** The Friday before Melbourne's Labour Day, Monday 8 March. */
const FRIDAY_NOON = '2027-03-05T12:00';

async function chooseCity(cityName: string) {
  await enterText('Search cities and towns', cityName);
  await pressControl('radio', new RegExp(`^${cityName}`));
  await pressButton(`Continue with ${cityName}`);
}

async function openNewAlarm(time: string) {
  await pressButton('Add alarm');
  await pressButton(/^Alarm time/);
  await confirmPicker(time);
}

async function addDayOffTomorrow() {
  await pressControl('tab', 'Holidays');
  await pressButton('Add day off');
  await pressButton('Save');
}

test('1. first launch: a Victorian city lists its holidays with tiers and a sync time', async () => {
  await renderApp({ cityName: null });

  await chooseCity('Melbourne');
  await pressButton('Continue');
  await pressControl('tab', 'Holidays');

  expect(screen.getByRole('button', { name: /^Australia Day, .*Tuesday 26 January/ })).toHaveTextContent(/National/);
  expect(screen.getByRole('button', { name: /^Melbourne Cup, .*Tuesday 2 November/ })).toHaveTextContent(/State/);
  expect(screen.getByText('Melbourne · Updated today, 9:40 pm')).toBeOnTheScreen();
});

test('2. weekday default: a new 06:30 alarm repeats on weekdays and skips holidays', async () => {
  await renderApp();

  await openNewAlarm('06:30');

  expect(screen.getByRole('radio', { name: 'Weekdays' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Skip' })).toBeChecked();
});

test('3. holiday skip: an alarm set on the Friday before a Monday holiday next rings on Tuesday', async () => {
  await renderApp({ now: FRIDAY_NOON });

  await openNewAlarm('06:30');
  await pressButton('Save');

  expect(screen.getByText('Next: Tue 9 Mar — Mon is Labour Day')).toBeOnTheScreen();
});

test('4. alternate time: the same alarm with a different time next rings on Monday at 09:00', async () => {
  await renderApp({ now: FRIDAY_NOON });

  await openNewAlarm('06:30');
  await pressControl('radio', 'Different time');
  await pressButton(/^Holiday time/);
  await confirmPicker('09:00');
  await pressButton('Save');

  expect(screen.getByText('Next: Mon 8 Mar, 9:00 am — Labour Day')).toBeOnTheScreen();
});

describe('5. regional holiday: after switching from Brisbane to Logan', () => {
  async function switchToLogan() {
    const app = await renderApp({ cityName: 'Brisbane', now: '2027-08-10T12:00', alarms: [{}] });
    await pressButton('Work city, Brisbane');
    await chooseCity('Logan');
    return app;
  }

  test('Brisbane’s show day is absent', async () => {
    await switchToLogan();

    await pressControl('tab', 'Holidays');

    expect(screen.getByText('King’s Birthday')).toBeOnTheScreen();
    expect(screen.queryByText('Royal Queensland Show')).toBeNull();
  });

  test('the alarm rings on that day', async () => {
    const app = await switchToLogan();

    await advanceClockTo(app, '2027-08-11T06:30');

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  });
});

test('6. ignore a holiday: the next ring moves onto its date', async () => {
  await renderApp({ now: FRIDAY_NOON, alarms: [{}], url: '/holidays' });

  await pressControl('switch', 'Ignore Labour Day, Mon 8 Mar');
  await pressControl('tab', 'Alarms');

  expect(screen.getByText('Next: Mon 8 Mar')).toBeOnTheScreen();
});

describe('7. personal day off', () => {
  const options = { now: '2027-02-01T20:00', alarms: [{}] };

  test('a day off tomorrow moves the next ring past it', async () => {
    await renderApp(options);

    await addDayOffTomorrow();
    await pressControl('tab', 'Alarms');

    expect(screen.getByText('Next: Wed 3 Feb — Tue is a day off')).toBeOnTheScreen();
  });

  test('deleting the day off restores the ring', async () => {
    await renderApp(options);
    await addDayOffTomorrow();

    await pressButton(/^Day off, /);
    await pressButton('Delete day off');
    await pressButton('Delete');
    await pressControl('tab', 'Alarms');

    expect(screen.getByText('Next: tomorrow')).toBeOnTheScreen();
  });
});

test('8. offline ring: an alarm two minutes ahead shows the ringing screen and plays its tone', async () => {
  const app = await renderApp({ now: '2027-02-01T20:00', alarms: [{ time: '21:00', toneId: 3 }] });
  app.holidaySource.failure = 'offline';
  await pressButton(/^9:00 pm, Weekdays/);
  await pressButton(/^Alarm time/);
  await confirmPicker('20:02');
  await pressButton('Save');

  await advanceClockTo(app, '2027-02-01T20:02');

  expect(app.getPathname()).toBe('/ringing');
  expect(app.alarmScheduler.soundingToneId).toBe(3);
});

test('9. snooze limit: after the only snooze, the next ring has no Snooze button', async () => {
  const app = await renderApp({ alarms: [{ maxSnoozeCount: 1 }] });
  await advanceClockTo(app, '2027-01-27T06:30');

  await pressButton(/^Snooze/);
  await advanceClockTo(app, '2027-01-27T06:39');

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Snooze/ })).toBeNull();
});

test('10. permission missing: the red banner shows and no trigger is armed', async () => {
  const app = await prepareApp({ alarms: [{}] });
  app.alarmScheduler.setPermission('exactAlarm', 'denied');

  await launchApp(app);

  expect(screen.getByRole('alert')).toHaveTextContent('Alarms can’t ring on time — allow Alarms & reminders');
  expect(await getTriggerTime(app)).toBeNull();
});

describe('11. reboot', () => {
  async function launchAfterReboot() {
    const app = await prepareApp({ alarms: [{}] });
    app.alarmScheduler.reboot();
    return launchApp(app);
  }

  test('opening the app shows "Alarms re-armed"', async () => {
    await launchAfterReboot();

    expect(screen.getByText('Alarms re-armed')).toBeOnTheScreen();
  });

  test('the alarm rings as scheduled', async () => {
    const app = await launchAfterReboot();

    await advanceClockTo(app, '2027-01-27T06:30');

    expect(app.getPathname()).toBe('/ringing');
  });
});

test('12. privacy: a sync makes one request, which carries only the city and the years', async () => {
  const fetchSpy = jest.fn(async () => new Response(JSON.stringify({ ...HOLIDAY_FIXTURES.Melbourne, cities: CITIES })));
  const app = await prepareApp({ alarms: [{ label: 'Private label' }] });
  const httpSource = createHttpHolidaySource('https://holidays.example', fetchSpy);
  jest.spyOn(app.holidaySource, 'fetchHolidays').mockImplementation(httpSource.fetchHolidays);
  await launchApp(app, '/holidays');

  await pressButton(/^Refresh/);

  expect(fetchSpy.mock.calls).toEqual([
    [
      'https://holidays.example/holidays?city=Melbourne&from=2027&to=2028&view=full',
      { credentials: 'omit', signal: expect.anything() },
    ],
  ]);
});
