import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

/** A row of a `RowGroup` that holds arbitrary content, such as chips or a text field. */
export function RowPanel({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {title && (
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.inner },
});
