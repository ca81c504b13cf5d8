import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { RowGroup } from '@/ui/row-group';
import { RowPanel } from '@/ui/row-panel';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

export function PrivacyStatement(): ReactElement {
  return (
    <RowGroup>
      <RowPanel>
        <View style={styles.content}>
          <Icon icon={ShieldCheck} color="dayOff" />
          <View style={styles.texts}>
            <Text weight="semibold">Your alarms never leave this phone</Text>
            <Text variant="secondary" color="textSecondary">
              No account, ads, tracking or location. To download holidays, the app sends only your city’s name and the
              years it needs.
            </Text>
          </View>
        </View>
      </RowPanel>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xxs },
  texts: { flex: 1, gap: spacing.xxs },
});
