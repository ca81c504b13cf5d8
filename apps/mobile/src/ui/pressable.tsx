import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type ViewProps,
} from 'react-native';

import { useTheme } from './theme';
import { DISABLED_OPACITY, sizes } from './tokens';

type PressableProps = Omit<NativePressableProps, 'style' | 'children' | 'aria-label'> & {
  'aria-label': string;
  style?: ViewProps['style'];
  children: ReactNode;
};

/** The base of every control: a named 48 dp target with a ripple on Android and a dimmed pressed state elsewhere. */
export function Pressable({ role = 'button', disabled, style, ...pressableProps }: PressableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativePressable
      role={role}
      disabled={disabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center', overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
