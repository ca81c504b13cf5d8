import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './button';
import { Sunrise } from './sunrise';
import { Text } from './text';
import { radii, spacing } from './tokens';

/** In a shorter window, counted in font-scaled dp, the picture would push the action off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 660;

type EmptyStateProps = {
  title: string;
  message: string;
  variant?: 'workday' | 'dayOff';
  action?: { label: string; onPress: () => void; isBusy?: boolean };
};

export function EmptyState({ title, message, variant = 'workday', action }: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <View style={styles.illustration}>
          <Sunrise variant={variant} layout="circle" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  illustration: { width: 168, height: 168, marginBottom: spacing.lg, borderRadius: radii.pill, overflow: 'hidden' },
  message: { maxWidth: 280 },
  action: { minWidth: 190, marginTop: spacing.lg },
});
