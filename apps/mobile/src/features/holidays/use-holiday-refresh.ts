import { useCommandRunner } from '@/common/use-command-runner';
import { rearmErrorAtom } from '@/store/scheduler-atoms';
import { syncHolidays } from '@/store/sync';
import { useToast } from '@/ui/toast-provider';

/** Returns a function that syncs the holidays and confirms a success. `SyncNotice` shows a failed download. */
export function useHolidayRefresh(): () => Promise<void> {
  const runCommand = useCommandRunner();
  const showToast = useToast();
  return async () => {
    const isArmed = await runCommand(async (store) => {
      const result = await syncHolidays(store);
      return result === 'ok' ? store.get(rearmErrorAtom) === null : null;
    }, 'Couldn’t save the holidays. Please try again.');
    if (isArmed) showToast({ message: 'Holidays are up to date' });
  };
}
