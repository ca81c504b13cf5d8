import { fireEvent, screen } from '@testing-library/react-native';

import { createPresetRoster } from '@/domain/roster';
import { snoozeAlarms } from '@/store/scheduler-commands';

import { getTriggerTime } from '../../../test/get-trigger-time';
import {
  advanceClockTo,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  runExternally,
  waitForRingingToClose,
} from '../../../test/render-app';

const WORK = { label: 'Work' };
const WORK_CARD = /^6:30 am, Work, Weekdays/;

async function deleteWorkAlarm() {
  const card = screen.getByRole('button', { name: WORK_CARD });
  await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

async function renderSnoozedAlarm() {
  const app = await renderApp({ alarms: [WORK] });
  await advanceClockTo(app, '2027-01-27T06:30');
  await runExternally(() => snoozeAlarms(app.store, ['alarm-1']));
  await waitForRingingToClose();
  return app;
}

describe('an alarm card', () => {
  test('names the holiday that it skips', async () => {
    await renderApp({ alarms: [WORK] });

    expect(screen.getByText('Next: Wed 27 Jan — Tue is Australia Day')).toBeOnTheScreen();
  });

  test('tells a screen reader its holiday mode', async () => {
    await renderApp({ alarms: [WORK] });

    expect(screen.getByRole('button', { name: /, skips holidays$/ })).toBeOnTheScreen();
  });

  test('says "Won’t ring" when no date qualifies', async () => {
    await renderApp({ alarms: [{ repeat: 'once', onceDate: '2027-01-26', holidayMode: 'skip' }] });

    expect(screen.getByText('Won’t ring')).toBeOnTheScreen();
  });

  test('follows the 24-hour setting', async () => {
    await renderApp({ alarms: [{ time: '18:05' }], uses24HourFormat: true });

    expect(screen.getByRole('switch', { name: '18:05 alarm' })).toBeOnTheScreen();
  });

  test('opens its editor', async () => {
    const app = await renderApp({ alarms: [WORK] });

    await pressButton(WORK_CARD);

    expect(app.getPathname()).toBe('/alarm/alarm-1');
  });

  test('disarms the alarm when switched off', async () => {
    const app = await renderApp({ alarms: [WORK] });

    await pressControl('switch', '6:30 am Work');

    expect(app.alarmScheduler.plans).toEqual([]);
  });

  test('shows when a snooze ends', async () => {
    await renderSnoozedAlarm();

    expect(screen.getByText('Snoozed until 6:39 am')).toBeOnTheScreen();
  });

  test('dismisses a snooze and stays armed for tomorrow', async () => {
    const app = await renderSnoozedAlarm();

    await pressButton('Dismiss, 6:30 am Work');

    expect(await getTriggerTime(app)).toBe('2027-01-28T06:30');
  });
});

describe('Skip next', () => {
  const options = { now: '2027-01-27T22:00', alarms: [WORK] };

  test('skips one ring in one tap', async () => {
    await renderApp(options);

    await pressButton(/^Skip next/);

    expect(screen.getByText('Next: Fri 29 Jan — Thu skipped')).toBeOnTheScreen();
  });

  test.each([['Undo'], [/^Unskip/]])('is reversed by %s', async (buttonName) => {
    await renderApp(options);
    await pressButton(/^Skip next/);

    await pressButton(buttonName);

    expect(screen.getByText('Next: tomorrow')).toBeOnTheScreen();
  });

  test('cannot skip a second day', async () => {
    await renderApp(options);

    await pressButton(/^Skip next/);

    expect(screen.queryByRole('button', { name: /^Skip next/ })).toBeNull();
  });
});

describe('deleting', () => {
  test('the last alarm shows the empty state', async () => {
    await renderApp({ alarms: [WORK] });

    await deleteWorkAlarm();

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  test('and undoing arms the alarm again', async () => {
    const app = await renderApp({ alarms: [WORK] });
    await deleteWorkAlarm();

    await pressButton('Undo');

    expect(await getTriggerTime(app)).toBe('2027-01-27T06:30');
  });
});

describe('the summary', () => {
  test('says "Sleep in" before a holiday', async () => {
    await renderApp({ alarms: [WORK] });

    expect(screen.getByText('Sleep in')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-25T21:40', 'Tomorrow is Australia Day'],
    ['2027-01-26T05:00', 'Today is Australia Day'],
    ['2027-01-26T21:40', 'Tomorrow is a work day'],
    ['2027-01-27T01:00', 'Today is a work day'],
    ['2027-01-29T21:40', 'No alarm tomorrow'],
  ])('at %s says "%s"', async (now, caption) => {
    await renderApp({ now, alarms: [WORK] });

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test('names a rostered day off', async () => {
    const roster = createPresetRoster('nineDayFortnight', '2027-02-01');

    await renderApp({ now: '2027-01-31T20:00', alarms: [{ repeat: 'roster', roster }] });

    expect(screen.getByText('Rostered off tomorrow')).toBeOnTheScreen();
  });

  test('says when every alarm is off', async () => {
    await renderApp({ alarms: [WORK] });

    await pressControl('switch', '6:30 am Work');

    expect(screen.getByText('All off')).toBeOnTheScreen();
  });

  test('counts down as time passes', async () => {
    const app = await renderApp({ now: '2027-01-27T22:40', alarms: [WORK] });

    await advanceClockTo(app, '2027-01-27T22:41');

    expect(screen.getByText('Rings in 7 h 49 min')).toBeOnTheScreen();
  });

  test('is current after returning from the background', async () => {
    const app = await renderApp({ alarms: [WORK] });
    app.clock.advanceTo('2027-01-26T22:40');

    await returnToForeground();

    expect(screen.getByText('Rings in 7 h 50 min')).toBeOnTheScreen();
  });

  test('counts the hour that daylight saving removes', async () => {
    await renderApp({ now: '2027-10-02T22:00', alarms: [{ repeat: 'daily' }] });

    expect(screen.getByText('Rings in 7 h 30 min')).toBeOnTheScreen();
  });

  test('promises no ring without the exact-alarm permission', async () => {
    await renderApp({ now: '2027-01-27T22:40', alarms: [WORK], permissions: { exactAlarm: 'denied' } });

    expect(screen.queryByText(/^Rings in|^Next/)).toBeNull();
  });
});

describe('the week strip', () => {
  test('starts from the new date after midnight', async () => {
    const app = await renderApp({ alarms: [WORK] });

    await advanceClockTo(app, '2027-01-26T00:00');

    expect(screen.getByRole('button', { name: 'Mon 1, 6:30 am alarm' })).toBeOnTheScreen();
  });

  test('opens the day sheet', async () => {
    const app = await renderApp({ alarms: [WORK] });

    await pressButton('Tue 26, no alarm, Australia Day');

    expect(app.getPathname()).toBe('/day/2027-01-26');
  });
});
