import {chunk, compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {computeKpis, type KpiCounters} from '@domain';
import {Caption, Card, Column, Icon, Row, Text} from '@shared/components';
import {NO_DATA} from '@shared/utils';

import {FigureSkeleton} from './FigureSkeleton';
import {
  formatMetric,
  getMetricChange,
  METRIC_NAMES,
  type MetricChange,
  type MetricName,
} from '../services/metrics';

/** The window width, at the default font scale, from which three cards fit a row. */
const THREE_COLUMN_MIN_WIDTH = 360;

interface MetricGridProps {
  counters: KpiCounters;
  previousCounters: KpiCounters;
  selectedMetric: MetricName;
  onSelect: (metric: MetricName) => void;
}

function ChangeLabel({change}: {change: MetricChange | null}) {
  const {t} = useTranslation();
  if (!change || change.direction === 'none') {
    return (
      <Text variant="badge" weight="regular" color="textSecondary">
        {change ? t('insights.change.none') : NO_DATA}
      </Text>
    );
  }
  return (
    <Row gap="xxs">
      <Icon name={`arrow-${change.direction}`} size={14} color={change.tone} />
      <Text variant="badge" color={change.tone}>
        {change.amount}
      </Text>
    </Row>
  );
}

function MetricRows({renderCard}: {renderCard: (metric: MetricName) => ReactNode}) {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  return (
    <Column gap="sm">
      {chunk(METRIC_NAMES, columnCount).map((metrics, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {metrics.map(renderCard)}
        </Row>
      ))}
    </Column>
  );
}

export function MetricGridSkeleton() {
  return <MetricRows renderCard={metric => <FigureSkeleton key={metric} />} />;
}

export function MetricGrid({
  counters,
  previousCounters,
  selectedMetric,
  onSelect,
}: MetricGridProps) {
  const {t} = useTranslation();
  const kpis = computeKpis(counters);
  const previousKpis = computeKpis(previousCounters);

  function renderCard(metric: MetricName) {
    const label = t(`insights.metrics.${metric}.label`);
    const value = formatMetric(metric, kpis[metric]);
    const change = getMetricChange(metric, kpis[metric], previousKpis[metric]);
    const changeText = change && t(`insights.change.${change.direction}`, {amount: change.amount});
    return (
      <Card
        key={metric}
        padding="md"
        gap="xxs"
        aria-label={compact([label, value, changeText]).join(', ')}
        isSelected={metric === selectedMetric}
        onPress={() => onSelect(metric)}
        style={styles.card}>
        <Caption variant="badge" weight="regular">
          {label}
        </Caption>
        <Text variant="figure" isTabular>
          {value}
        </Text>
        <ChangeLabel change={change} />
      </Card>
    );
  }

  return <MetricRows renderCard={renderCard} />;
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
