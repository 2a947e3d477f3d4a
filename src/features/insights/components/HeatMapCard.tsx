import {scaleLinear} from 'd3-scale';
import {clamp, range as listIndexes} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';

import {DAYS_PER_WEEK, sumKpisByWeekday} from '@domain';
import {Caption} from '@shared/components';
import {useTheme} from '@shared/theme';
import {formatWeekday} from '@shared/utils';

import {ChartCard} from './ChartCard';
import {AxisLabel, ChartSurface} from './ChartSurface';
import type {KpiReport} from '../hooks/useKpiReport';
import {listChartHours} from '../services/chartSeries';
import {formatHour, formatHourSpan} from '../services/formatHour';

const GRID_LEFT = 34;
const ROW_HEIGHT = 24;
const CELL_GAP = 3;
const HEIGHT = DAYS_PER_WEEK * ROW_HEIGHT + 18;
const MIN_LABEL_SPACING = 42;
const MIN_CELL_OPACITY = 0.14;

export function HeatMapCard({report: {days}}: {report: KpiReport}) {
  const {t} = useTranslation();
  const {colors, indicators} = useTheme();
  const title = t('insights.heatMap.title');
  const hours = listChartHours(days);
  const hourSpans = hours.map(formatHourSpan);
  const cells = sumKpisByWeekday(days).flatMap((buckets, rowIndex) => {
    const weekday = formatWeekday(rowIndex + 1, 'long');
    return hours.map((hour, columnIndex) => {
      const count = buckets[hour]?.counters.offeredCount ?? 0;
      const label = `${weekday} ${hourSpans[columnIndex]}`;
      return {rowIndex, columnIndex, count, label, valueText: t('insights.callCount', {count})};
    });
  });
  const maxCount = Math.max(...cells.map(({count}) => count));
  const getOpacity = scaleLinear([0, maxCount], [MIN_CELL_OPACITY, 1]);
  const getColumnWidth = (width: number) => (width - GRID_LEFT) / hours.length;

  function getCellIndex({x, y}: {x: number; y: number}, width: number): number {
    const columnIndex = Math.floor((x - GRID_LEFT) / getColumnWidth(width));
    const rowIndex = clamp(Math.floor(y / ROW_HEIGHT), 0, DAYS_PER_WEEK - 1);
    return rowIndex * hours.length + clamp(columnIndex, 0, hours.length - 1);
  }

  function renderGrid(width: number, selectedIndex: number | null) {
    const columnWidth = getColumnWidth(width);
    const getX = (columnIndex: number) => GRID_LEFT + columnIndex * columnWidth;
    const labelInterval = Math.ceil(MIN_LABEL_SPACING / columnWidth);
    return (
      <>
        {listIndexes(DAYS_PER_WEEK).map(rowIndex => (
          <AxisLabel key={rowIndex} x={0} y={(rowIndex + 0.5) * ROW_HEIGHT + 4}>
            {formatWeekday(rowIndex + 1)}
          </AxisLabel>
        ))}
        {hours.map(
          (hour, index) =>
            index % labelInterval === 0 &&
            index + labelInterval <= hours.length && (
              <AxisLabel key={hour} x={getX(index)} y={HEIGHT - 3}>
                {formatHour(hour)}
              </AxisLabel>
            ),
        )}
        {cells.map(({rowIndex, columnIndex, count}, index) => (
          <Rect
            key={index}
            x={getX(columnIndex) + CELL_GAP / 2}
            y={rowIndex * ROW_HEIGHT + CELL_GAP / 2}
            width={columnWidth - CELL_GAP}
            height={ROW_HEIGHT - CELL_GAP}
            rx={Math.min(5, columnWidth / 4)}
            fill={count > 0 ? indicators.primary : colors.background}
            fillOpacity={count > 0 ? getOpacity(count) : 1}
            stroke={index === selectedIndex ? colors.text : 'none'}
            strokeWidth={2}
          />
        ))}
      </>
    );
  }

  return (
    <ChartCard title={title} readings={cells.filter(({count}) => count > 0)}>
      <ChartSurface
        title={title}
        height={HEIGHT}
        readings={cells}
        legend={<Caption>{t('insights.heatMap.hint')}</Caption>}
        getReadingIndex={getCellIndex}>
        {renderGrid}
      </ChartSurface>
    </ChartCard>
  );
}
