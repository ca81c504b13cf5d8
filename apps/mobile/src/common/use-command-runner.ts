import { useStore } from 'jotai';
import { useCallback } from 'react';

import type { AppStore } from '@/store/app-store';
import { restoreAlarms } from '@/store/rearm';
import { useToast } from '@/ui/toast-provider';

/** Resolves to the command's result, or to null if the command rejected. */
export type RunCommand = <Result>(
  command: (store: AppStore) => Promise<Result>,
  failureMessage?: string,
) => Promise<Result | null>;

/**
 * Returns a stable function that runs a store command and reports its failure in a toast: `failureMessage` if the
 * command rejects, and a retry if it resolves to false (stored, but not armed).
 */
export function useCommandRunner(): RunCommand {
  const store = useStore();
  const showToast = useToast();
  return useCallback(
    async (command, failureMessage = 'Couldn’t save that. Please try again.') => {
      try {
        const result = await command(store);
        if (result === false) {
          showToast({
            message: 'Saved, but your alarms couldn’t be updated',
            action: { label: 'Retry', onPress: () => void restoreAlarms(store) },
          });
        }
        return result;
      } catch {
        showToast({ message: failureMessage });
        return null;
      }
    },
    [store, showToast],
  );
}
