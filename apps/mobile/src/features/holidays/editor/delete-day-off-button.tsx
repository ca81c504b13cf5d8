import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';

export function DeleteDayOffButton({ name, onConfirm }: { name: string; onConfirm: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton icon={Trash} variant="destructive" label="Delete day off" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this day off?"
        message={`“${name}” will no longer keep your alarms quiet.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
