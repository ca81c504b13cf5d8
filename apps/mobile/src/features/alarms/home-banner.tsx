import { router } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import type { ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { restoreAlarms } from '@/store/rearm';
import { missingHolidayYearAtom } from '@/store/schedule';
import { acknowledgeEvents, requestPermission } from '@/store/scheduler-commands';
import { isSyncingAtom, syncHolidays } from '@/store/sync';
import { Banner } from '@/ui/banner';
import { useToast } from '@/ui/toast-provider';

import { homeBannerModelAtom, type BannerFix } from './home-banner-model';

const FAILURE_MESSAGE = 'That didn’t work. Please try again.';

export function HomeBanner(): ReactElement | null {
  const store = useStore();
  const model = useAtomValue(homeBannerModelAtom);
  const isSyncing = useAtomValue(isSyncingAtom);
  const runCommand = useCommandRunner();
  const showToast = useToast();

  async function syncAndReport(): Promise<void> {
    const result = await runCommand(syncHolidays);
    if (result === null || result === 'superseded') return;
    const missingYear = store.get(missingHolidayYearAtom);
    const successMessage =
      missingYear === null
        ? 'Holidays updated'
        : `${missingYear} isn’t available yet. Alarms will ring on its holidays.`;
    showToast({ message: result === 'ok' ? successMessage : SYNC_FAILURE_MESSAGES[result] });
  }

  async function applyFix(fix: BannerFix): Promise<unknown> {
    switch (fix) {
      case 'rearm':
        return runCommand(restoreAlarms);
      case 'acknowledge':
        return runCommand(acknowledgeEvents, FAILURE_MESSAGE);
      case 'sync':
        return syncAndReport();
      case 'changeCity':
        return router.navigate('/city');
      case 'review':
        return router.navigate('/will-it-ring');
      default:
        return runCommand(() => requestPermission(store, fix), FAILURE_MESSAGE);
    }
  }

  if (model === null) return null;
  const { tone, message, fixLabel, fix } = model;
  const action = { label: fixLabel, onPress: () => void applyFix(fix), isBusy: fix === 'sync' && isSyncing };
  return <Banner tone={tone} message={message} action={action} />;
}
