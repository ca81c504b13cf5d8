import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DatePicker } from '@/common/pickers';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { todayAtom } from '@/store/time';
import { FieldError } from '@/ui/field-error';
import { ListRow } from '@/ui/list-row';
import { getRowShape } from '@/ui/row-position';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

type DateRowProps = {
  icon: LucideIcon;
  title: string;
  date: LocalDate | undefined;
  /** The date at which the picker opens while `date` is undefined. */
  suggestedDate: LocalDate;
  minimumDate: LocalDate;
  error: string | undefined;
  onChange: (date: LocalDate) => void;
};

export function DateRow({
  icon,
  title,
  date,
  suggestedDate,
  minimumDate,
  error,
  onChange,
}: DateRowProps): ReactElement {
  const { colors } = useTheme();
  const today = useAtomValue(todayAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(newDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(newDate);
  }

  return (
    <View style={[getRowShape(), { backgroundColor: colors.surface }]}>
      <ListRow
        icon={icon}
        title={title}
        value={date === undefined ? 'Choose' : formatDate(date, today)}
        valueColor={date === undefined ? 'accentText' : 'text'}
        hasChevron
        onPress={openPicker}
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      {isPickerOpen && (
        <DatePicker
          title={title}
          value={date ?? suggestedDate}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
