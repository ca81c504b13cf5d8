import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { fontFamilies, typeScale, type ColorRole } from './tokens';

type TextVariant = keyof typeof typeScale;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
  isTabular?: boolean;
};

// Limits the variants that are already large, so that one word still fits a 320 dp screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.1,
  display: 1.3,
  title: 1.4,
  heading: 1.5,
  subheading: 1.6,
};

const IsNestedContext = createContext(false);

/** Defaults to the `body` variant and `text` colour. Inside another `Text`, it inherits both instead. */
export function Text({
  variant,
  color,
  weight,
  align,
  isTabular,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  return (
    <NativeText
      maxFontSizeMultiplier={variant && MAX_FONT_SCALES[variant]}
      style={[
        !isNested && [styles.root, { color: colors.text }],
        variant && typeScale[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  root: { ...typeScale.body, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
