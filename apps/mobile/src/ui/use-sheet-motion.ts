import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from './tokens';

const CLOSE_DISTANCE_DP = 96;
const CLOSE_VELOCITY_DP_PER_SECOND = 800;
const SHEET_SPRING = { ...motion.spring, dampingRatio: 1 };

type SheetMotion = { offsetY: SharedValue<number>; dragGesture: PanGesture; closeSheet: () => void };

/** Slides a sheet in on mount, follows a downward drag, and slides it out while `onClose` removes it. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height);

  useEffect(() => {
    offsetY.set(withSpring(0, SHEET_SPRING));
  }, [offsetY]);

  function closeSheet(): void {
    offsetY.set(withSpring(height, SHEET_SPRING));
    onClose();
  }

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isPastThreshold = translationY > CLOSE_DISTANCE_DP || velocityY > CLOSE_VELOCITY_DP_PER_SECOND;
      if (isPastThreshold && !canceled) scheduleOnRN(closeSheet);
      else offsetY.set(withSpring(0, SHEET_SPRING));
    },
  });

  return { offsetY, dragGesture, closeSheet };
}
