import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';
import { ChoiceChips } from './choice-chips';
import { ListRow } from './list-row';
import { MultiChoiceChips } from './multi-choice-chips';
import { SegmentedControl } from './segmented-control';
import { Stepper } from './stepper';
import { Switch } from './switch';
import { TextField } from './text-field';
import { TimeText } from './time-text';

const WEEKDAY_OPTIONS = [
  { value: 1, label: 'Mon', accessibleName: 'Monday' },
  { value: 2, label: 'Tue', accessibleName: 'Tuesday' },
];

test('pressing a switch reports the opposite value', async () => {
  const onChange = jest.fn();
  await render(<Switch label="Vibrate" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Vibrate', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test.each([
  ['ChoiceChips', ChoiceChips],
  ['SegmentedControl', SegmentedControl],
])('%s reports the pressed radio', async (_name, RadioGroup) => {
  const onChange = jest.fn();
  await render(<RadioGroup label="Day" options={WEEKDAY_OPTIONS} value={1} onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Tuesday', checked: false }));

  expect(onChange).toHaveBeenCalledWith(2);
});

test('MultiChoiceChips reports values in option order', async () => {
  const onChange = jest.fn();
  await render(<MultiChoiceChips label="Days" options={WEEKDAY_OPTIONS} values={[2]} onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

  expect(onChange).toHaveBeenCalledWith([1, 2]);
});

test('a stepper at its maximum cannot increase', async () => {
  await render(<Stepper label="snooze length" value={30} min={1} max={30} formatValue={String} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase snooze length' })).toBeDisabled();
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a pressable row is named by its title and value', async () => {
  await render(<ListRow title="Tone" value="Magpie" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Tone, Magpie' })).toBeOnTheScreen();
});

test('a text field shows its error as an alert', async () => {
  await render(<TextField label="Name" value="" error="Enter a name" />);

  expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
});

test('a time reads as one text with its period', async () => {
  await render(<TimeText digits="6:30" period="am" size="card" />);

  expect(screen.getByText('6:30 am')).toBeOnTheScreen();
});
