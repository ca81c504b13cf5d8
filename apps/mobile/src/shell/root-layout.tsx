import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname, useRouter } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { atom, useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { servicesAtom } from '@/store/app-store';
import { soundingRingsAtom } from '@/store/scheduler-atoms';
import { settingsAtom } from '@/store/stored-data';
import { ShowsModalsContext } from '@/ui/overlay-modal';
import { useTheme } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast-provider';

import { useStoreUpdates } from './use-store-updates';

const isOnboardedAtom = atom((get) => get(settingsAtom).isOnboarded);

/** iOS draws its own ringing screen. */
const showsRingingRouteAtom = atom(
  (get) => get(servicesAtom).alarmScheduler.platform === 'android' && get(soundingRingsAtom).length > 0,
);

/** Pushes the ringing route, which keeps an open editor and its draft underneath. Ends the splash screen. */
function RingingNavigation(): null {
  const router = useRouter();
  const showsRingingRoute = useAtomValue(showsRingingRouteAtom);
  const isRingingRouteOpen = usePathname() === '/ringing';
  useEffect(() => {
    if (showsRingingRoute && !isRingingRouteOpen) router.navigate('/ringing');
    else hideSplashScreen();
  }, [showsRingingRoute, isRingingRouteOpen, router]);
  return null;
}

function RootStack(): ReactElement {
  const isOnboarded = useAtomValue(isOnboardedAtom);
  return (
    <Stack screenOptions={{ headerShown: false }}>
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
      <Stack.Screen name="ringing" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const showsRingingRoute = useAtomValue(showsRingingRouteAtom);
  useStoreUpdates();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      {/* ExpoRoot's own provider does not measure the insets on every platform. */}
      <SafeAreaProvider>
        <ToastProvider>
          <ShowsModalsContext value={!showsRingingRoute}>
            <RootStack />
          </ShowsModalsContext>
          <RingingNavigation />
        </ToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
