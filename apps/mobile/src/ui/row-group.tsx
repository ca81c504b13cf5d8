import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from './tokens';

/** Joins `ListRow` and `RowPanel` children into one rounded group. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxs, borderRadius: radii.group, overflow: 'hidden' },
});
