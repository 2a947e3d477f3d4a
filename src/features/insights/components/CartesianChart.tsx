import {scaleLinear} from 'd3-scale';
import {clamp} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {Line, Rect} from 'react-native-svg';

import {Legend, type LegendItem} from '@shared/components';
import {useTheme} from '@shared/theme';

import type {ChartReading} from './ChartCard';
import {AxisLabel, ChartSurface} from './ChartSurface';

const HEIGHT = 164;
const PLOT = {left: 38, top: 10, bottom: HEIGHT - 22};
const MIN_LABEL_SPACING = 46;
const MIN_SHORT_LABEL_SPACING = 30;
const SHORT_LABEL_LENGTH = 3;

export interface CartesianPoint extends ChartReading {
  axisLabel: string;
}

export interface ChartGeometry {
  /** Returns the center of the band at index. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  bandWidth: number;
  selectedIndex: number | null;
}

interface CartesianChartProps {
  title: string;
  points: CartesianPoint[];
  legendItems: LegendItem[];
  /** Ascending. The first and the last bound the value axis. */
  ticks: number[];
  formatTick: (value: number) => string;
  children: (geometry: ChartGeometry) => ReactNode;
}

/** Draws the axes and the grid around the marks that children returns. */
export function CartesianChart({
  title,
  points,
  legendItems,
  ticks,
  formatTick,
  children,
}: CartesianChartProps) {
  const {colors, tints} = useTheme();
  const getY = scaleLinear([ticks[0] ?? 0, ticks.at(-1) ?? 1], [PLOT.bottom, PLOT.top]);
  const getBandWidth = (width: number) => (width - PLOT.left) / points.length;
  const hasShortLabels = points.every(({axisLabel}) => axisLabel.length <= SHORT_LABEL_LENGTH);
  const labelSpacing = hasShortLabels ? MIN_SHORT_LABEL_SPACING : MIN_LABEL_SPACING;

  function renderChart(width: number, selectedIndex: number | null) {
    const bandWidth = getBandWidth(width);
    const getX = (index: number) => PLOT.left + (index + 0.5) * bandWidth;
    const labelInterval = Math.ceil(labelSpacing / bandWidth);
    const isLabeled = (index: number) =>
      index % labelInterval === 0 && getX(index) + labelSpacing * 0.4 <= width;
    return (
      <>
        {selectedIndex !== null && (
          <Rect
            x={PLOT.left + selectedIndex * bandWidth}
            width={bandWidth}
            height={PLOT.bottom}
            rx={4}
            fill={tints.primary}
          />
        )}
        {ticks.map(tick => (
          <Fragment key={tick}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
            />
            <AxisLabel x={PLOT.left - 6} y={getY(tick) + 4} textAnchor="end">
              {formatTick(tick)}
            </AxisLabel>
          </Fragment>
        ))}
        {points.map(
          ({axisLabel}, index) =>
            isLabeled(index) && (
              <AxisLabel key={index} x={getX(index)} y={HEIGHT - 4} textAnchor="middle">
                {axisLabel}
              </AxisLabel>
            ),
        )}
        {children({getX, getY, bandWidth, selectedIndex})}
      </>
    );
  }

  return (
    <ChartSurface
      title={title}
      height={HEIGHT}
      readings={points}
      legend={<Legend items={legendItems} />}
      getReadingIndex={({x}, width) =>
        clamp(Math.floor((x - PLOT.left) / getBandWidth(width)), 0, points.length - 1)
      }>
      {renderChart}
    </ChartSurface>
  );
}
