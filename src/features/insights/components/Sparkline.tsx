import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme, type Tone} from '@shared/theme';

const WIDTH = 64;
const HEIGHT = 26;
const STROKE_WIDTH = 2;

/** Renders nothing for fewer than 2 values, which have no trend. */
export function Sparkline({values, tone}: {values: number[]; tone: Tone}) {
  const {indicators} = useTheme();
  if (values.length < 2) {
    return null;
  }
  const getX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, WIDTH - STROKE_WIDTH]);
  const getY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={line()(values.map((value, index) => [getX(index), getY(value)])) ?? ''}
          fill="none"
          stroke={indicators[tone]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, maxWidth: WIDTH},
});
