import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/app-providers';

// The splash screen stays until the first route, or the launch error, has rendered.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
