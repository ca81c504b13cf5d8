import { router } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import type { ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { useHolidaySync } from '@/common/use-holiday-sync';
import { restoreAlarms } from '@/store/rearm';
import { acknowledgeEvents, requestPermission } from '@/store/scheduler-commands';
import { Banner } from '@/ui/banner';

import { homeBannerModelAtom, type BannerFix } from './home-banner-model';

const FAILURE_MESSAGE = 'That didn’t work. Please try again.';

export function HomeBanner(): ReactElement | null {
  const store = useStore();
  const model = useAtomValue(homeBannerModelAtom);
  const { isSyncing, runSync } = useHolidaySync();
  const runCommand = useCommandRunner();

  async function applyFix(fix: BannerFix): Promise<unknown> {
    switch (fix) {
      case 'rearm':
        return runCommand(restoreAlarms);
      case 'acknowledge':
        return runCommand(acknowledgeEvents, FAILURE_MESSAGE);
      case 'sync':
        return runSync();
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
