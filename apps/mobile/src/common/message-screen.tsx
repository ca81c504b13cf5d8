import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** A whole screen that holds one message and its action. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
