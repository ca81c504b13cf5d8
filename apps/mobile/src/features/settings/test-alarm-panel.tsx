import { useAtomValue } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { missingPermissionsAtom } from '@/common/permission-details';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { TEST_ALARM_DELAY_SECONDS, useTestAlarm } from './use-test-alarm';

function Countdown({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`The test alarm rings in ${TEST_ALARM_DELAY_SECONDS} seconds. Lock your phone now.`);
  return (
    <View style={[styles.countdown, { backgroundColor: colors.accentContainer }]}>
      <Text role="timer" variant="hero" color="accentText" align="center" isTabular style={styles.seconds}>
        {remainingSeconds}
      </Text>
      <View style={styles.countdownTexts}>
        <Text weight="semibold">Lock your phone now</Text>
        <Text variant="secondary" color="textSecondary">
          It’s about to ring.
        </Text>
      </View>
    </View>
  );
}

export function TestAlarmPanel(): ReactElement {
  const { state, startTestAlarm } = useTestAlarm();
  const requiredPermission = useAtomValue(missingPermissionsAtom).find(({ name }) => name === 'exactAlarm');
  if (state.phase === 'countingDown') return <Countdown remainingSeconds={state.remainingSeconds} />;

  function getHint(): string | null {
    if (requiredPermission) return `Allow “${requiredPermission.title}” first.`;
    return state.phase === 'finished' ? 'Didn’t hear it? Check the list, then try again.' : null;
  }

  const hint = getHint();
  return (
    <>
      {state.phase === 'failed' && <FieldError message="Couldn’t set the test alarm. Please try again." />}
      {hint && (
        <Text variant="secondary" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
      <Button
        label="Ring a test alarm"
        icon={BellRing}
        isBusy={state.phase === 'scheduling'}
        isDisabled={requiredPermission !== undefined}
        onPress={() => void startTestAlarm()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.summary,
  },
  seconds: { minWidth: 68 },
  countdownTexts: { flex: 1 },
});
