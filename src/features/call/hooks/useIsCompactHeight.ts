import {useWindowDimensions} from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** True on small phones, where call screens shrink so that every control stays in view. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
