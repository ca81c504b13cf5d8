import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { colorSchemes, type Colors } from './tokens';

type Theme = { isDark: boolean; colors: Colors };

const lightTheme: Theme = { isDark: false, colors: colorSchemes.light };
const darkTheme: Theme = { isDark: true, colors: colorSchemes.dark };

const ThemeOverrideContext = createContext<Theme | null>(null);

/** Returns the system's theme, or the dark theme inside `ForceDarkTheme`. */
export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return use(ThemeOverrideContext) ?? systemTheme;
}

export function ForceDarkTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeOverrideContext value={darkTheme}>{children}</ThemeOverrideContext>;
}
