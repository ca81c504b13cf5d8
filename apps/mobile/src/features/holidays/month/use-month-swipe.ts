import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/ui/tokens';

const ACTIVATION_DISTANCE_DP = 16;
const PAGE_DISTANCE_DP = 56;
/** The share of the finger's movement that the grid follows. */
const DRAG_RATIO = 0.4;

type MonthSwipe = { offsetX: SharedValue<number>; swipeGesture: PanGesture };

/** Calls `onSwipe` with 1 after a swipe to the left and with -1 after a swipe to the right. */
export function useMonthSwipe(onSwipe: (monthCount: number) => void): MonthSwipe {
  const offsetX = useSharedValue(0);
  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP],
    failOffsetY: [-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offsetX.set(withSpring(0, motion.spring));
      if (!canceled && Math.abs(translationX) > PAGE_DISTANCE_DP) scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  return { offsetX, swipeGesture };
}
