import { useAtomValue, useStore } from 'jotai';

import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { missingHolidayYearAtom } from '@/store/schedule';
import { rearmErrorAtom } from '@/store/scheduler-atoms';
import { isSyncingAtom, syncHolidays } from '@/store/sync';
import { useToast } from '@/ui/toast-provider';

import { useCommandRunner } from './use-command-runner';

type HolidaySyncOptions = {
  /** True on a screen that shows a failed download itself, which then gets no toast. */
  showsFailureInline?: boolean;
};

type HolidaySync = { isSyncing: boolean; runSync: () => Promise<void> };

/** `runSync` syncs the holidays and reports the result in a toast. It never rejects. */
export function useHolidaySync({ showsFailureInline = false }: HolidaySyncOptions = {}): HolidaySync {
  const store = useStore();
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const isSyncing = useAtomValue(isSyncingAtom);

  /** Resolves to whether the downloaded holidays are armed, or to null if none were downloaded. */
  async function downloadHolidays(): Promise<boolean | null> {
    const result = await syncHolidays(store);
    if (result === 'ok') return store.get(rearmErrorAtom) === null;
    if (result !== 'superseded' && !showsFailureInline) showToast({ message: SYNC_FAILURE_MESSAGES[result] });
    return null;
  }

  async function runSync(): Promise<void> {
    const isArmed = await runCommand(downloadHolidays, 'Couldn’t save the holidays. Please try again.');
    if (!isArmed) return;
    const missingYear = store.get(missingHolidayYearAtom);
    showToast({
      message:
        missingYear === null
          ? 'Holidays are up to date'
          : `${missingYear} isn’t available yet. Alarms will ring on its holidays.`,
    });
  }

  return { isSyncing, runSync };
}
