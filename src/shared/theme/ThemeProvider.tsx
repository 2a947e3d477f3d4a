import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {callTheme, darkTheme, lightTheme, type Theme} from './themes';

export type AppearancePreference = 'system' | 'light' | 'dark';

const THEMES = {light: lightTheme, dark: darkTheme, call: callTheme};

const ThemeContext = createContext(lightTheme);

/** May be nested to put a subtree in another theme. */
export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{appearance: AppearancePreference | 'call'}>) {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const theme = appearance === 'system' ? systemTheme : THEMES[appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
