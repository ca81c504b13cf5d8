import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorRole } from './tokens';

type IconProps = { icon: LucideIcon; color?: ColorRole; size?: number };

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
