import { FadeIn, LinearTransition, ReduceMotion } from 'react-native-reanimated';

import { motion } from './tokens';

/** The `entering` animation of a view. A fade also runs with reduced motion. */
export const fadeInTransition = FadeIn.duration(motion.fadeMs).reduceMotion(ReduceMotion.Never);

/** Springs a view to its new position when a sibling is inserted or removed. */
export const layoutTransition = LinearTransition.springify(motion.spring.duration).dampingRatio(
  motion.spring.dampingRatio,
);
