import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheetModal } from './bottom-sheet-modal';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Text } from './text';
import type { ToastContent } from './toast';
import { ToastProvider, useToast } from './toast-provider';
import { getToastTimeoutMs } from './toast-timeout';

const UNDO_TOAST = { message: 'Alarm deleted', action: { label: 'Undo', onPress: jest.fn() } };

function ToastButton({ content }: { content: ToastContent }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(content)} />;
}

async function renderToast(content: ToastContent) {
  await render(<ToastButton content={content} />, { wrapper: ToastProvider });
  await userEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the confirm button of a dialog calls onConfirm', async () => {
  const onConfirm = jest.fn();
  await render(
    <ConfirmDialog
      isVisible
      title="Delete this alarm?"
      message="It will not ring again."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('the close button of a sheet calls onClose', async () => {
  const onClose = jest.fn();
  await render(
    <BottomSheetModal isVisible title="Tone" onClose={onClose}>
      <Text>Magpie</Text>
    </BottomSheetModal>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Close Tone' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the action button of a toast runs its action', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'Alarm deleted', action: { label: 'Undo', onPress } });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast disappears after its timeout', async () => {
  await renderToast({ message: 'Alarms re-armed' });
  const toast = screen.getByRole('status', { name: 'Alarms re-armed' });

  await act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test('a toast stays for the timeout that Android recommends', async () => {
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(60_000);
  await renderToast(UNDO_TOAST);

  await act(() => jest.advanceTimersByTimeAsync(59_000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a toast with an action stays longer under VoiceOver', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  const timeoutMs = await getToastTimeoutMs(true).finally(() => platform.restore());

  expect(timeoutMs).toBe(30_000);
});

test.each([
  ['closes', 'ends', State.END, 1],
  ['stays open', 'is cancelled', State.CANCELLED, 0],
])('a sheet %s when a long drag %s', async (_outcome, _ending, finalState, expectedCallCount) => {
  const onClose = jest.fn();
  await render(
    <BottomSheetModal isVisible title="Tone" onClose={onClose}>
      <Text>Magpie</Text>
    </BottomSheetModal>,
  );

  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{}, { state: finalState, translationY: 200 }]);
    await jest.advanceTimersByTimeAsync(500);
  });

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
