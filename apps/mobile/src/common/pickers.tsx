import { useAtomValue } from 'jotai';
import { use, type ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/services/date-time-pickers';
import { uses24HourFormatAtom } from '@/store/time';
import { ShowsModalsContext } from '@/ui/overlay-modal';

import { useServices } from './use-services';

/** The platform's time picker, open while it is mounted. */
export function TimePicker(props: Omit<TimePickerProps, 'uses24HourFormat'>): ReactElement | null {
  const { dateTimePickers } = useServices();
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  return use(ShowsModalsContext) ? <dateTimePickers.TimePicker {...props} uses24HourFormat={uses24HourFormat} /> : null;
}

/** The platform's date picker, open while it is mounted. */
export function DatePicker(props: DatePickerProps): ReactElement | null {
  const { dateTimePickers } = useServices();
  return use(ShowsModalsContext) ? <dateTimePickers.DatePicker {...props} /> : null;
}
