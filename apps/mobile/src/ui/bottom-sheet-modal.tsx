import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { OverlayModal } from './overlay-modal';

export function BottomSheetModal({
  isVisible,
  ...sheetProps
}: BottomSheetProps & { isVisible: boolean }): ReactElement {
  return (
    <OverlayModal isVisible={isVisible} label={sheetProps.title} onClose={sheetProps.onClose}>
      <BottomSheet {...sheetProps} />
    </OverlayModal>
  );
}
