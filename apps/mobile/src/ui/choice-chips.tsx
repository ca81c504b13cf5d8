import type { ReactElement } from 'react';

import { Chip, type ChipOption } from './chip';
import { ChipGrid } from './chip-grid';
import { useIsLargeFont } from './use-is-large-font';

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  columnCount?: number;
};

/** A grid of radio chips. At a large font scale it has half of `columnCount` columns. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = 3,
}: ChoiceChipsProps<Value>): ReactElement {
  const isLargeFont = useIsLargeFont();
  return (
    <ChipGrid
      role="radiogroup"
      label={label}
      columnCount={isLargeFont ? Math.max(1, Math.floor(columnCount / 2)) : columnCount}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGrid>
  );
}
