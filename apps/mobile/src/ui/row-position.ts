import type { ViewStyle } from 'react-native';

import { radii, spacing } from './tokens';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** Returns the corners and gap of a row in a virtualised list. Without `position`, the row belongs to a `RowGroup`. */
export function getRowShape(position?: RowPosition): ViewStyle {
  if (!position) return { borderRadius: radii.inner };
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  const topRadius = isFirst ? radii.group : radii.inner;
  const bottomRadius = isLast ? radii.group : radii.inner;
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
    marginBottom: isLast ? 0 : spacing.xxs,
  };
}
