import { useRef, useState } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import type { DayOffDraft } from '@/domain/day-off';
import type { AppStore } from '@/store/app-store';
import { deleteDayOff, saveDayOff } from '@/store/calendar-commands';
import { playHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast-provider';

type DayOffCommands = {
  isBusy: boolean;
  saveDraft: (draft: DayOffDraft) => Promise<void>;
  deleteEditedDayOff: () => Promise<void>;
};

/** Calls `onDone` once, when a save or a delete has been stored. */
export function useDayOffCommands(dayOffId: string, onDone: () => void): DayOffCommands {
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);

  async function runClosingCommand(
    command: (store: AppStore) => Promise<boolean>,
    messages: { success: string; failure: string },
  ): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsBusy(true);
    const isArmed = await runCommand(command, messages.failure);
    setIsBusy(false);
    playHaptic(isArmed ? 'success' : 'error');

    if (isArmed === null) {
      isLockedRef.current = false;
      return;
    }
    if (isArmed) showToast({ message: messages.success });
    onDone();
  }

  return {
    isBusy,
    saveDraft: (draft) =>
      runClosingCommand((store) => saveDayOff(store, dayOffId, draft), {
        success: 'Day off saved',
        failure: 'Couldn’t save this day off. Please try again.',
      }),
    deleteEditedDayOff: () =>
      runClosingCommand((store) => deleteDayOff(store, dayOffId), {
        success: 'Day off deleted',
        failure: 'Couldn’t delete this day off. Please try again.',
      }),
  };
}
