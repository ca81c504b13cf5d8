import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/services/date-time-pickers';
import { uses24HourFormatAtom } from '@/store/time';

import { useServices } from './use-services';

/** The platform's time picker, open while it is mounted. */
export function TimePicker(props: Omit<TimePickerProps, 'uses24HourFormat'>): ReactElement {
  const { dateTimePickers } = useServices();
  return <dateTimePickers.TimePicker {...props} uses24HourFormat={useAtomValue(uses24HourFormatAtom)} />;
}

/** The platform's date picker, open while it is mounted. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { dateTimePickers } = useServices();
  return <dateTimePickers.DatePicker {...props} />;
}
