import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Text } from './text';
import { useTheme } from './theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from './tokens';
import { fadeInTransition } from './transitions';
import { useAnnouncement } from './use-announcement';

export type ToastContent = { message: string; action?: { label: string; onPress: () => void } };

type ToastProps = ToastContent & { bottomOffset: number; onDismiss: () => void };

export function Toast({ message, action, bottomOffset, onDismiss }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
      <Animated.View
        entering={fadeInTransition}
        style={[styles.toast, !action && styles.passThrough, { backgroundColor: colors.inverseSurface }]}
      >
        <Text role="status" variant="secondary" weight="medium" color="inverseText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button label={action.label} size="small" variant={{ foreground: 'inverseAccent' }} onPress={runAction} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
