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

import { DATE_TILE_WIDTH, DateTile } from './date-tile';
import type { AlarmEffect } from './row-text';

const ROW_PADDING = 10;
const TEXT_INSET = ROW_PADDING + DATE_TILE_WIDTH + spacing.md;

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
  const accessibleName = [name, badge.label, effect?.text, date && formatLongDate(date), note]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={[styles.row, getRowShape(position), { backgroundColor: colors.surface }]}>
      <View style={styles.mainLine}>
        <Pressable aria-label={accessibleName} onPress={onPress} style={styles.target}>
          <View style={styles.texts}>
            <Text weight="semibold">{name}</Text>
            <View style={styles.summary}>
              <Badge {...badge} />
              {effect && (
                <Text
                  variant="secondary"
                  color={effect.isRinging ? 'accentText' : 'textSecondary'}
                  style={styles.effect}
                >
                  {effect.text}
                </Text>
              )}
            </View>
          </View>
          {!control && <Icon icon={ChevronRight} size={18} />}
        </Pressable>
        {/* Outside the target, whose accessible name must contain its visible text word for word. */}
        <View style={styles.tile}>
          <DateTile date={date} isDayOff={isDayOff} />
        </View>
        {control && !isLargeFont && <View style={styles.control}>{control}</View>}
      </View>
      {note && (
        <Text aria-hidden variant="secondary" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
      {control && isLargeFont && <View style={[styles.control, styles.stackedControl]}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  mainLine: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    padding: ROW_PADDING,
    paddingLeft: TEXT_INSET,
  },
  tile: { position: 'absolute', top: 0, bottom: 0, left: ROW_PADDING, justifyContent: 'center', pointerEvents: 'none' },
  texts: { flex: 1, gap: 3 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xxs },
  effect: { flexShrink: 1 },
  note: {
    marginTop: -spacing.sm,
    paddingLeft: TEXT_INSET,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
  control: { paddingRight: spacing.md },
  stackedControl: { alignItems: 'flex-end', paddingBottom: spacing.xs },
});
