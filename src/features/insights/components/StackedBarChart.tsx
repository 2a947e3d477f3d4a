import {Fragment} from 'react';
import {Rect} from 'react-native-svg';

import {useTheme} from '@shared/theme';
import {formatCount} from '@shared/utils';

import {CartesianChart, type CartesianPoint, type ChartGeometry} from './CartesianChart';
import {getAxisTicks} from '../services/chartSeries';

const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 26;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 2;

export interface StackedBar extends CartesianPoint {
  lowerCount: number;
  upperCount: number;
}

interface StackedBarChartProps {
  title: string;
  bars: StackedBar[];
  lowerLabel: string;
  upperLabel: string;
}

export function StackedBarChart({title, bars, lowerLabel, upperLabel}: StackedBarChartProps) {
  const {indicators} = useTheme();

  function renderBars({getX, getY, bandWidth}: ChartGeometry) {
    const width = Math.min(bandWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

    function getSegmentProps(index: number, startCount: number, count: number) {
      const bottom = getY(startCount) - (startCount > 0 ? SEGMENT_GAP : 0);
      const height = Math.max(bottom - getY(startCount + count), MIN_SEGMENT_HEIGHT);
      const rx = Math.min(4, width / 3, height / 2);
      return {x: getX(index) - width / 2, y: bottom - height, width, height, rx};
    }

    return bars.map(({lowerCount, upperCount}, index) => (
      <Fragment key={index}>
        {lowerCount > 0 && (
          <Rect {...getSegmentProps(index, 0, lowerCount)} fill={indicators.primary} />
        )}
        {upperCount > 0 && (
          <Rect {...getSegmentProps(index, lowerCount, upperCount)} fill={indicators.warning} />
        )}
      </Fragment>
    ));
  }

  const totals = bars.map(({lowerCount, upperCount}) => lowerCount + upperCount);
  return (
    <CartesianChart
      title={title}
      points={bars}
      legendItems={[
        {label: lowerLabel, tone: 'primary'},
        {label: upperLabel, tone: 'warning'},
      ]}
      ticks={getAxisTicks(totals, 'count')}
      formatTick={formatCount}>
      {renderBars}
    </CartesianChart>
  );
}
