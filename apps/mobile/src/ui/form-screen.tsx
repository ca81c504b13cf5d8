import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardAvoidingContainer } from './keyboard-avoiding-container';
import { Screen } from './screen';
import { spacing } from './tokens';

type FormScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
};

/** A whole screen with a scrolling body between a header and a footer that stays above the keyboard. */
export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps): ReactElement {
  return (
    <KeyboardAvoidingContainer>
      <Screen>
        {header}
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Screen>
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
