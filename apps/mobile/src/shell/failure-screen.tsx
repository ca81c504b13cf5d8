import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactElement } from 'react';

import { MessageScreen } from '@/common/message-screen';
import { soundingRingsAtom } from '@/store/scheduler-atoms';
import { dismissAlarms } from '@/store/scheduler-commands';

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** Replaces the whole app, so it ends the splash screen and offers the ringing screen's Dismiss. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const store = useStore();
  const soundingAlarmIds = useAtomValue(soundingRingsAtom).map(({ alarmId }) => alarmId);
  useEffect(() => hideSplashScreen(), []);

  function dismissRings(): void {
    // After a failure the button remains, so the user can try again.
    dismissAlarms(store, soundingAlarmIds).catch(() => false);
  }

  const action =
    soundingAlarmIds.length > 0
      ? { label: 'Dismiss alarm', onPress: dismissRings }
      : { label: 'Try again', onPress: onRetry };

  return <MessageScreen title={title} message={message} action={action} />;
}
