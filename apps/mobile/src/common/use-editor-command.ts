import { useRef, useState } from 'react';

import type { AppStore } from '@/store/app-store';
import { playHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast-provider';

import { useCommandRunner } from './use-command-runner';

type EditorCommand = {
  run: (store: AppStore) => Promise<boolean>;
  getSuccessMessage: () => string;
  failureMessage: string;
};

type EditorCommandRunner = { isBusy: boolean; runEditorCommand: (command: EditorCommand) => Promise<void> };

/** Runs an editor's save or delete. Calls `onStored` once, and ignores every command after that one. */
export function useEditorCommand(onStored: () => void): EditorCommandRunner {
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);

  async function runEditorCommand({ run, getSuccessMessage, failureMessage }: EditorCommand): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsBusy(true);
    const isArmed = await runCommand(run, failureMessage);
    setIsBusy(false);
    playHaptic(isArmed ? 'success' : 'error');
    if (isArmed === null) {
      isLockedRef.current = false;
      return;
    }
    if (isArmed) showToast({ message: getSuccessMessage() });
    onStored();
  }

  return { isBusy, runEditorCommand };
}
