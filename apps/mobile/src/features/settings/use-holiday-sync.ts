import { useAtomValue } from 'jotai';

import { useCommandRunner } from '@/common/use-command-runner';
import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { settingsAtom } from '@/store/stored-data';
import { isSyncingAtom, syncHolidays } from '@/store/sync';
import { useToast } from '@/ui/toast-provider';

type HolidaySync = { isSyncing: boolean; failureMessage: string | null; startSync: () => void };

export function useHolidaySync(): HolidaySync {
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const isSyncing = useAtomValue(isSyncingAtom);
  const { syncFailure } = useAtomValue(settingsAtom);

  async function syncAndReport(): Promise<void> {
    const result = await runCommand(syncHolidays);
    if (result === null || result === 'superseded') return;
    showToast({ message: result === 'ok' ? 'Holidays updated' : SYNC_FAILURE_MESSAGES[result] });
  }

  return {
    isSyncing,
    failureMessage: syncFailure === null || isSyncing ? null : SYNC_FAILURE_MESSAGES[syncFailure],
    startSync: () => void syncAndReport(),
  };
}
