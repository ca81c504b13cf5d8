import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/local-time';
import type { Clock } from '@/services/clock';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '@/services/date-time-pickers';

import { clampToMinimumDate, convertDateToInstant, convertInstantToTime, convertTimeToInstant } from './picker-values';

// For the selected date only, @expo/ui converts to and from Compose's UTC days with the local fields of `Date`.
// Writing and reading those same fields cancels the zone that Hermes holds, whether or not it is current.
function writeLocalFields(date: LocalDate): Date {
  return new Date(`${date}T12:00`);
}

function readLocalFields(date: Date): LocalDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** Returns the Material dialogs, which take their colours from the system theme. */
export function createAndroidPickers(clock: Clock): DateTimePickers {
  function TimePicker({ value, uses24HourFormat, onConfirm, onCancel }: TimePickerProps): ReactElement {
    return (
      <DateTimePicker
        mode="time"
        presentation="dialog"
        is24Hour={uses24HourFormat}
        value={convertTimeToInstant(value, clock)}
        onValueChange={(_event, instant) => onConfirm(convertInstantToTime(instant, clock))}
        onDismiss={onCancel}
        style={styles.host}
      />
    );
  }

  function DatePicker({ value, minimumDate, onConfirm, onCancel }: DatePickerProps): ReactElement {
    return (
      <DateTimePicker
        mode="date"
        presentation="dialog"
        value={writeLocalFields(clampToMinimumDate(value, minimumDate))}
        minimumDate={minimumDate === undefined ? undefined : convertDateToInstant(minimumDate, clock)}
        onValueChange={(_event, date) => onConfirm(readLocalFields(date))}
        onDismiss={onCancel}
        style={styles.host}
      />
    );
  }

  return { TimePicker, DatePicker };
}

const styles = StyleSheet.create({
  // The dialog has its own window; its empty host view must not take a gap in the parent's layout.
  host: { position: 'absolute' },
});
