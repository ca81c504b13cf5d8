import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from './message-screen';

type NotFoundScreenProps = { title?: string; message?: string };

export function NotFoundScreen({
  title = 'Nothing here',
  message = 'That link doesn’t lead anywhere. Your alarms haven’t changed.',
}: NotFoundScreenProps): ReactElement {
  return (
    <MessageScreen
      title={title}
      message={message}
      action={{ label: 'Go to alarms', onPress: () => router.dismissTo('/') }}
    />
  );
}
