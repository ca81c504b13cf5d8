import { usePreventRemove } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/common/use-close-screen';
import { soundingRingsAtom } from '@/store/scheduler-atoms';
import { Sunrise } from '@/ui/sunrise';
import { sunrisePalettes } from '@/ui/sunrise-tokens';
import { ForceDarkTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { RingOutcome } from './ring-outcome';
import { RingingActions } from './ringing-actions';
import { RingingDetails } from './ringing-details';

/** The distance from the top of the buttons to the sun's centre. */
const SUN_OFFSET = 72;
/** The screen stays this long after its answer, so that a second tap cannot hit a control underneath. */
const OUTCOME_DURATION_MS = 1200;

export function RingingScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const rings = useAtomValue(soundingRingsAtom);
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState({ actionsHeight: 0, viewportHeight: 0, detailsHeight: 0 });
  const isSounding = rings.length > 0;
  const [lastRings, setLastRings] = useState(rings);
  if (isSounding && rings !== lastRings) setLastRings(rings);
  const hasSounded = lastRings.length > 0;

  // Back must not leave the sound without its buttons.
  usePreventRemove(isSounding);
  useEffect(() => {
    // The keyboard of an editor underneath would cover the buttons.
    if (isSounding) return Keyboard.dismiss();
    const timer = setTimeout(closeScreen, hasSounded ? OUTCOME_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [isSounding, hasSounded, closeScreen]);

  function updateLayout(changes: Partial<typeof layout>): void {
    setLayout((current) => ({ ...current, ...changes }));
  }

  // Where the text needs the room, only the night sky shows, so that the text keeps its contrast.
  const hasRoomForSun = layout.viewportHeight - layout.detailsHeight >= 2 * SUN_OFFSET + spacing.xxxl;

  return (
    <ForceDarkTheme>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {hasRoomForSun && <Sunrise variant="ringing" layout="screen" sunBottom={layout.actionsHeight + SUN_OFFSET} />}
        {hasSounded && (
          <>
            <ScrollView
              alwaysBounceVertical={false}
              onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
              onContentSizeChange={(_, detailsHeight) => updateLayout({ detailsHeight })}
            >
              <RingingDetails rings={lastRings} />
            </ScrollView>
            {isSounding ? (
              <View
                onLayout={({ nativeEvent }) => updateLayout({ actionsHeight: nativeEvent.layout.height })}
                style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                <RingingActions rings={rings} />
              </View>
            ) : (
              <RingOutcome endedRings={lastRings} height={layout.actionsHeight} />
            )}
          </>
        )}
      </View>
    </ForceDarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: sunrisePalettes.ringing.nearHill },
  actions: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
