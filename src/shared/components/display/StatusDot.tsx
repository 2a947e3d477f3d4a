import {View} from 'react-native';

import {useTheme, type Tone} from '@shared/theme';

/** Carries no meaning for screen readers, so it always needs a label beside it. */
export function StatusDot({tone, size = 8}: {tone: Tone; size?: number}) {
  const {indicators} = useTheme();
  return (
    <View
      style={{width: size, height: size, borderRadius: size / 2, backgroundColor: indicators[tone]}}
    />
  );
}
