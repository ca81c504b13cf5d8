import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { getRowShape, type RowPosition } from './row-position';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing, type ColorRole } from './tokens';
import { useIsLargeFont } from './use-is-large-font';

type RowContentProps = {
  title: string;
  isTitleBold?: boolean;
  subtitle?: string;
  /** Rendered below the subtitle, for content such as badges. */
  children?: ReactNode;
  icon?: LucideIcon;
  iconColor?: ColorRole;
  leading?: ReactNode;
  value?: string;
  /** Also sets the value in semibold. */
  valueColor?: ColorRole;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
};

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  /** An interactive control, rendered beside the row's own target so that screen readers reach both. */
  control?: ReactNode;
  position?: RowPosition;
  /** Defaults to the title, subtitle and value, separated by commas. */
  'aria-label'?: string;
};

export function ListRow({
  onPress,
  control,
  position,
  'aria-label': accessibleName,
  ...content
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeFont = useIsLargeFont();
  const { title, subtitle, value, isSelected } = content;
  const backgroundColor = isSelected ? colors.accentContainer : colors.surface;
  const mainStyle = [styles.main, isLargeFont && styles.mainAtLargeFont];

  return (
    <View style={[styles.row, isLargeFont && styles.wrappingRow, getRowShape(position), { backgroundColor }]}>
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={accessibleName ?? [title, subtitle, value].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          onPress={onPress}
          style={mainStyle}
        >
          <RowContent {...content} />
        </Pressable>
      ) : (
        <View style={mainStyle}>
          <RowContent {...content} />
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

function RowContent({
  title,
  isTitleBold,
  subtitle,
  children,
  icon,
  iconColor,
  leading,
  value,
  valueColor,
  trailing,
  hasChevron,
  isSelected,
}: RowContentProps): ReactElement {
  const isLargeFont = useIsLargeFont();
  return (
    <>
      {icon && <Icon icon={icon} color={iconColor} />}
      {leading}
      <View style={[styles.texts, !isLargeFont && styles.textsInline]}>
        <View style={styles.titles}>
          <Text weight={isTitleBold ? 'semibold' : 'regular'}>{title}</Text>
          {subtitle && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {value && (
          <Text
            color={valueColor ?? 'textSecondary'}
            weight={valueColor && 'semibold'}
            align={isLargeFont ? undefined : 'right'}
            style={!isLargeFont && styles.inlineValue}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon icon={CircleCheck} color="accentText" size={24} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  mainAtLargeFont: { flexBasis: 200 },
  texts: { flex: 1 },
  textsInline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  inlineValue: { maxWidth: '60%', flexShrink: 0 },
  control: { paddingRight: spacing.lg, paddingVertical: spacing.xxs },
});
