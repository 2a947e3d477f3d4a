import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {computeKpis, sumKpisByHour, type KpiCategory, type KpiCounters} from '@domain';
import {Caption, Card, Row, Text} from '@shared/components';
import type {TranslationKey} from '@shared/i18n';
import {spacing, type Tone} from '@shared/theme';
import {formatCount, isFiniteNumber} from '@shared/utils';

import {FigureSkeleton} from './FigureSkeleton';
import {Sparkline} from './Sparkline';
import type {KpiReport} from '../hooks/useKpiReport';
import {useOpenKpiCalls} from '../hooks/useOpenKpiCalls';
import {formatMetric, METRICS, type MetricName} from '../services/metrics';

interface CardDefinition {
  labelKey: TranslationKey;
  tone: Tone;
  category: KpiCategory;
  getValue: (counters: KpiCounters) => number | null;
  formatValue: (value: number | null) => string;
}

function defineMetricCard(metric: MetricName, tone: Tone): CardDefinition {
  return {
    labelKey: `insights.metrics.${metric}.label`,
    tone,
    category: METRICS[metric].category,
    getValue: counters => computeKpis(counters)[metric],
    formatValue: value => formatMetric(metric, value),
  };
}

/** Within one day, the number of callers to call back says more than their share. */
function defineCountCard(category: 'abandoned' | 'missed'): CardDefinition {
  return {
    labelKey: `insights.categories.${category}`,
    tone: 'warning',
    category,
    getValue: counters => (counters.offeredCount > 0 ? counters[`${category}Count`] : null),
    formatValue: formatCount,
  };
}

function TodayKpiCard({report, definition}: {report: KpiReport; definition: CardDefinition}) {
  const {t} = useTranslation();
  const openCalls = useOpenKpiCalls(report);
  const {labelKey, tone, category, getValue, formatValue} = definition;
  const valueText = formatValue(getValue(report.counters));
  const hourlyValues = sumKpisByHour(report.days).map(({counters}) => getValue(counters));
  return (
    <Card
      gap="xxs"
      aria-label={`${t(labelKey)}, ${valueText}`}
      onPress={() => openCalls({category})}
      style={styles.card}>
      <Caption>{t(labelKey)}</Caption>
      <Row gap="sm" justify="space-between">
        <Text variant="figure" isTabular>
          {valueText}
        </Text>
        <Sparkline values={hourlyValues.filter(isFiniteNumber)} tone={tone} />
      </Row>
    </Card>
  );
}

/** Four figures of a one-day report, each with its hourly trend. Each opens its calls. */
export function TodayKpiCards({report}: {report: KpiReport}) {
  const rows = [
    [
      defineMetricCard('answerRate', 'success'),
      defineMetricCard('averageHandleSeconds', 'primary'),
    ],
    report.scope.agentId === null
      ? [defineCountCard('abandoned'), defineMetricCard('averageAnswerSeconds', 'accent')]
      : [defineCountCard('missed'), defineMetricCard('conversionCount', 'accent')],
  ];
  return rows.map((definitions, rowIndex) => (
    <Row key={rowIndex} align="stretch">
      {definitions.map(definition => (
        <TodayKpiCard key={definition.category} report={report} definition={definition} />
      ))}
    </Row>
  ));
}

export function TodayKpiCardsSkeleton() {
  return [0, 1].map(rowIndex => (
    <Row key={rowIndex}>
      <FigureSkeleton />
      <FigureSkeleton />
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingVertical: spacing.md},
});
