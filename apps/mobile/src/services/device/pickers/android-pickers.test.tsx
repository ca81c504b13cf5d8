import { fireEvent, render, screen } from '@testing-library/react-native';

import { createAndroidPickers } from './android-pickers';
import { FakeClock } from '../../../../test/fakes/fake-clock';

// jest-expo's stand-in for the ExpoUI native module lacks this function.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) => ({ ...expo.requireNativeModule(name), getMaterialColors: () => ({}) }),
  };
});

// The JavaScript half of @expo/ui runs unmocked. The OS zone, Perth, differs from this process's, as after travel.
const { TimePicker, DatePicker } = createAndroidPickers(
  new FakeClock({ now: '2027-01-25T21:40', timeZone: 'Australia/Perth' }),
);

function getNativeDialog() {
  return screen.container.queryAll((element) => 'onDateSelected' in element.props)[0];
}

async function renderPicker(Picker, props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<Picker title="Field" {...callbacks} {...props} />);
  return callbacks;
}

test('the time dialog opens on the value in the OS zone', async () => {
  await renderPicker(TimePicker, { value: '06:30', uses24HourFormat: false });

  expect(getNativeDialog().props.initialDate).toBe(Date.parse('2025-01-15T06:30+08:00'));
});

test('confirming the time dialog returns the time in the OS zone', async () => {
  const { onConfirm } = await renderPicker(TimePicker, { value: '06:30', uses24HourFormat: false });

  await fireEvent(getNativeDialog(), 'dateSelected', { nativeEvent: { date: Date.parse('2025-01-15T05:45+08:00') } });

  expect(onConfirm).toHaveBeenCalledWith('05:45');
});

test('the date dialog opens on the UTC day of the value', async () => {
  await renderPicker(DatePicker, { value: '2027-01-26' });

  expect(getNativeDialog().props.initialDate).toBe(Date.parse('2027-01-26T00:00Z'));
});

test('the date dialog receives minimumDate in the OS zone', async () => {
  await renderPicker(DatePicker, { value: '2027-01-26', minimumDate: '2027-01-25' });

  expect(getNativeDialog().props.selectableDates.start).toBe(Date.parse('2027-01-25T12:00+08:00'));
});

test('confirming the date dialog returns the picked UTC day', async () => {
  const { onConfirm } = await renderPicker(DatePicker, { value: '2027-01-31' });

  await fireEvent(getNativeDialog(), 'dateSelected', { nativeEvent: { date: Date.parse('2027-04-04T00:00Z') } });

  expect(onConfirm).toHaveBeenCalledWith('2027-04-04');
});

test('dismissing a dialog calls onCancel', async () => {
  const { onCancel } = await renderPicker(DatePicker, { value: '2027-01-26' });

  await fireEvent(getNativeDialog(), 'dismissRequest');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
