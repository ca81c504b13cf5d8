import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sunrise } from '@/ui/sunrise';
import { sunriseTextInsets } from '@/ui/sunrise-tokens';
import { Text } from '@/ui/text';
import { radii, sizes, spacing } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

const MIN_WINDOW_HEIGHT = 700;
const HEIGHT_BELOW_STATUS_BAR = 206;
const HILLS_HEIGHT = 48;

/** Returns false if the content needs the height, or if the hero would not span the status bar. */
export function useHasRoomForHero(): boolean {
  const isLargeFont = useIsLargeFont();
  const { width, height } = useWindowDimensions();
  return height >= MIN_WINDOW_HEIGHT && width <= sizes.maxContentWidth && !isLargeFont;
}

/** A heading on the sunrise. It extends behind the status bar, so its `Screen` omits the top edge. */
export function OnboardingHero({ title, message }: { title: string; message: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.hero, { paddingTop: top, minHeight: top + HEIGHT_BELOW_STATUS_BAR }]}>
      {isFocused && <StatusBar style="light" />}
      <Sunrise variant="workday" layout="header" />
      <Text role="heading" variant="display" color="onSunrise" style={styles.title}>
        {title}
      </Text>
      <Text color="onSunrise" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingBottom: HILLS_HEIGHT,
    borderBottomLeftRadius: radii.summary,
    borderBottomRightRadius: radii.summary,
    overflow: 'hidden',
  },
  title: { maxWidth: 190, marginTop: spacing.lg },
  message: { marginRight: sunriseTextInsets.header },
});
