import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import type { TestAppOptions } from '../../../test/create-test-app';
import { advanceClockTo, pressButton, pressControl, renderApp, runExternally } from '../../../test/render-app';

function openEditor(options: TestAppOptions = {}) {
  return renderApp({ url: '/alarm/alarm-1', alarms: [{}], ...options });
}

async function previewBellbird(options: TestAppOptions = {}) {
  const app = await openEditor(options);
  await pressButton(/^Tone/);
  await pressControl('radio', /^Bellbird/);
  return app;
}

describe('tones', () => {
  test('a selected tone plays and says so', async () => {
    const app = await previewBellbird();

    expect(app.tonePlayer.playingToneId).toBe(4);
    expect(screen.getByRole('radio', { name: /^Bellbird, Playing/ })).toBeChecked();
  });

  test('the selected tone is saved', async () => {
    const app = await previewBellbird();
    await pressButton('Done');

    await pressButton('Save');

    expect(app.alarmScheduler.plans).toMatchObject([{ toneId: 4 }]);
  });

  test('a second tap stops the preview', async () => {
    const app = await previewBellbird();

    await pressControl('radio', /^Bellbird/);

    expect(app.tonePlayer.playingToneId).toBeNull();
  });

  test('closing the sheet stops the preview', async () => {
    const app = await previewBellbird();

    await pressButton('Close Tone');

    expect(app.tonePlayer.playingToneId).toBeNull();
  });

  test('another screen stops the preview', async () => {
    const app = await previewBellbird();

    await runExternally(() => router.navigate('/day/2027-01-26'));

    expect(app.tonePlayer.playingToneId).toBeNull();
  });

  test('moving to the background stops the preview', async () => {
    const app = await previewBellbird();
    const calls = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');

    await runExternally(() => calls.forEach(([, listener]) => listener('background')));

    expect(app.tonePlayer.playingToneId).toBeNull();
  });

  test.each(['android', 'ios'] as const)('a ring on %s stops the preview', async (platform) => {
    const app = await previewBellbird({ platform });

    await advanceClockTo(app, '2027-01-27T06:30');

    expect(app.tonePlayer.playingToneId).toBeNull();
  });

  test('the sheet does not cover the ringing screen', async () => {
    const app = await previewBellbird();

    await advanceClockTo(app, '2027-01-27T06:30');

    expect(screen.queryByText('Marimba', { includeHiddenElements: true })).toBeNull();
  });

  test('a failed preview is reported', async () => {
    const app = await openEditor();
    jest.spyOn(app.tonePlayer, 'playTone').mockRejectedValue(new Error('playTone failed'));
    await pressButton(/^Tone/);

    await pressControl('radio', /^Bellbird/);

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t play that tone. Tap it to try again.');
  });
});

describe('vibration', () => {
  test('switching it off is saved', async () => {
    const app = await openEditor();
    await pressControl('switch', 'Vibrate');

    await pressButton('Save');

    expect(app.alarmScheduler.plans).toMatchObject([{ vibrate: false }]);
  });

  test('iOS has no Vibrate switch', async () => {
    await openEditor({ platform: 'ios' });

    expect(screen.queryByRole('switch', { name: 'Vibrate' })).toBeNull();
  });
});

describe('snooze', () => {
  test('the length and the limit are saved', async () => {
    const app = await openEditor();
    await pressButton('Snooze, 9 min, 3 times');
    await pressButton('Increase snooze length');
    await pressButton('Decrease snooze limit');
    await pressButton('Done');

    await pressButton('Save');

    expect(app.alarmScheduler.plans).toMatchObject([{ snoozeMinutes: 10, maxSnoozeCount: 2 }]);
  });

  test('the length stops at 30 minutes', async () => {
    await openEditor({ alarms: [{ snoozeMinutes: 30 }] });

    await pressButton(/^Snooze/);

    expect(screen.getByRole('button', { name: 'Increase snooze length' })).toBeDisabled();
  });

  test('a limit of 0 reads as Off', async () => {
    await openEditor({ alarms: [{ maxSnoozeCount: 0 }] });

    expect(screen.getByRole('button', { name: 'Snooze, Off' })).toBeOnTheScreen();
  });
});
