import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useCommandRunner } from '@/common/use-command-runner';
import { deleteAlarm, restoreDeletedAlarm } from '@/store/alarm-commands';
import { playHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { useToast } from '@/ui/toast-provider';
import { radii, spacing } from '@/ui/tokens';

import { AlarmCard } from './alarm-card';
import type { AlarmCardModel } from './alarm-card-model';

/** Transparent at rest, so that no red shows at the card's anti-aliased corners. */
function DeleteBackground({ progress }: { progress: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.deleteBackground, { backgroundColor: colors.errorContainer }, opacityStyle]}
    >
      <Icon icon={Trash} color="error" size={22} />
      <Text variant="label" color="error">
        Delete
      </Text>
    </Animated.View>
  );
}

/** An alarm card that a swipe to the left deletes. */
export const AlarmRow = memo(function AlarmRow({ model }: { model: AlarmCardModel }): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const { alarm } = model;

  function openEditor(): void {
    // Releasing a swipe over the card can also end a press on it.
    if (!isSwipedRef.current) router.navigate(`/alarm/${alarm.id}`);
  }

  async function deleteWithUndo(): Promise<void> {
    playHaptic('delete');
    const result = await runCommand(
      (store) => deleteAlarm(store, alarm.id),
      'Couldn’t delete the alarm. Please try again.',
    );
    if (result === null) {
      swipeableRef.current?.close();
      return;
    }
    // Also when the re-arm failed: the list's banner reports that, and only this toast can restore the alarm.
    showToast({
      message: 'Alarm deleted',
      action: { label: 'Undo', onPress: () => void runCommand((store) => restoreDeletedAlarm(store, alarm)) },
    });
  }

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={(progress) => <DeleteBackground progress={progress} />}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
        onSwipeableOpen={() => void deleteWithUndo()}
        containerStyle={styles.swipeable}
      >
        <AlarmCard model={model} onPress={openEditor} onDelete={() => void deleteWithUndo()} />
      </Swipeable>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  swipeable: { borderRadius: radii.card },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
});
