import { Stack, useIsFocused } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactElement } from 'react';

import { settingsAtom } from '@/store/stored-data';
import { ShowsModalsContext } from '@/ui/overlay-modal';

const isOnboardedAtom = atom((get) => get(settingsAtom).isOnboarded);

function ScreenModalScope({ children }: PropsWithChildren): ReactElement {
  return <ShowsModalsContext value={useIsFocused()}>{children}</ShowsModalsContext>;
}

export function RootStack(): ReactElement {
  const isOnboarded = useAtomValue(isOnboardedAtom);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenModalScope>{children}</ScreenModalScope>}
    >
      <Stack.Protected guard={isOnboarded} redirectTo="/welcome">
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="alarm/new" />
        <Stack.Screen name="alarm/[id]" />
        <Stack.Screen name="day-off/new" />
        <Stack.Screen name="day-off/[id]" />
        <Stack.Screen name="city" />
        <Stack.Screen name="will-it-ring" />
        <Stack.Screen
          name="day/[date]"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded} redirectTo="/">
        <Stack.Screen name="welcome" />
        <Stack.Screen name="permissions" />
      </Stack.Protected>
      {/* Without `card`, it would inherit the modal presentation of a day sheet underneath. */}
      <Stack.Screen name="ringing" options={{ presentation: 'card', animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
