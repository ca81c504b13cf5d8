import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '@/ui/theme';

import { RingingNavigation } from './ringing-navigation';
import { RootStack } from './root-stack';
import { RouteToastProvider } from './route-toast-provider';
import { useStoreUpdates } from './use-store-updates';

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  useStoreUpdates();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      {/* ExpoRoot's own provider does not measure the insets on every platform. */}
      <SafeAreaProvider>
        <RouteToastProvider>
          <RootStack />
          <RingingNavigation />
        </RouteToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
