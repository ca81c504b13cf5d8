import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';

import { useCloseScreen } from './use-close-screen';

type DiscardConfirmation = {
  discardDialog: ReactElement;
  /** Closes the editor after a save or a delete. */
  closeWithoutConfirmation: () => void;
};

/** Asks before Close, Android back, the iOS back gesture or a link removes an editor that has unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const closeScreen = useCloseScreen();
  const [isClosing, setIsClosing] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isClosing, ({ repeat }) =>
    setBlockedNavigation({ repeat }),
  );

  function discardChanges(): void {
    setIsClosing(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  function closeWithoutConfirmation(): void {
    setIsClosing(true);
    disablePrevention();
    closeScreen();
  }

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedNavigation !== null}
      title="Discard changes?"
      message="What you’ve changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"

      onConfirm={discardChanges}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
  return { discardDialog, closeWithoutConfirmation };
}
