import { DateTimePicker, type DateTimePickerProps } from '@expo/ui/community/datetime-picker';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clock } from '@/services/clock';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '@/services/date-time-pickers';
import { BottomSheetModal } from '@/ui/bottom-sheet-modal';
import { Button } from '@/ui/button';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import {
  clampToMinimumDate,
  convertDateToInstant,
  convertInstantToDate,
  convertInstantToTime,
  convertTimeToInstant,
} from './picker-values';

type PickerSheetProps = Pick<DateTimePickerProps, 'mode' | 'display' | 'minimumDate'> & {
  title: string;
  initialInstant: Date;
  onConfirm: (instant: Date) => void;
  onCancel: () => void;
};

/** The iOS picker is inline and reports every movement, so the sheet holds the selection until Done. */
function PickerSheet({ title, initialInstant, onConfirm, onCancel, ...pickerProps }: PickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const [selectedInstant, setSelectedInstant] = useState(initialInstant);

  const footer = (
    <View style={styles.buttonRow}>
      <Button label="Cancel" variant="tonal" onPress={onCancel} style={styles.button} />
      <Button label="Done" onPress={() => onConfirm(selectedInstant)} style={styles.button} />
    </View>
  );

  return (
    <BottomSheetModal isVisible title={title} onClose={onCancel} footer={footer}>
      <DateTimePicker
        {...pickerProps}
        value={selectedInstant}
        accentColor={colors.accentText}
        onValueChange={(_event, instant) => setSelectedInstant(instant)}
      />
    </BottomSheetModal>
  );
}

/** Returns the wheel and the calendar, each in a sheet. The wheel follows the system's 12- or 24-hour setting. */
export function createIosPickers(clock: Clock): DateTimePickers {
  function TimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactElement {
    return (
      <PickerSheet
        title={title}
        mode="time"
        display="spinner"
        initialInstant={convertTimeToInstant(value, clock)}
        onConfirm={(instant) => onConfirm(convertInstantToTime(instant, clock))}
        onCancel={onCancel}
      />
    );
  }

  function DatePicker({ title, value, minimumDate, onConfirm, onCancel }: DatePickerProps): ReactElement {
    return (
      <PickerSheet
        title={title}
        mode="date"
        display="inline"
        initialInstant={convertDateToInstant(clampToMinimumDate(value, minimumDate), clock)}
        minimumDate={minimumDate === undefined ? undefined : convertDateToInstant(minimumDate, clock)}
        onConfirm={(instant) => onConfirm(convertInstantToDate(instant, clock))}
        onCancel={onCancel}
      />
    );
  }

  return { TimePicker, DatePicker };
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
