import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing, typeScale } from './tokens';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string | null;
  /** Displayed only: text over the limit is kept, so that the user can shorten it. */
  counter?: { count: number; limit: number };
};

export function TextField({ label, error, counter, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.surfaceRaised;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {counter && (
          <Text variant="caption" color={counter.count > counter.limit ? 'error' : 'textSecondary'} isTabular>
            {`${counter.count}/${counter.limit}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        returnKeyType="done"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
});
