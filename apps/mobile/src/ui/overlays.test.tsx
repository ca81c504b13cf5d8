import { act, render, screen, userEvent } from '@testing-library/react-native';

import { BottomSheetModal } from './bottom-sheet-modal';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Text } from './text';
import type { ToastContent } from './toast';
import { ToastProvider, useToast } from './toast-provider';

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
