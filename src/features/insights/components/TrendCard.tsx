import {useTranslation} from 'react-i18next';

import {computeKpis} from '@domain';
import {Column, LinkButton} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {ChartCard} from './ChartCard';
import {MetricFormula} from './MetricFormula';
import {TrendChart} from './TrendChart';
import type {KpiReport} from '../hooks/useKpiReport';
import {useOpenKpiCalls} from '../hooks/useOpenKpiCalls';
import {buildDateSeries, buildHourSeries, listChartHours} from '../services/chartSeries';
import {formatMetric, METRICS, type MetricName} from '../services/metrics';

interface TrendCardProps {
  metric: MetricName;
  report: KpiReport;
  previousReport: KpiReport;
}

export function TrendCard({metric, report, previousReport}: TrendCardProps) {
  const {t} = useTranslation();
  const openCalls = useOpenKpiCalls(report);
  const {category} = METRICS[metric];
  const title = t(`insights.metrics.${metric}.title`);

  function buildSeries({days, range}: KpiReport) {
    return range.startDate === range.endDate
      ? buildHourSeries(days, listChartHours([...report.days, ...previousReport.days]))
      : buildDateSeries(days, range);
  }

  const previousValues = buildSeries(previousReport).map(
    ({counters}) => computeKpis(counters)[metric],
  );
  const points = buildSeries(report).map(({counters, ...labels}, index) => {
    const value = computeKpis(counters)[metric];
    const previousValue = previousValues[index] ?? null;
    const valueText = joinDetails(
      value === null ? t('insights.chart.noCalls') : formatMetric(metric, value),
      previousValue !== null &&
        t('insights.chart.previousValue', {value: formatMetric(metric, previousValue)}),
    );
    return {...labels, value, previousValue, valueText};
  });

  return (
    <ChartCard title={title} readings={points}>
      <TrendChart title={title} metric={metric} points={points} />
      <Column>
        <MetricFormula metric={metric} counters={report.counters} />
        <LinkButton
          label={t(`insights.links.${category}`)}
          size="small"
          align="center"
          onPress={() => openCalls({category})}
        />
      </Column>
    </ChartCard>
  );
}
