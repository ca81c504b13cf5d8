import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PrivacyStatement } from '@/common/privacy-statement';
import { Screen } from '@/ui/screen';
import { SectionHeading } from '@/ui/section-heading';
import { TabHeader } from '@/ui/tab-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { HolidaysSection } from './holidays-section';
import { NoticesSection } from './notices-section';
import { PermissionsSection } from './permissions-section';
import { WillItRingRow } from './will-it-ring-row';

export function SettingsScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <WillItRingRow />
        <HolidaysSection />
        <PermissionsSection />
        <NoticesSection />
        <SectionHeading title="Privacy" />
        <PrivacyStatement />
        <Text variant="caption" color="textSecondary" style={styles.credit}>
          Holiday dates come from state and territory governments. Local holidays are adapted from lists © State of
          Queensland and © State of New South Wales, under CC BY 4.0. Your award or agreement may set other days.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  credit: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
});
