import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SNOOZE_COUNT_RANGE, SNOOZE_MINUTES_RANGE } from '@/domain/alarm-validation';
import { formatCount } from '@/domain/format';
import { BottomSheetModal } from '@/ui/bottom-sheet-modal';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Stepper } from '@/ui/stepper';

import type { FieldProps } from './field-props';

function formatMinutes(minuteCount: number): string {
  return `${minuteCount} min`;
}

function formatSnoozeCount(snoozeCount: number): string {
  return snoozeCount === 0 ? 'Off' : formatCount(snoozeCount, 'time');
}

export function SnoozeRow({ draft, onChange }: FieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { snoozeMinutes, maxSnoozeCount } = draft;
  const isSnoozeOff = maxSnoozeCount === 0;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        icon={AlarmClockPlus}
        title="Snooze"
        value={isSnoozeOff ? 'Off' : `${formatMinutes(snoozeMinutes)}, ${formatSnoozeCount(maxSnoozeCount)}`}
        hasChevron
        onPress={openSheet}
      />
      <BottomSheetModal
        isVisible={isSheetOpen}
        title="Snooze"
        subtitle={
          isSnoozeOff
            ? 'No Snooze button'
            : `Up to ${formatCount(snoozeMinutes * maxSnoozeCount, 'more minute')} in bed`
        }
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
      >
        <RowGroup>
          <ListRow
            title="Length"
            control={
              <Stepper
                label="snooze length"
                value={snoozeMinutes}
                {...SNOOZE_MINUTES_RANGE}
                formatValue={formatMinutes}
                onChange={(minuteCount) => onChange({ ...draft, snoozeMinutes: minuteCount })}
              />
            }
          />
          <ListRow
            title="Limit"
            control={
              <Stepper
                label="snooze limit"
                value={maxSnoozeCount}
                {...SNOOZE_COUNT_RANGE}
                formatValue={formatSnoozeCount}
                onChange={(snoozeCount) => onChange({ ...draft, maxSnoozeCount: snoozeCount })}
              />
            }
          />
        </RowGroup>
      </BottomSheetModal>
    </>
  );
}
