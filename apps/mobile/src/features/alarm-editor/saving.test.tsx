import { fireEvent, screen } from '@testing-library/react-native';

import { setAlarmEnabled } from '@/store/alarm-commands';
import { snoozeAlarms } from '@/store/scheduler-commands';
import { alarmsAtom } from '@/store/stored-data';

import {
  advanceClockTo,
  confirmPicker,
  enterText,
  flushUpdates,
  launchApp,
  prepareApp,
  pressButton,
  pressControl,
  renderApp,
  waitForRingingToClose,
} from '../../../test/render-app';

const NEW_URL = '/alarm/new';
const EDIT_URL = '/alarm/alarm-1';

describe('saving', () => {
  test('a first alarm takes two taps', async () => {
    const app = await renderApp();

    await pressButton(/^Add/);
    await pressButton('Save');

    expect(app.store.get(alarmsAtom)).toMatchObject([{ time: '06:30', repeat: 'weekdays', holidayMode: 'skip' }]);
  });

  test('saving returns to the list', async () => {
    const app = await renderApp({ url: NEW_URL });
    await enterText('Label', 'Work');

    await pressButton('Save');

    expect(app.getPathname()).toBe('/');
  });

  test('a double tap on Save stores one alarm', async () => {
    const app = await renderApp({ url: NEW_URL });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await flushUpdates();

    expect(app.store.get(alarmsAtom)).toHaveLength(1);
  });

  test('saving switches an alarm on', async () => {
    const app = await prepareApp({ alarms: [{}] });
    await setAlarmEnabled(app.store, 'alarm-1', false);
    await launchApp(app, EDIT_URL);

    await pressButton('Save');

    expect(app.alarmScheduler.plans).toMatchObject([{ alarmId: 'alarm-1' }]);
  });

  async function failToSave() {
    const app = await renderApp({ url: NEW_URL });
    await enterText('Label', 'Work');
    app.sqlite.run('PRAGMA query_only = ON');
    await pressButton('Save');
    app.sqlite.run('PRAGMA query_only = OFF');
    return app;
  }

  test('a failed save is reported', async () => {
    await failToSave();

    expect(screen.getByText('Couldn’t save this alarm. Please try again.')).toBeOnTheScreen();
  });

  test('a retry after a failed save stores the same draft', async () => {
    const app = await failToSave();

    await pressButton('Save');

    expect(app.store.get(alarmsAtom)).toMatchObject([{ label: 'Work' }]);
  });
});

describe('the message after a save', () => {
  test('it says how long it is until the alarm rings', async () => {
    await renderApp({ url: NEW_URL, now: '2027-01-27T22:40' });

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Rings in 7 h 50 min');
  });

  test('it is an hour shorter when daylight saving starts overnight', async () => {
    await renderApp({ url: NEW_URL, now: '2027-10-02T22:00' });
    await pressControl('radio', 'Every day');

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Rings in 7 h 30 min');
  });

  test('it promises no ring without the exact-alarm permission', async () => {
    await renderApp({ url: NEW_URL, permissions: { exactAlarm: 'denied' } });

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Saved, but it can’t ring until you allow Alarms & reminders');
  });

  test('it promises no ring if the alarm is not armed', async () => {
    const app = await renderApp({ url: NEW_URL });
    jest.spyOn(app.alarmScheduler, 'replacePlans').mockRejectedValue(new Error('replacePlans failed'));

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/Saved, but your alarms couldn’t be updated/);
  });

  test('it warns about an alarm that never rings', async () => {
    await renderApp({ url: EDIT_URL, alarms: [{ repeat: 'once', onceDate: '2027-01-26', holidayMode: 'skip' }] });

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Saved, but it won’t ring');
  });
});

describe('a snoozed Once alarm', () => {
  async function editSnoozedAlarm() {
    const app = await prepareApp({ alarms: [{ repeat: 'once', holidayMode: 'ring' }] });
    app.clock.advanceTo('2027-01-26T06:30');
    await snoozeAlarms(app.store, ['alarm-1']);
    await launchApp(app, EDIT_URL);
  }

  test('the editor shows its snooze', async () => {
    await editSnoozedAlarm();

    expect(screen.getByText('Snoozed until 6:39 am')).toBeOnTheScreen();
  });

  test('a new label keeps its snooze', async () => {
    await editSnoozedAlarm();
    await enterText('Label', 'Airport');

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Rings in 9 min');
  });

  test('a new time replaces its snooze', async () => {
    await editSnoozedAlarm();

    await pressButton(/^Alarm time/);
    await confirmPicker('07:00');

    expect(screen.getByText('Next: today')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('an unchanged alarm closes without a question', async () => {
    const app = await renderApp({ url: EDIT_URL, alarms: [{}] });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('Keep editing keeps the changes', async () => {
    await renderApp({ url: NEW_URL });
    await enterText('Label', 'Work');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Work');
  });

  test('the changes outlast a ring', async () => {
    const app = await renderApp({ url: NEW_URL, alarms: [{}] });
    await enterText('Label', 'Gym');
    await advanceClockTo(app, '2027-01-27T06:30');

    await pressButton(/^Dismiss/);
    await waitForRingingToClose();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  test('Discard closes the editor and stores nothing', async () => {
    const app = await renderApp({ url: NEW_URL });
    await enterText('Label', 'Work');
    await pressButton('Close');

    await pressButton('Discard');

    expect(app.getPathname()).toBe('/');
    expect(app.store.get(alarmsAtom)).toEqual([]);
  });
});

describe('deleting', () => {
  test('a confirmed delete removes the alarm and closes the editor', async () => {
    const app = await renderApp({ url: EDIT_URL, alarms: [{}] });
    await pressButton('Delete alarm');

    await pressButton('Delete');

    expect(app.alarmScheduler.plans).toEqual([]);
    expect(app.getPathname()).toBe('/');
  });

  test('a cancelled delete keeps the alarm', async () => {
    const app = await renderApp({ url: EDIT_URL, alarms: [{}] });
    await pressButton('Delete alarm');

    await pressButton('Cancel');

    expect(app.alarmScheduler.plans).toHaveLength(1);
  });

  test('a new alarm has no delete button', async () => {
    await renderApp({ url: NEW_URL });

    expect(screen.queryByRole('button', { name: 'Delete alarm' })).toBeNull();
  });

  test('an unknown id shows that the alarm was not found', async () => {
    await renderApp({ url: '/alarm/unknown' });

    expect(screen.getByText('Alarm not found')).toBeOnTheScreen();
  });
});
