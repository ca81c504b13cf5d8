import { usePreventRemove } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/common/use-close-screen';
import { soundingRingsAtom } from '@/store/scheduler-atoms';
import { Sunrise } from '@/ui/sunrise';
import { ForceDarkTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { RingingActions } from './ringing-actions';
import { RingingDetails } from './ringing-details';

/** The distance from the top of the buttons to the sun's centre. */
const SUN_OFFSET = 72;

export function RingingScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const rings = useAtomValue(soundingRingsAtom);
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState({ actionsHeight: 0, viewportHeight: 0, detailsHeight: 0 });
  const isSounding = rings.length > 0;

  // Back must not leave the sound without its buttons.
  usePreventRemove(isSounding);
  useEffect(() => {
    // The keyboard of an editor underneath would cover the buttons.
    if (isSounding) Keyboard.dismiss();
    else closeScreen();
  }, [isSounding, closeScreen]);

  function updateLayout(changes: Partial<typeof layout>): void {
    setLayout((current) => ({ ...current, ...changes }));
  }

  // Where the text needs the room, the sun sets so that the text keeps its contrast.
  const hasRoomForSun = layout.viewportHeight - layout.detailsHeight >= 2 * SUN_OFFSET + spacing.xxxl;
  const sunBottom = hasRoomForSun ? layout.actionsHeight + SUN_OFFSET : -SUN_OFFSET;

  return (
    <ForceDarkTheme>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        <Sunrise variant="ringing" layout="screen" sunBottom={sunBottom} />
        {isSounding && (
          <>
            <ScrollView
              alwaysBounceVertical={false}
              onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
              onContentSizeChange={(_, detailsHeight) => updateLayout({ detailsHeight })}
            >
              <RingingDetails rings={rings} />
            </ScrollView>
            <View
              onLayout={({ nativeEvent }) => updateLayout({ actionsHeight: nativeEvent.layout.height })}
              style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              <RingingActions rings={rings} />
            </View>
          </>
        )}
      </View>
    </ForceDarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
