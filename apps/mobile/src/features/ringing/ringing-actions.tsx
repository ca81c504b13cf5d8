import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCommandRunner } from '@/common/use-command-runner';
import { getDisplayLabel } from '@/domain/alarm-text';
import type { ActiveRing } from '@/domain/scheduler-state';
import { dismissAlarms, snoozeAlarms } from '@/store/scheduler-commands';
import { playHaptic } from '@/ui/haptics';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

const MAX_FONT_SCALE = 1.4;

/** "9 min · 3 left" where the rings agree, and otherwise the labels of the alarms that a snooze affects. */
function describeSnooze(snoozableRings: ActiveRing[], ringCount: number): string {
  const texts = new Set(
    snoozableRings.map((ring) => `${ring.snoozeMinutes} min · ${ring.maxSnoozeCount - ring.snoozeCount} left`),
  );
  if (snoozableRings.length < ringCount) return `${snoozableRings.map(getDisplayLabel).join(', ')} only`;
  return texts.size === 1 ? [...texts].join('') : `${ringCount} alarms`;
}

export function RingingActions({ rings }: { rings: ActiveRing[] }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const runCommand = useCommandRunner();
  const isLandscape = width > height;
  const snoozableRings = rings.filter((ring) => ring.snoozeCount < ring.maxSnoozeCount);
  const snoozeText = describeSnooze(snoozableRings, rings.length);

  function answerRings(command: typeof snoozeAlarms, answeredRings: ActiveRing[]): void {
    playHaptic('toggle');
    const alarmIds = answeredRings.map((ring) => ring.alarmId);
    void runCommand((store) => command(store, alarmIds), 'That didn’t work. Please try again.');
  }

  return (
    <View style={[styles.actions, isLandscape && styles.row]}>
      {/* The slot stays when Snooze is hidden, so that a habitual tap cannot dismiss. */}
      <View style={isLandscape ? styles.column : styles.snoozeSlot}>
        {snoozableRings.length > 0 && (
          <Pressable
            aria-label={`Snooze, ${snoozeText}`}
            onPress={() => answerRings(snoozeAlarms, snoozableRings)}
            style={[styles.button, styles.snooze, { backgroundColor: colors.accent }]}
          >
            <Text variant="heading" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Snooze
            </Text>
            <Text variant="secondary" color="onAccent" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {snoozeText}
            </Text>
          </Pressable>
        )}
      </View>
      <Pressable
        aria-label="Dismiss"
        onPress={() => answerRings(dismissAlarms, rings)}
        style={[styles.button, isLandscape && styles.column, { backgroundColor: colors.surfaceRaised }]}
      >
        <Text variant="subheading" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Dismiss
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xxl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  snoozeSlot: { minHeight: 104 },
  button: { minHeight: 76, alignItems: 'center', borderRadius: radii.pill },
  snooze: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xs },
});
