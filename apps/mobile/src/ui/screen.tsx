import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';
import { sizes } from './tokens';

type VerticalEdges = readonly ('top' | 'bottom')[];

type ScreenProps = {
  /** The vertical safe-area edges to pad. A tab screen omits `bottom`, which the tab bar pads. */
  edges?: VerticalEdges;
  children: ReactNode;
};

export function Screen({ edges = ['top', 'bottom'], children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding, { backgroundColor: colors.background }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
});
