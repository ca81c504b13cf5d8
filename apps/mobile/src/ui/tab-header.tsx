import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing } from './tokens';

type TabHeaderProps = { title: string; subtitle?: string; actions?: ReactNode };

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {subtitle && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  actions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
