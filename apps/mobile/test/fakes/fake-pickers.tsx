import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps, DateTimePickers } from '@/services/date-time-pickers';

/** A text field labelled "Picker": changing its text confirms that value, and blurring it cancels. */
function FakePicker({ value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Picker" value={value} onChangeText={onConfirm} onBlur={onCancel} />;
}

export const fakePickers: DateTimePickers = { TimePicker: FakePicker, DatePicker: FakePicker };
