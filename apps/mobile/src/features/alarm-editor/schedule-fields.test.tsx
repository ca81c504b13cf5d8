import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { AlarmDraft } from '@/domain/alarm';
import { alarmsAtom } from '@/store/stored-data';

import type { TestAppOptions } from '../../../test/create-test-app';
import {
  advanceClockTo,
  confirmPicker,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/render-app';

function openEditor(fields: Partial<AlarmDraft> = {}, options: TestAppOptions = {}) {
  return renderApp({ url: '/alarm/alarm-1', alarms: [fields], ...options });
}

async function pickValue(buttonName: RegExp, value: string) {
  await pressButton(buttonName);
  await confirmPicker(value);
}

describe('time and repeat', () => {
  test('the picked time is shown', async () => {
    await openEditor();

    await pickValue(/^Alarm time/, '17:05');

    expect(screen.getByRole('button', { name: 'Alarm time, 5:05 pm' })).toBeOnTheScreen();
  });

  test('an open picker does not cover the ringing screen', async () => {
    const app = await openEditor();
    await pressButton(/^Alarm time/);

    await advanceClockTo(app, '2027-01-27T06:30');

    expect(screen.queryByLabelText('Picker', { includeHiddenElements: true })).toBeNull();
  });

  test('Weekly rings on the chosen day', async () => {
    await openEditor();

    await pressControl('radio', 'Weekly');
    await pressControl('radio', 'Saturday');

    expect(screen.getByText('Next: Sat 30 Jan')).toBeOnTheScreen();
  });

  test('Custom stores the chosen days', async () => {
    const app = await openEditor();
    await pressControl('radio', 'Custom');
    await pressControl('checkbox', 'Tuesday');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    expect(app.store.get(alarmsAtom)).toMatchObject([{ repeat: 'custom', days: [1, 3, 4, 5, 7] }]);
  });

  test('the Once date follows the time', async () => {
    await openEditor();
    await pressControl('radio', 'Once');

    await pickValue(/^Alarm time/, '23:00');

    expect(screen.getByRole('button', { name: 'Date, Mon 25 Jan' })).toBeOnTheScreen();
  });

  test('a chosen Once date no longer follows the time', async () => {
    await openEditor();
    await pressControl('radio', 'Once');
    await pickValue(/^Date/, '2027-02-03');

    await pickValue(/^Alarm time/, '23:00');

    expect(screen.getByRole('button', { name: 'Date, Wed 3 Feb' })).toBeOnTheScreen();
  });

  test('an alarm that is changed from Weekdays to Once rings on Good Friday', async () => {
    await openEditor({ time: '04:00' }, { now: '2027-03-25T21:00' });

    await pressControl('radio', 'Once');

    expect(screen.getByText('Next: tomorrow')).toBeOnTheScreen();
  });
});

describe('holidays and days off', () => {
  const daysOff = [{ name: 'Leave', startDate: '2027-01-27', endDate: '2027-01-27' }];

  test('Skip explains the skipped holiday', async () => {
    await openEditor();

    expect(screen.getByText('Next: Wed 27 Jan — Tue is Australia Day')).toBeOnTheScreen();
  });

  test('Different time names the holiday and its time', async () => {
    await openEditor();

    await pressControl('radio', 'Different time');

    expect(screen.getByText('Next: Tue 26 Jan, 9:00 am — Australia Day')).toBeOnTheScreen();
  });

  test('a chosen holiday mode outlasts a change of the repeat mode', async () => {
    await openEditor();
    await pressControl('radio', 'Different time');

    await pressControl('radio', 'Every day');

    expect(screen.getByRole('radio', { name: 'Different time' })).toBeChecked();
  });

  test('an alarm can ring on holidays and skip days off', async () => {
    const app = await openEditor({}, { daysOff });
    await pressButton(/^Set separately/);
    await pressControl('radio', 'Ring normally');

    await pressButton('Save');

    const [plan] = app.alarmScheduler.plans;
    expect(plan?.dateExceptions).toEqual({ '2027-01-27': { time: null, reason: null } });
  });

  test('a different time on days off alone has its own row', async () => {
    await openEditor({ dayOffMode: 'skip' });

    await pressControl('radio', 'Different time on days off');

    expect(screen.getByRole('button', { name: 'Day-off time, 9:00 am' })).toBeOnTheScreen();
  });

  test('Match holidays makes days off follow the holiday mode again', async () => {
    const app = await openEditor({ dayOffMode: 'ring' });
    await pressButton('Match holidays');

    await pressButton('Save');

    expect(app.store.get(alarmsAtom)).toMatchObject([{ dayOffMode: null }]);
  });
});

describe('validation', () => {
  test('Custom needs a day', async () => {
    await openEditor({ repeat: 'custom', days: [3] });

    await pressControl('checkbox', 'Wednesday');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
    expect(screen.getByText('Won’t ring')).toBeOnTheScreen();
  });

  test('a Once date must not have passed', async () => {
    await openEditor({ repeat: 'once' });

    await pickValue(/^Date/, '2027-01-25');

    expect(screen.getByRole('alert')).toHaveTextContent('That date and time have passed');
  });

  test('a Once time that passes while the editor is open is refused on Save', async () => {
    const app = await openEditor({ repeat: 'once', onceDate: '2027-01-25', time: '23:00' });
    await pickValue(/^Alarm time/, '21:41');
    app.clock.advanceTo('2027-01-25T21:42');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That date and time have passed');
  });

  test('the holiday time must differ from the alarm time', async () => {
    await openEditor({ holidayMode: 'altTime' });

    await pickValue(/^Holiday time/, '06:30');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that differs from the alarm time');
  });

  test('a label of 41 characters is refused and kept', async () => {
    await openEditor();
    await enterText('Label', 'a'.repeat(41));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Keep the label to 40 characters');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('a'.repeat(41));
  });

  test('Save announces the error again', async () => {
    await openEditor();
    await enterText('Label', 'a'.repeat(41));
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Keep the label to 40 characters');
  });
});
