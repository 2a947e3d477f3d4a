import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {countReportDays, MAX_DAILY_SERIES_LENGTH} from '@domain';
import {SegmentedControl} from '@shared/components';

import {ChartCard} from './ChartCard';
import {StackedBarChart} from './StackedBarChart';
import type {KpiReport} from '../hooks/useKpiReport';
import {buildDateSeries, buildHourSeries} from '../services/chartSeries';

export function CallVolumeCard({report: {days, range}}: {report: KpiReport}) {
  const {t} = useTranslation();
  const [isByHour, setIsByHour] = useState(true);
  const dayCount = countReportDays(range);
  const dateGrouping = dayCount > MAX_DAILY_SERIES_LENGTH ? 'week' : 'day';
  const grouping = isByHour || dayCount === 1 ? 'hour' : dateGrouping;
  const title = t(`insights.volume.${grouping}.title`);

  const series = grouping === 'hour' ? buildHourSeries(days) : buildDateSeries(days, range);
  const bars = series.map(({counters: {offeredCount, answeredCount}, ...labels}) => ({
    ...labels,
    lowerCount: answeredCount,
    upperCount: offeredCount - answeredCount,
    valueText:
      offeredCount > 0
        ? t('insights.volume.reading', {answeredCount, offeredCount})
        : t('insights.chart.noCalls'),
  }));

  return (
    <ChartCard title={title} readings={bars}>
      <StackedBarChart
        key={grouping}
        title={title}
        bars={bars}
        lowerLabel={t('insights.volume.answered')}
        upperLabel={t('insights.volume.unanswered')}
      />
      {dayCount > 1 && (
        <SegmentedControl
          role="radio"
          label={t('insights.volume.grouping')}
          options={(['hour', dateGrouping] as const).map(value => ({
            value,
            label: t(`insights.volume.${value}.label`),
          }))}
          value={grouping}
          onChange={value => setIsByHour(value === 'hour')}
        />
      )}
    </ChartCard>
  );
}
