import type { ReactElement } from 'react';

import { formatDate } from '@/domain/format';
import { ROSTER_PRESETS, type Roster } from '@/domain/roster';
import { ConfirmDialog } from '@/ui/confirm-dialog';

type SuggestedDateDialogProps = { roster: Roster; onConfirm: () => void; onCancel: () => void };

/** Asks before a roster is saved with the date that the app suggested, since a wrong one silences work days. */
export function SuggestedDateDialog({ roster, onConfirm, onCancel }: SuggestedDateDialogProps): ReactElement {
  const isRdo = roster.presetId !== null && ROSTER_PRESETS[roster.presetId].startsOn === 'rdo';
  return (
    <ConfirmDialog
      isVisible
      title={`Is ${formatDate(roster.startDate)} ${isRdo ? 'an RDO' : 'a first day on'}?`}
      message="Your whole roster is worked out from that date."
      variant="primary"
      confirmLabel="Yes, save"
      cancelLabel="No, go back"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
