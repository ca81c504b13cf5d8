import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';

type DeleteButtonProps = { noun: 'alarm' | 'day off'; consequence: string; onConfirm: () => void };

/** An editor's delete button and its confirmation dialog. */
export function DeleteButton({ noun, consequence, onConfirm }: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton icon={Trash} variant="destructive" label={`Delete ${noun}`} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete this ${noun}?`}
        message={consequence}
        confirmLabel="Delete"
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
