import { useDerivedValue, withSpring, type DerivedValue } from 'react-native-reanimated';

import { motion } from './tokens';

/** Springs between 0 (unselected) and 1 (selected). With reduced motion, Reanimated skips the spring. */
export function useSelectionProgress(isSelected: boolean): DerivedValue<number> {
  return useDerivedValue<number>(() => withSpring(isSelected ? 1 : 0, motion.spring));
}
