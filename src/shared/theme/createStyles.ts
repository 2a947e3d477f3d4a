import {memoize} from 'es-toolkit';
import type {ImageStyle, TextStyle, ViewStyle} from 'react-native';

import {useTheme} from './ThemeProvider';
import type {Theme} from './themes';

/** Returns a hook that yields the styles for the current theme. buildStyles runs once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize(buildStyles);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
