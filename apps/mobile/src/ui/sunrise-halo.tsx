import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii } from './tokens';

const PULSE_SCALE = 1.12;

type SunriseHaloProps = { centerX: number; centerY: number; radius: number; color: string; isPulsing: boolean };

export function SunriseHalo({ centerX, centerY, radius, color, isPulsing }: SunriseHaloProps): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isPulsing) return;
    const expansion = withTiming(PULSE_SCALE, { duration: motion.haloPulseMs / 2, easing: Easing.inOut(Easing.sin) });
    scale.set(withRepeat(expansion, -1, true));
    return () => cancelAnimation(scale);
  }, [isPulsing, scale]);

  const bounds = { left: centerX - radius, top: centerY - radius, width: 2 * radius, height: 2 * radius };
  return <Animated.View style={[styles.halo, bounds, { backgroundColor: color }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', borderRadius: radii.pill, opacity: 0.13 },
});
