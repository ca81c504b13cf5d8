import { StatusBar } from 'expo-status-bar';
import { Provider } from 'jotai';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/services';
import { getAppStore } from '@/store/app-store';

import { LaunchGate } from './launch-gate';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <Provider store={getAppStore(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <LaunchGate>{children}</LaunchGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
