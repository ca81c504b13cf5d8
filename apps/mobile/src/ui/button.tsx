import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, tones, type ColorRole } from './tokens';

type ButtonColors = { foreground: ColorRole; background?: ColorRole };

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'text', background: 'surfaceRaised' },
  surface: { foreground: 'text', background: 'surface' },
  text: { foreground: 'accentText' },
  destructive: tones.error,
} satisfies Record<string, ButtonColors>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A named variant, or explicit colour roles for a button on a tinted container. */
  variant?: keyof typeof VARIANT_COLORS | ButtonColors;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: ViewProps['style'];
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background }: ButtonColors = typeof variant === 'string' ? VARIANT_COLORS[variant] : variant;
  const isLarge = size === 'large';

  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, styles[size], background && { backgroundColor: colors[background] }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} style={styles.spinner} />}
        {!isBusy && icon && <Icon icon={icon} color={foreground} size={isLarge ? 20 : 16} />}
        <Text variant={isLarge ? 'button' : 'label'} color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.pill, maxWidth: '100%' },
  pill: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  large: { minHeight: 56, gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  small: { minHeight: 36, gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  spinner: { width: 16, height: 16, transform: [{ scale: 0.8 }] },
  label: { flexShrink: 1 },
});
