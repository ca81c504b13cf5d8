import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { MessageScreen } from '@/common/message-screen';

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** Replaces the whole app, and so also ends the splash screen. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return <MessageScreen title={title} message={message} action={{ label: 'Try again', onPress: onRetry }} />;
}
