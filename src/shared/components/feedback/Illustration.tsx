import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '@shared/theme';

import {ILLUSTRATION_PATHS} from './illustrationPaths';

const STROKE_PROPS = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

export type IllustrationName = keyof typeof ILLUSTRATION_PATHS;

export function Illustration({name, width = 180}: {name: IllustrationName; width?: number}) {
  const {colors, indicators} = useTheme();
  const {card, details, emblem, symbol} = ILLUSTRATION_PATHS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 180 144">
        <Circle cx={90} cy={72} r={68} fill={colors.illustration} />
        <Path d={card} stroke={colors.illustration} strokeWidth={3} {...STROKE_PROPS} />
        <Path d={card} fill={colors.thumb} />
        <Path
          d={details}
          stroke={indicators.neutral}
          strokeOpacity={0.5}
          strokeWidth={6}
          {...STROKE_PROPS}
        />
        <Path d={emblem} fill={colors.primaryFill} />
        <Path d={symbol} stroke={colors.onFill} strokeWidth={4} {...STROKE_PROPS} />
      </Svg>
    </View>
  );
}
