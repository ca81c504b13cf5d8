import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLongDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { getRowShape, type RowPosition } from '@/ui/row-position';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { spacing, type Tone } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

import { DateTile } from './date-tile';
import type { AlarmEffect } from './row-text';

type EntryRowProps = {
  date: LocalDate | null;
  isDayOff: boolean;
  name: string;
  badge: { label: string; tone?: Tone };
  effect: AlarmEffect | null;
  note: string | null;
  /** Rendered beside the row's own target. A row without one shows a chevron. */
  control?: ReactNode;
  position: RowPosition;
  onPress: () => void;
};

/** The layout that holidays, advisories and personal days off share. */
export function EntryRow(props: EntryRowProps): ReactElement {
  const { date, isDayOff, name, badge, effect, note, control, position, onPress } = props;
  const { colors } = useTheme();
  const isLargeFont = useIsLargeFont();
  const accessibleName = [name, date && formatLongDate(date), badge.label, effect?.text, note]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      style={[!isLargeFont && styles.inline, styles.row, getRowShape(position), { backgroundColor: colors.surface }]}
    >
      <Pressable aria-label={accessibleName} onPress={onPress} style={[styles.target, !isLargeFont && styles.fill]}>
        <DateTile date={date} isDayOff={isDayOff} />
        <View style={[styles.fill, styles.texts]}>
          <Text weight="semibold">{name}</Text>
          <View style={styles.summary}>
            <Badge {...badge} />
            {effect && (
              <Text variant="secondary" color={effect.isRinging ? 'accentText' : 'textSecondary'} style={styles.effect}>
                {effect.text}
              </Text>
            )}
          </View>
          {note && (
            <Text variant="secondary" color="textSecondary">
              {note}
            </Text>
          )}
        </View>
        {!control && <Icon icon={ChevronRight} size={18} />}
      </Pressable>
      {control && <View style={[styles.control, isLargeFont && styles.stackedControl]}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 10, paddingVertical: 10 },
  fill: { flex: 1 },
  texts: { gap: 3 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xxs },
  effect: { flexShrink: 1 },
  control: { paddingRight: spacing.md },
  stackedControl: { alignItems: 'flex-end', paddingBottom: spacing.xs },
});
