import { FadeIn, FadeOut, LinearTransition, ReduceMotion } from 'react-native-reanimated';

import { motion } from './tokens';

/** Props for an `Animated.View` that fades in and out. Fades also run with reduced motion. */
export const fadeTransitions = {
  entering: FadeIn.duration(motion.fadeMs).reduceMotion(ReduceMotion.Never),
  exiting: FadeOut.duration(motion.fadeMs).reduceMotion(ReduceMotion.Never),
};

/** Springs a view to its new position when a sibling is inserted or removed. */
export const layoutTransition = LinearTransition.springify(motion.spring.duration).dampingRatio(
  motion.spring.dampingRatio,
);
