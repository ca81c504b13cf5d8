import { useStore } from 'jotai';
import { useRef, useState } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import type { AlarmDraft } from '@/domain/alarm';
import { hasFieldErrors } from '@/domain/validation';
import { deleteAlarm, getAlarmDraftErrors, saveAlarm } from '@/store/alarm-commands';
import { playHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast-provider';

import { getSaveMessage } from './save-message';

type EditorCallbacks = {
  /** Called once, when a save or a delete has been stored. */
  onDone: () => void;
  onInvalid: () => void;
};

type EditorCommands = {
  isSaving: boolean;
  saveDraft: (draft: AlarmDraft) => Promise<void>;
  deleteEditedAlarm: () => Promise<void>;
};

export function useEditorCommands(alarmId: string, { onDone, onInvalid }: EditorCallbacks): EditorCommands {
  const store = useStore();
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);

  function finishCommand(isArmed: boolean | null, getSuccessMessage: () => string): void {
    if (isArmed === null) {
      isLockedRef.current = false;
      return;
    }
    if (isArmed) showToast({ message: getSuccessMessage() });
    onDone();
  }

  async function saveDraft(draft: AlarmDraft): Promise<void> {
    if (isLockedRef.current) return;
    if (hasFieldErrors(getAlarmDraftErrors(store, alarmId, draft))) return onInvalid();

    isLockedRef.current = true;
    setIsSaving(true);
    const isArmed = await runCommand(
      () => saveAlarm(store, alarmId, draft),
      'Couldn’t save this alarm. Please try again.',
    );
    setIsSaving(false);
    playHaptic(isArmed ? 'success' : 'error');
    finishCommand(isArmed, () => getSaveMessage(store, alarmId));
  }

  async function deleteEditedAlarm(): Promise<void> {
    if (isLockedRef.current) return;

    isLockedRef.current = true;
    const isArmed = await runCommand(
      () => deleteAlarm(store, alarmId),
      'Couldn’t delete this alarm. Please try again.',
    );
    finishCommand(isArmed, () => 'Alarm deleted');
  }

  return { isSaving, saveDraft, deleteEditedAlarm };
}
