import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 740;

export function useIsSmallScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
