import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTimeFormatter } from '@/common/use-time-formatter';
import { getTimePart } from '@/domain/local-time';
import type { ActiveRing } from '@/domain/scheduler-state';
import { schedulerStateAtom } from '@/store/scheduler-atoms';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { fadeInTransition } from '@/ui/transitions';
import { useAnnouncement } from '@/ui/use-announcement';

/** Says how `endedRings` ended, in the place of the buttons. */
export function RingOutcome({ endedRings, height }: { endedRings: ActiveRing[]; height: number }): ReactElement {
  const formatTime = useTimeFormatter();
  const [snoozedUntil] = useAtomValue(schedulerStateAtom)
    .activeRings.filter((ring) => endedRings.some(({ alarmId }) => alarmId === ring.alarmId))
    .flatMap((ring) => ring.snoozedUntil ?? [])
    .sort();
  const message = snoozedUntil ? `Ringing again at ${formatTime(getTimePart(snoozedUntil))}` : 'Alarm stopped';
  useAnnouncement(message);

  return (
    <Animated.View entering={fadeInTransition} style={[styles.outcome, { height }]}>
      <Text variant="heading" align="center">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ outcome: { justifyContent: 'center', paddingHorizontal: spacing.xxl } });
