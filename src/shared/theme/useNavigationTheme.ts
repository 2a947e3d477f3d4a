import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...colors, card: colors.surface, notification: colors.dangerFill},
    }),
    [isDark, colors],
  );
}
