import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, type ColorRole } from './tokens';

/** Seven cells share one row of a 320 dp screen, which limits how far their text can scale. */
export const DAY_CELL_MAX_FONT_SCALE = 1.15;

export type DayCellVariant = 'plain' | 'accent' | 'tonal' | 'dayOff';

const VARIANT_COLORS: Record<DayCellVariant, { primary: ColorRole; secondary: ColorRole; background?: ColorRole }> = {
  plain: { primary: 'text', secondary: 'textSecondary' },
  accent: { primary: 'onAccent', secondary: 'onAccent', background: 'accent' },
  tonal: { primary: 'text', secondary: 'accentText', background: 'accentContainer' },
  dayOff: { primary: 'dayOff', secondary: 'dayOff', background: 'dayOffContainer' },
};

type DayCellProps = {
  label: string;
  weekday?: string;
  dayOfMonth: number;
  /** A time such as "6:30", or an icon. Each word gets a line, because "5:00 pm" is wider than a cell. */
  detail: string | LucideIcon;
  variant?: DayCellVariant;
  isOutlined?: boolean;
  onPress: () => void;
  style?: ViewProps['style'];
};

/** One date of the week strip or of a `CalendarGrid`. */
export function DayCell({
  label,
  weekday,
  dayOfMonth,
  detail,
  variant = 'plain',
  isOutlined,
  onPress,
  style,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const { primary, secondary, background } = VARIANT_COLORS[variant];
  const captionProps = {
    variant: 'caption',
    align: 'center',
    color: secondary,
    weight: variant === 'accent' ? 'semibold' : 'medium',
    maxFontSizeMultiplier: DAY_CELL_MAX_FONT_SCALE,
  } as const;

  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.cell,
        background && { backgroundColor: colors[background] },
        isOutlined && { borderColor: colors.text },
        style,
      ]}
    >
      {weekday && <Text {...captionProps}>{weekday}</Text>}
      <Text variant="button" weight="semibold" color={primary} maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}>
        {dayOfMonth}
      </Text>
      <View style={styles.detail}>
        {typeof detail === 'string' ? (
          <Text {...captionProps}>{detail.replace(' ', '\n')}</Text>
        ) : (
          <Icon icon={detail} color={secondary} size={14} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  detail: { minHeight: spacing.lg, justifyContent: 'center' },
});
