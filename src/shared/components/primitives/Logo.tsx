import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '@shared/theme';

const DOT_CENTERS = [18, 31].flatMap(cy => [19, 32, 45].map(cx => ({cx, cy})));

/** Has the same geometry as assets/logo.svg. */
export function Logo({size = 60}: {size?: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.primaryFill} />
        {DOT_CENTERS.map((center, index) => (
          <Circle key={index} {...center} r={4} fill={colors.onFill} />
        ))}
        <Path
          d="M15 46q5.67-6.5 11.33 0t11.34 0 11.33 0"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
