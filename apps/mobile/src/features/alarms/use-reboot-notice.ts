import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { schedulerStateAtom } from '@/store/scheduler-atoms';
import { acknowledgeEvents } from '@/store/scheduler-commands';
import { useToast } from '@/ui/toast-provider';

const hasUnacknowledgedRebootAtom = atom((get) => get(schedulerStateAtom).hasUnacknowledgedReboot);

/** Shows "Alarms re-armed" once after a reboot, provided that a trigger really is armed. */
export function useRebootNotice(): void {
  const store = useStore();
  const showToast = useToast();
  const hasUnacknowledgedReboot = useAtomValue(hasUnacknowledgedRebootAtom);

  useEffect(() => {
    if (!hasUnacknowledgedReboot) return;
    const { triggerEpochMs, missedRings } = store.get(schedulerStateAtom);
    if (triggerEpochMs !== null) showToast({ message: 'Alarms re-armed' });
    // Acknowledging also clears the missed rings, so with any of those it waits for the banner's button. If it fails,
    // the notice only repeats at the next launch.
    if (missedRings.length === 0) acknowledgeEvents(store).catch(() => false);
  }, [hasUnacknowledgedReboot, store, showToast]);
}
