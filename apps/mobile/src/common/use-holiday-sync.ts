import { useAtomValue, useStore } from 'jotai';

import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { missingHolidayYearAtom } from '@/store/schedule';
import { settingsAtom } from '@/store/stored-data';
import { isSyncingAtom, syncHolidays } from '@/store/sync';
import { useToast } from '@/ui/toast-provider';

import { useCommandRunner } from './use-command-runner';

type HolidaySync = { isSyncing: boolean; failureMessage: string | null; startSync: () => void };

/** `startSync` syncs the holidays and reports the result in a toast. */
export function useHolidaySync(): HolidaySync {
  const store = useStore();
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const isSyncing = useAtomValue(isSyncingAtom);
  const { syncFailure } = useAtomValue(settingsAtom);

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

  return {
    isSyncing,
    failureMessage: syncFailure === null || isSyncing ? null : SYNC_FAILURE_MESSAGES[syncFailure],
    startSync: () => void syncAndReport(),
  };
}
