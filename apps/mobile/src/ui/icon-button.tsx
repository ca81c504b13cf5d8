import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useTheme } from './theme';
import { radii, type ColorRole } from './tokens';

const VARIANT_COLORS: Record<
  'plain' | 'primary' | 'tonal' | 'destructive',
  { foreground: ColorRole; background?: ColorRole }
> = {
  plain: { foreground: 'text' },
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'text', background: 'surfaceRaised' },
  destructive: { foreground: 'error' },
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Pressable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.shape, background && { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={24} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', borderRadius: radii.control + 2 },
  shape: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
