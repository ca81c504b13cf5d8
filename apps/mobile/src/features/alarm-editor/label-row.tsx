import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { MAX_LABEL_LENGTH } from '@/domain/alarm-validation';
import { countCharacters, normalizeText } from '@/domain/validation';
import { FieldRow, fieldRowStyles } from '@/ui/field-row';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { spacing, typeScale } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

import { FormError, useAlarmForm, type ViewInstance } from './alarm-form';
import type { FieldProps } from './field-props';

export function LabelRow({ draft, onChange }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const { errors, scrollToView } = useAlarmForm();
  const isLargeFont = useIsLargeFont();
  const rowRef = useRef<ViewInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    scrollToView(rowRef.current);
    // A row near the end of the form can scroll far enough only once the keyboard has shortened the form.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToView(rowRef.current));
    return () => subscription.remove();
  }, [isFocused, scrollToView]);

  return (
    <FieldRow ref={rowRef}>
      <View style={styles.row}>
        <Icon icon={Tag} color={isFocused ? 'accentText' : 'textSecondary'} />
        <View aria-hidden style={styles.title}>
          <Text>Label</Text>
          {(isFocused || errors.label) && (
            <Text variant="caption" color={errors.label ? 'error' : 'textSecondary'} isTabular>
              {`${countCharacters(normalizeText(draft.label))}/${MAX_LABEL_LENGTH}`}
            </Text>
          )}
        </View>
        <TextInput
          aria-label="Label"
          value={draft.label}
          placeholder="Add a label"
          returnKeyType="done"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          onChangeText={(label) => onChange({ ...draft, label })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isLargeFont ? styles.stackedInput : styles.inlineInput, { color: colors.text }]}
        />
      </View>
      <FormError field="label" style={fieldRowStyles.message} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { paddingVertical: 6 },
  input: {
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  inlineInput: { flex: 1, textAlign: 'right' },
  stackedInput: { width: '100%' },
});
