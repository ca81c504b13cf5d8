import isEqual from 'fast-deep-equal';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { DeleteButton } from '@/common/delete-button';
import { useCloseScreen } from '@/common/use-close-screen';
import { useDiscardConfirmation } from '@/common/use-discard-confirmation';
import { useEditorCommand } from '@/common/use-editor-command';
import { getDatePart } from '@/domain/local-time';
import { hasFieldErrors } from '@/domain/validation';
import { deleteDayOff, saveDayOff } from '@/store/calendar-commands';
import { refreshTime, todayAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { playHaptic } from '@/ui/haptics';
import { ModalHeader } from '@/ui/modal-header';

import { DateFields } from './date-fields';
import { validateDayOffForm, type DayOffForm } from './day-off-form';
import { EffectBanner } from './effect-banner';
import { NameField } from './name-field';
import { RangeSummary } from './range-summary';

type DayOffEditorProps = { dayOffId: string; initialForm: DayOffForm; isNew: boolean };

export function DayOffEditor({ dayOffId, initialForm, isNew }: DayOffEditorProps): ReactElement {
  const store = useStore();
  const closeScreen = useCloseScreen();
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { discardDialog, closeWithoutConfirmation } = useDiscardConfirmation(!isEqual(form, initialForm));
  const { isBusy, runEditorCommand } = useEditorCommand(closeWithoutConfirmation);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fieldOffsetsRef = useRef({ dates: 0, name: 0 });

  const { name, range } = form;
  const errors = validateDayOffForm(form, useAtomValue(todayAtom));
  // An empty field is reported only after Save. Every other error shows at once.
  const dateErrors = range !== null || hasSubmitted ? errors : {};
  const nameError = name !== '' || hasSubmitted ? errors.name : undefined;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: fieldOffsetsRef.current.name }),
    );
    return () => subscription.remove();
  }, []);

  function submitForm(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const currentErrors = validateDayOffForm(form, getDatePart(refreshTime(store).dateTime));
    if (range !== null && !hasFieldErrors(currentErrors)) {
      void runEditorCommand({
        run: () => saveDayOff(store, dayOffId, { name, ...range }),
        getSuccessMessage: () => 'Day off saved',
        failureMessage: 'Couldn’t save this day off. Please try again.',
      });
      return;
    }
    playHaptic('error');
    const invalidField = currentErrors.startDate || currentErrors.endDate ? 'dates' : 'name';
    scrollRef.current?.scrollTo({ y: fieldOffsetsRef.current[invalidField] });
  }

  function deleteEditedDayOff(): void {
    void runEditorCommand({
      run: () => deleteDayOff(store, dayOffId),
      getSuccessMessage: () => 'Day off deleted',
      failureMessage: 'Couldn’t delete this day off. Please try again.',
    });
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <ModalHeader
          title={isNew ? 'New day off' : 'Edit day off'}
          onClose={closeScreen}
          action={
            !isNew && (
              <DeleteButton
                noun="day off"
                consequence={`“${initialForm.name}” will no longer keep your alarms quiet.`}
                onConfirm={deleteEditedDayOff}
              />
            )
          }
        />
      }
      footer={
        <>
          <Button label="Save" isBusy={isBusy} onPress={submitForm} />
          {discardDialog}
        </>
      }
    >
      <RangeSummary range={range} />
      <View onLayout={({ nativeEvent }) => (fieldOffsetsRef.current.dates = nativeEvent.layout.y)}>
        <DateFields form={form} errors={dateErrors} onChange={(newRange) => setForm({ ...form, range: newRange })} />
      </View>
      {range !== null && errors.endDate === undefined && <EffectBanner range={range} />}
      <View onLayout={({ nativeEvent }) => (fieldOffsetsRef.current.name = nativeEvent.layout.y)}>
        <NameField name={name} error={nameError} onChange={(newName) => setForm({ ...form, name: newName })} />
      </View>
    </FormScreen>
  );
}
