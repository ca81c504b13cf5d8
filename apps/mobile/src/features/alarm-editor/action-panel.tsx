import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { RowPanel } from '@/ui/row-panel';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

type ActionPanelProps = {
  title: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'aria-label' | 'icon' | 'onPress'>;
  children: ReactNode;
};

/** A `RowPanel` with a text button beside its title, or below it at a large font scale. */
export function ActionPanel({ title, action, children }: ActionPanelProps): ReactElement {
  const isLargeFont = useIsLargeFont();
  if (isLargeFont) {
    return (
      <RowPanel title={title}>
        <Button variant="text" size="small" style={styles.stackedAction} {...action} />
        {children}
      </RowPanel>
    );
  }

  return (
    <RowPanel>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Button variant="text" size="small" {...action} />
      </View>
      {children}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the button's 48 dp target use the panel's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.lg,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.lg },
});
