import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBarItem, type Tab } from './tab-bar-item';
import { useTheme } from './theme';
import { sizes } from './tokens';

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'emitter' | 'navigateToTab' | 'insets'> & {
  /** The label and icon of each tab, by route name. */
  tabs: Record<string, Tab>;
};

export function TabBar({ state, emitter, navigateToTab, insets, tabs }: TabBarProps): ReactElement {
  const { colors } = useTheme();

  function selectTab(routeKey: string, isSelected: boolean): void {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderTopColor: colors.surfaceRaised,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = tabs[route.name];
          const isSelected = index === state.index;
          return (
            tab && (
              <TabBarItem
                key={route.key}
                {...tab}
                isSelected={isSelected}
                onPress={() => selectTab(route.key, isSelected)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignSelf: 'center',
  },
});
