import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { todayAtom } from '@/store/time';
import { FieldError } from '@/ui/field-error';
import { FieldRow, fieldRowStyles } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';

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
  const today = useAtomValue(todayAtom);
  const picker = usePicker(onChange);

  return (
    <FieldRow>
      <ListRow
        icon={icon}
        title={title}
        value={date === undefined ? 'Choose' : formatDate(date, today)}
        valueColor={date === undefined ? 'accentText' : 'text'}
        hasChevron
        onPress={picker.openPicker}
      />
      {error && (
        <View style={fieldRowStyles.message}>
          <FieldError message={error} />
        </View>
      )}
      {picker.isOpen && (
        <DatePicker title={title} value={date ?? suggestedDate} minimumDate={minimumDate} {...picker.handlers} />
      )}
    </FieldRow>
  );
}
