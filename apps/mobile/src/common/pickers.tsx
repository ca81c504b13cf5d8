import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/services/date-time-pickers';
import { uses24HourFormatAtom } from '@/store/time';

import { useServices } from './use-services';

// A picker has its own window, which would cover the ringing screen, so it is hidden while its screen is not focused.

/** The platform's time picker, open while it is mounted. */
export function TimePicker(props: Omit<TimePickerProps, 'uses24HourFormat'>): ReactElement | null {
  const { dateTimePickers } = useServices();
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  return useIsFocused() ? <dateTimePickers.TimePicker {...props} uses24HourFormat={uses24HourFormat} /> : null;
}

/** The platform's date picker, open while it is mounted. */
export function DatePicker(props: DatePickerProps): ReactElement | null {
  const { dateTimePickers } = useServices();
  return useIsFocused() ? <dateTimePickers.DatePicker {...props} /> : null;
}
