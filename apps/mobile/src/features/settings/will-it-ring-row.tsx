import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { useVerdict } from './readiness-state';
import { VERDICT_STYLES } from './verdict-styles';

export function WillItRingRow(): ReactElement {
  const { colors } = useTheme();
  const { level, summary } = useVerdict();
  const { icon, foreground, background } = VERDICT_STYLES[level];
  return (
    <RowGroup>
      <ListRow
        title="Will it ring?"
        isTitleBold
        aria-label={`Will it ring? ${summary}`}
        leading={
          <View style={[styles.tile, { backgroundColor: colors[background] }]}>
            <Icon icon={icon} color={foreground} size={24} />
          </View>
        }
        hasChevron
        onPress={() => router.navigate('/will-it-ring')}
      >
        <Text variant="secondary" weight="medium" color={foreground}>
          {summary}
        </Text>
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: spacing.xs, padding: spacing.md, borderRadius: radii.control },
});
