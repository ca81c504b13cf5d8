import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_CELL_MAX_FONT_SCALE } from './day-cell';
import { Text } from './text';
import { spacing } from './tokens';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type CalendarGridProps = {
  /** The weekday of the first child, from 1 (Monday) to 7 (Sunday). */
  firstWeekday: number;
  /** One `DayCell` for each consecutive date. */
  children: ReactElement[];
};

export function CalendarGrid({ firstWeekday, children }: CalendarGridProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={styles.column}
          >
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.slice(0, firstWeekday - 1).map((label) => (
          <View key={label} style={styles.column} />
        ))}
        {Children.map(children, (dayCell) => (
          <View style={styles.column}>{dayCell}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%', paddingHorizontal: 1, paddingVertical: spacing.xxs },
});
