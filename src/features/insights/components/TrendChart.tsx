import {area, curveMonotoneX, line} from 'd3-shape';
import {useTranslation} from 'react-i18next';
import {Circle, Path} from 'react-native-svg';

import type {LegendItem} from '@shared/components';
import {useTheme} from '@shared/theme';
import {isFiniteNumber} from '@shared/utils';

import {CartesianChart, type CartesianPoint, type ChartGeometry} from './CartesianChart';
import {getAxisTicks} from '../services/chartSeries';
import {formatMetric, METRICS, type MetricName} from '../services/metrics';

const MAX_DOT_RADIUS = 3;
const SELECTED_DOT_RADIUS = 5;

export interface TrendPoint extends CartesianPoint {
  /** Null where the period had no calls. */
  value: number | null;
  previousValue: number | null;
}

interface TrendChartProps {
  title: string;
  metric: MetricName;
  points: TrendPoint[];
}

/** The line joins the points that have data, and a dot marks each of them. */
export function TrendChart({title, metric, points}: TrendChartProps) {
  const {t} = useTranslation();
  const {indicators} = useTheme();
  const values = points.map(({value}) => value);
  const previousValues = points.map(({previousValue}) => previousValue);
  const ticks = getAxisTicks(
    [...values, ...previousValues].filter(isFiniteNumber),
    METRICS[metric].unit,
  );
  const legendItems: LegendItem[] = [{label: t('insights.chart.thisPeriod'), tone: 'primary'}];
  if (previousValues.some(isFiniteNumber)) {
    legendItems.push({label: t('insights.chart.previousPeriod'), tone: 'neutral'});
  }

  function renderLines({getX, getY, bandWidth, selectedIndex}: ChartGeometry) {
    const getCoordinates = (series: (number | null)[]) =>
      series.flatMap<[number, number]>((value, index) =>
        value === null ? [] : [[getX(index), getY(value)]],
      );
    const buildLine = line().curve(curveMonotoneX);
    const buildArea = area()
      .curve(curveMonotoneX)
      .y0(getY(ticks[0] ?? 0));
    const dotRadius = Math.min(bandWidth / 4 + 0.5, MAX_DOT_RADIUS);
    return (
      <>
        <Path d={buildArea(getCoordinates(values)) ?? ''} fill={indicators.primary} opacity={0.1} />
        <Path
          d={buildLine(getCoordinates(previousValues)) ?? ''}
          fill="none"
          stroke={indicators.neutral}
          strokeWidth={1.5}
          strokeDasharray={[4, 4]}
          strokeLinecap="round"
        />
        <Path
          d={buildLine(getCoordinates(values)) ?? ''}
          fill="none"
          stroke={indicators.primary}
          strokeWidth={2}
        />
        {values.map(
          (value, index) =>
            value !== null && (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(value)}
                r={index === selectedIndex ? SELECTED_DOT_RADIUS : dotRadius}
                fill={indicators.primary}
              />
            ),
        )}
      </>
    );
  }

  return (
    <CartesianChart
      title={title}
      points={points}
      legendItems={legendItems}
      ticks={ticks}
      formatTick={tick => formatMetric(metric, tick)}>
      {renderLines}
    </CartesianChart>
  );
}
