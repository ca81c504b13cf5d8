import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHolidaySync } from '@/common/use-holiday-sync';
import { getLastSyncAt } from '@/domain/settings';
import { settingsAtom } from '@/store/stored-data';
import { nowAtom } from '@/store/time';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { getSyncNotice } from './sync-notice-model';

const NEVER_SYNCED_TITLE = 'No holidays downloaded';

/** A problem with the holiday data: a banner, or the whole page if `isPageEmpty` and nothing was ever downloaded. */
export function SyncNotice({ isPageEmpty }: { isPageEmpty: boolean }): ReactElement | null {
  const settings = useAtomValue(settingsAtom);
  const notice = getSyncNotice(settings, useAtomValue(nowAtom));
  const { isSyncing, runSync } = useHolidaySync({ showsFailureInline: true });
  if (notice === null) return null;

  const { label, type } = notice.action;
  const action =
    type === 'sync'
      ? { label, isBusy: isSyncing, onPress: () => void runSync() }
      : { label, onPress: () => router.navigate('/city') };
  const isNeverSynced = getLastSyncAt(settings) === null;

  if (isNeverSynced && isPageEmpty) {
    return <EmptyState variant="dayOff" title={NEVER_SYNCED_TITLE} message={notice.message} action={action} />;
  }
  return (
    <>
      {isNeverSynced && (
        <Text role="heading" variant="subheading" style={styles.title}>
          {NEVER_SYNCED_TITLE}
        </Text>
      )}
      <Banner tone={notice.tone} message={notice.message} action={action} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
