import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { radii, spacing } from './tokens';

/** Joins a row and the message below it on one surface. */
export function FieldRow({
  ref,
  children,
}: {
  ref?: Ref<ComponentRef<typeof View>>;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View ref={ref} style={{ backgroundColor: colors.surface, borderRadius: radii.inner }}>
      {children}
    </View>
  );
}

export const fieldRowStyles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
