import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './failure-screen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your alarms are saved and will still ring."
      onRetry={() => void retry()}
    />
  );
}
