import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const HALF_COLUMN_GAP = 3;

type ChipGridProps = { role: 'radiogroup' | 'group'; label: string; columnCount: number; children: ReactElement[] };

/** Lays chips out in columns of equal width. */
export function ChipGrid({ role, label, columnCount, children }: ChipGridProps): ReactElement {
  // Rounded down, so that floating-point error cannot wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={[styles.cell, { width: `${widthPercent}%` }]}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_COLUMN_GAP },
  cell: { paddingHorizontal: HALF_COLUMN_GAP, justifyContent: 'center' },
});
