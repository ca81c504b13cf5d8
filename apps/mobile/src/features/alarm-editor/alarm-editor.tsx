import isEqual from 'fast-deep-equal';
import { useAtomValue, useStore } from 'jotai';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DeleteButton } from '@/common/delete-button';
import { useCloseScreen } from '@/common/use-close-screen';
import { useDiscardConfirmation } from '@/common/use-discard-confirmation';
import { useEditorCommand } from '@/common/use-editor-command';
import { useServices } from '@/common/use-services';
import { useTimeFormatter } from '@/common/use-time-formatter';
import type { AlarmDraft } from '@/domain/alarm';
import { setRoster } from '@/domain/alarm-draft';
import { getUnfinishedOnceRing } from '@/domain/alarm-status';
import { validateAlarmDraft } from '@/domain/alarm-validation';
import type { Roster } from '@/domain/roster';
import { hasFieldErrors } from '@/domain/validation';
import { deleteAlarm, getAlarmDraftErrors, saveAlarm } from '@/store/alarm-commands';
import { alarmStatusesAtom } from '@/store/schedule';
import { nowAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { ListRow } from '@/ui/list-row';
import { ModalHeader } from '@/ui/modal-header';
import { RowGroup } from '@/ui/row-group';
import { Switch } from '@/ui/switch';

import { AlarmForm } from './alarm-form';
import { HolidayFields } from './holiday-fields';
import { LabelRow } from './label-row';
import { NextRingLine } from './next-ring-line';
import { RepeatFields } from './repeat-fields';
import { SuggestedDateDialog } from './roster/suggested-date-dialog';
import { getSaveMessage } from './save-message';
import { SnoozeRow } from './snooze-row';
import { TimeButton } from './time-button';
import { ToneRow } from './tone-row';

type AlarmEditorProps = { alarmId: string; initialDraft: AlarmDraft; isNew: boolean };

export function AlarmEditor({ alarmId, initialDraft, isNew }: AlarmEditorProps): ReactElement {
  const store = useStore();
  const formatTime = useTimeFormatter();
  const { alarmScheduler } = useServices();
  const closeScreen = useCloseScreen();
  const now = useAtomValue(nowAtom);
  const status = useAtomValue(alarmStatusesAtom).find(({ alarm }) => alarm.id === alarmId);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidSaveCount, setInvalidSaveCount] = useState(0);
  const [rosterToConfirm, setRosterToConfirm] = useState<Roster | null>(null);
  const { discardDialog, closeWithoutConfirmation } = useDiscardConfirmation(!isEqual(draft, initialDraft));
  const { isBusy, runEditorCommand } = useEditorCommand(closeWithoutConfirmation);

  function saveDraft(validDraft: AlarmDraft): void {
    void runEditorCommand({
      run: () => saveAlarm(store, alarmId, validDraft),
      getSuccessMessage: () => getSaveMessage(store, alarmId),
      failureMessage: 'Couldn’t save this alarm. Please try again.',
    });
  }

  function confirmRoster(roster: Roster): void {
    const confirmedDraft = setRoster(draft, roster);
    setRosterToConfirm(null);
    setDraft(confirmedDraft);
    saveDraft(confirmedDraft);
  }

  function submitDraft(): void {
    Keyboard.dismiss();
    if (hasFieldErrors(getAlarmDraftErrors(store, alarmId, draft))) {
      playHaptic('error');
      setInvalidSaveCount((count) => count + 1);
    } else if (draft.repeat === 'roster' && draft.roster?.isSuggested) {
      setRosterToConfirm(draft.roster);
    } else {
      saveDraft(draft);
    }
  }

  function deleteEditedAlarm(): void {
    void runEditorCommand({
      run: () => deleteAlarm(store, alarmId),
      getSuccessMessage: () => 'Alarm deleted',
      failureMessage: 'Couldn’t delete this alarm. Please try again.',
    });
  }

  return (
    <AlarmForm
      errors={validateAlarmDraft(draft, now, status && getUnfinishedOnceRing(status))}
      invalidSaveCount={invalidSaveCount}
      header={
        <ModalHeader
          title={isNew ? 'New alarm' : 'Edit alarm'}
          onClose={closeScreen}
          action={
            !isNew && (
              <DeleteButton
                noun="alarm"
                consequence={`Your ${formatTime(initialDraft.time)} alarm won’t ring again.`}
                onConfirm={deleteEditedAlarm}
              />
            )
          }
        />
      }
      footer={
        <>
          <NextRingLine alarmId={alarmId} draft={draft} />
          <Button label="Save" isBusy={isBusy} onPress={submitDraft} />
          {discardDialog}
          {rosterToConfirm && (
            <SuggestedDateDialog
              roster={rosterToConfirm}
              onConfirm={() => confirmRoster(rosterToConfirm)}
              onCancel={() => setRosterToConfirm(null)}
            />
          )}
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
