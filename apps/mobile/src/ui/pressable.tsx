import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  View,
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

/** The base of every control: a named 48 dp target with a ripple on Android and a tint elsewhere. */
export function Pressable({
  role = 'button',
  disabled,
  style,
  children,
  ...pressableProps
}: PressableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativePressable
      role={role}
      disabled={disabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={[styles.target, style, disabled && styles.disabled]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && (
            <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.ripple }]} />
          )}
        </>
      )}
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center', overflow: 'hidden' },
  tint: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
