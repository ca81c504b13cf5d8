import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { RowPanel } from '@/ui/row-panel';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type ActionPanelProps = {
  title: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'aria-label' | 'icon' | 'onPress'>;
  children: ReactNode;
};

/** A `RowPanel` with a text button beside its title. */
export function ActionPanel({ title, action, children }: ActionPanelProps): ReactElement {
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
    marginRight: -spacing.lg,
    marginBottom: -spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: spacing.md },
});
