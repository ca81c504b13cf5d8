import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createIosPickers } from './ios-pickers';
import { FakeClock } from '../../../../test/fakes/fake-clock';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

const { TimePicker, DatePicker } = createIosPickers(
  new FakeClock({ now: '2027-01-25T21:40', timeZone: 'Australia/Perth' }),
);

async function renderPicker(Picker, props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<Picker title="Field" {...callbacks} {...props} />);
  return callbacks;
}

async function selectInstant(isoInstant) {
  const [pickerProps] = jest.mocked(DateTimePicker).mock.lastCall;
  await act(() => pickerProps.onValueChange({}, new Date(isoInstant)));
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
}

test('Done without a change returns the initial time', async () => {
  const { onConfirm } = await renderPicker(TimePicker, { value: '06:30' });

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('06:30');
});

test('Done returns the time on the wheel', async () => {
  const { onConfirm } = await renderPicker(TimePicker, { value: '06:30' });
  await selectInstant('2025-01-15T05:45+08:00');

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('05:45');
});

test('Done returns the date on the calendar', async () => {
  const { onConfirm } = await renderPicker(DatePicker, { value: '2027-01-26' });
  await selectInstant('2027-03-08T12:00+08:00');

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('2027-03-08');
});

test('Cancel discards the selection', async () => {
  const { onConfirm, onCancel } = await renderPicker(TimePicker, { value: '06:30' });
  await selectInstant('2025-01-15T05:45+08:00');

  await pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
