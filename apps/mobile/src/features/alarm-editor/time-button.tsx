import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TimePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { formatTime, getTimeParts } from '@/domain/format';
import { uses24HourFormatAtom } from '@/store/time';
import { Pressable } from '@/ui/pressable';
import { useTheme } from '@/ui/theme';
import { TimeText } from '@/ui/time-text';
import { radii, spacing } from '@/ui/tokens';

import type { FieldProps } from './field-props';

export function TimeButton({ draft, onChange }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const picker = usePicker((time) => onChange({ ...draft, time }));

  return (
    <>
      <Pressable
        aria-label={`Alarm time, ${formatTime(draft.time, uses24HourFormat)}`}
        onPress={picker.openPicker}
        style={[styles.button, { backgroundColor: colors.accentContainer }]}
      >
        <TimeText size="editor" {...getTimeParts(draft.time, uses24HourFormat)} />
      </Pressable>
      {picker.isOpen && <TimePicker title="Alarm time" value={draft.time} {...picker.handlers} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.summary,
  },
});
