import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '@/domain/local-time';

type PickerProps<Value> = {
  /** Names the field, such as "Holiday time". */
  title: string;
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
};

export type TimePickerProps = PickerProps<LocalTime> & { uses24HourFormat: boolean };
export type DatePickerProps = PickerProps<LocalDate> & { minimumDate?: LocalDate };

/** The platform's modal pickers. Each is open while it is mounted. */
export type DateTimePickers = {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
};
