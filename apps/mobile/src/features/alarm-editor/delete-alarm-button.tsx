import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useTimeFormatter } from '@/common/use-time-formatter';
import type { AlarmDraft } from '@/domain/alarm';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';

export function DeleteAlarmButton({ draft, onConfirm }: { draft: AlarmDraft; onConfirm: () => void }): ReactElement {
  const formatTime = useTimeFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton icon={Trash} variant="destructive" label="Delete alarm" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this alarm?"
        message={`Your ${formatTime(draft.time)} alarm won’t ring again.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
