import type { ReactElement } from 'react';

import { Chip, type ChipOption } from './chip';
import { ChipGrid } from './chip-grid';
import { useIsLargeFont } from './use-is-large-font';

type MultiChoiceChipsProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => void;
};

/** A grid of checkbox chips. Seven 48 dp targets do not fit one row of a phone, so weekdays take two. */
export function MultiChoiceChips<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: MultiChoiceChipsProps<Value>): ReactElement {
  const isLargeFont = useIsLargeFont();

  function toggleValue(toggledValue: Value): void {
    const optionValues = options.map((option) => option.value);
    onChange(
      optionValues.filter((value) => (value === toggledValue ? !values.includes(value) : values.includes(value))),
    );
  }

  return (
    <ChipGrid role="group" label={label} columnCount={isLargeFont ? 3 : 4}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          option={option}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipGrid>
  );
}
