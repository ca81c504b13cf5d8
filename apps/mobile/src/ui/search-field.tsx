import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useTheme } from './theme';
import { radii, sizes, spacing, typeScale } from './tokens';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
};

export function SearchField({ label, value, onChangeText, onFocusChange }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    // Android's back action hides the keyboard and leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused]);

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: isFocused ? colors.accentText : colors.surface },
      ]}
    >
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        maxFontSizeMultiplier={1.3}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
});
