import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { playHaptic } from './haptics';
import { OverlayModal } from './overlay-modal';
import { Scrim } from './scrim';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action, by default one that destroys data. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'destructive',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();

  function confirmAction(): void {
    if (variant === 'destructive') playHaptic('delete');
    onConfirm();
  }

  return (
    <OverlayModal isVisible={isVisible} label={title} onClose={onCancel}>
      <Scrim onPress={onCancel} />
      <View style={styles.container}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            <View style={styles.actions}>
              <Button label={cancelLabel} variant="tonal" onPress={onCancel} style={styles.action} />
              <Button label={confirmLabel} variant={variant} onPress={confirmAction} style={styles.action} />
            </View>
          </ScrollView>
        </View>
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '90%', borderRadius: radii.summary, overflow: 'hidden' },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  action: { flexGrow: 1 },
});
