import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, SELECTED_CHIP_RADIUS, type ChipOption } from './chip';
import { ChoiceChips } from './choice-chips';
import { radii } from './tokens';
import { useIsLargeFont } from './use-is-large-font';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Connected radio segments. More than two stack at a large font scale. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeFont = useIsLargeFont();
  if (isLargeFont && options.length > 2)
    return <ChoiceChips label={label} options={options} value={value} onChange={onChange} columnCount={1} />;

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          leftRadius={index === 0 ? SELECTED_CHIP_RADIUS : radii.badge}
          rightRadius={index === options.length - 1 ? SELECTED_CHIP_RADIUS : radii.badge}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flexGrow: 1, flexShrink: 1 },
});
