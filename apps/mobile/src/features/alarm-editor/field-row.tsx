import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** Joins a row and the message below it on one surface. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.surface, borderRadius: radii.inner }}>{children}</View>;
}

export const fieldRowStyles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
