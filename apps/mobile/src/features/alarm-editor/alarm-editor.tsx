import isEqual from 'fast-deep-equal';
import { useAtomValue } from 'jotai';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { closeScreen } from '@/common/close-screen';
import { useDiscardConfirmation } from '@/common/use-discard-confirmation';
import { useServices } from '@/common/use-services';
import type { AlarmDraft } from '@/domain/alarm';
import { validateAlarmDraft } from '@/domain/alarm-validation';
import { schedulerStateAtom } from '@/store/scheduler-atoms';
import { nowAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { ListRow } from '@/ui/list-row';
import { ModalHeader } from '@/ui/modal-header';
import { RowGroup } from '@/ui/row-group';
import { Switch } from '@/ui/switch';

import { AlarmForm } from './alarm-form';
import { DeleteAlarmButton } from './delete-alarm-button';
import { HolidayFields } from './holiday-fields';
import { LabelRow } from './label-row';
import { NextRingLine } from './next-ring-line';
import { RepeatFields } from './repeat-fields';
import { SnoozeRow } from './snooze-row';
import { TimeButton } from './time-button';
import { ToneRow } from './tone-row';
import { useEditorCommands } from './use-editor-commands';

type AlarmEditorProps = { alarmId: string; initialDraft: AlarmDraft; isNew: boolean };

export function AlarmEditor({ alarmId, initialDraft, isNew }: AlarmEditorProps): ReactElement {
  const { alarmScheduler } = useServices();
  const now = useAtomValue(nowAtom);
  const activeRing = useAtomValue(schedulerStateAtom).activeRings.find((ring) => ring.alarmId === alarmId);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidSaveCount, setInvalidSaveCount] = useState(0);
  const { discardDialog, closeWithoutConfirmation } = useDiscardConfirmation(!isEqual(draft, initialDraft));
  const { isSaving, saveDraft, deleteEditedAlarm } = useEditorCommands(alarmId, {
    onDone: closeWithoutConfirmation,
    onInvalid: () => {
      playHaptic('error');
      setInvalidSaveCount((count) => count + 1);
    },
  });

  function submitDraft(): void {
    Keyboard.dismiss();
    void saveDraft(draft);
  }

  return (
    <AlarmForm
      errors={validateAlarmDraft(draft, now, activeRing)}
      invalidSaveCount={invalidSaveCount}
      header={
        <ModalHeader
          title={isNew ? 'New alarm' : 'Edit alarm'}
          onClose={closeScreen}
          action={!isNew && <DeleteAlarmButton draft={initialDraft} onConfirm={() => void deleteEditedAlarm()} />}
        />
      }
      footer={
        <>
          <NextRingLine alarmId={alarmId} draft={draft} />
          <Button label="Save" isBusy={isSaving} onPress={submitDraft} />
          {discardDialog}
        </>
      }
    >
      <TimeButton draft={draft} onChange={setDraft} />
      <RowGroup>
        <RepeatFields draft={draft} onChange={setDraft} />
        <HolidayFields draft={draft} onChange={setDraft} />
      </RowGroup>
      <RowGroup>
        <LabelRow draft={draft} onChange={setDraft} />
        <ToneRow draft={draft} onChange={setDraft} />
        {alarmScheduler.platform !== 'ios' && (
          <ListRow
            icon={Vibrate}
            title="Vibrate"
            control={
              <Switch label="Vibrate" value={draft.vibrate} onChange={(vibrate) => setDraft({ ...draft, vibrate })} />
            }
          />
        )}
        <SnoozeRow draft={draft} onChange={setDraft} />
      </RowGroup>
    </AlarmForm>
  );
}
