import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { KeyboardAvoidingContainer } from './keyboard-avoiding-container';
import { Scrim } from './scrim';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { useSheetMotion } from './use-sheet-motion';

export type BottomSheetProps = {
  title: string;
  subtitle?: string;
  /** Must remove the sheet, which is already sliding out. */
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** The whole body of a `transparentModal` route. Within a screen, use `BottomSheetModal`. */
export function BottomSheet({ title, subtitle, onClose, footer, children }: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { offsetY, dragGesture, closeSheet } = useSheetMotion(onClose);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <KeyboardAvoidingContainer>
      <Scrim onPress={closeSheet} />
      <View style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}>
        <Animated.View
          style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.grabber, { backgroundColor: colors.textSecondary }]} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" variant="subheading">
                    {title}
                  </Text>
                  {subtitle && (
                    <Text variant="secondary" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon={X} label={`Close ${title}`} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.summary,
    borderTopRightRadius: radii.summary,
  },
  grabber: { alignSelf: 'center', width: 36, height: 4, marginTop: spacing.sm, borderRadius: radii.pill, opacity: 0.5 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxl,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
