import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

type StatusRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Shown beside a tick while there is no `action`. */
  okLabel: string;
  /** The button that fixes a problem. Its accessible name is its label followed by `title`. */
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'variant' | 'isBusy'>;
};

/** A row for one requirement of the phone: either met, or with the button that fixes it. */
export function StatusRow({ okLabel, action, ...content }: StatusRowProps): ReactElement {
  const isLargeFont = useIsLargeFont();
  const control = action ? (
    <Button size="small" variant="destructive" aria-label={`${action.label} ${content.title}`} {...action} />
  ) : (
    <View style={styles.status}>
      <Icon icon={Check} color="dayOff" size={16} />
      <Text variant="label" color="dayOff">
        {okLabel}
      </Text>
    </View>
  );
  if (!isLargeFont) return <ListRow {...content} control={control} />;
  return (
    <ListRow {...content}>
      <View style={styles.stackedControl}>{control}</View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedControl: { alignItems: 'flex-start' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
