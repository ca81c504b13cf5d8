import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useTheme } from './theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from './tokens';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_ACTION_BUTTON_CLEARANCE = sizes.floatingActionButton + 2 * spacing.lg;

type FloatingActionButtonProps = { label: string; onPress: () => void };

export function FloatingActionButton({ label, onPress }: FloatingActionButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.accent }]}>
      <Pressable aria-label={label} onPress={onPress} style={styles.target}>
        <Icon icon={Plus} color="onAccent" size={28} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.group,
    boxShadow: FLOATING_SHADOW,
  },
  target: {
    width: sizes.floatingActionButton,
    height: sizes.floatingActionButton,
    alignItems: 'center',
    borderRadius: radii.group,
  },
});
