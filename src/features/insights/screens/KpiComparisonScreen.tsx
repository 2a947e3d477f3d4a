import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {computeKpis} from '@domain';
import {
  Avatar,
  Chip,
  ChipRow,
  EmptyView,
  GroupedList,
  IconTile,
  ListSkeleton,
  QueryView,
  Screen,
} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatCount, formatDuration, formatPercent, joinDetails} from '@shared/utils';

import {BarRow} from '../components/BarRow';
import {useFilterLabels} from '../hooks/useFilterLabels';
import {useInsightsFilter} from '../hooks/useInsightsFilter';
import {useKpiBreakdown} from '../hooks/useKpiBreakdown';
import {
  getCallCount,
  getSortValue,
  SORT_KEYS,
  sortBreakdown,
  type BreakdownRow,
  type SortKey,
} from '../services/breakdown';
import {formatMetric, METRICS, type MetricName} from '../services/metrics';

function isMetric(key: SortKey): key is MetricName {
  return key in METRICS;
}

function getSortLabel(key: SortKey): string {
  return i18n.t(isMetric(key) ? `insights.metrics.${key}.label` : `insights.comparison.${key}`);
}

/** Names two figures other than the one that the row already shows. */
function formatRowSummary({counters}: BreakdownRow, sortKey: SortKey): string {
  const {answerRate, averageHandleSeconds} = computeKpis(counters);
  const figures = compact([
    sortKey !== 'callCount' && i18n.t('insights.callCount', {count: getCallCount(counters)}),
    sortKey !== 'answerRate' &&
      answerRate !== null &&
      i18n.t('insights.comparison.answeredShare', {share: formatPercent(answerRate)}),
    averageHandleSeconds !== null &&
      i18n.t('insights.handleTime', {duration: formatDuration(averageHandleSeconds)}),
  ]);
  return joinDetails(...figures.slice(0, 2));
}

function hasCalls({days}: BreakdownRow): boolean {
  return days.length > 0;
}

/** Ranks agents or queues by one figure. Pressing a row filters Insights by it. */
export function KpiComparisonScreen({route, navigation}: RouteProps<'KpiComparison'>) {
  const {dimension} = route.params;
  const {t} = useTranslation();
  const [sortKey, setSortKey] = useState<SortKey>('callCount');
  const [direction, setDirection] = useState<'asc' | 'desc'>('desc');
  const {scope, range, updateFilter} = useInsightsFilter();
  const filter = {scope: {...scope, [`${dimension}Id`]: null}, range};
  const {summary} = useFilterLabels(filter);
  const breakdown = useKpiBreakdown(dimension, filter);

  function applyRowFilter({id}: BreakdownRow) {
    updateFilter({[`${dimension}Id`]: id});
    navigation.goBack();
  }

  function renderRow(row: BreakdownRow, maxValue: number) {
    const value = getSortValue(row, sortKey);
    return (
      <BarRow
        leading={
          dimension === 'agent' ? (
            <Avatar name={row.isRemoved ? null : row.name} />
          ) : (
            <IconTile icon="headset" />
          )
        }
        title={row.name}
        value={isMetric(sortKey) ? formatMetric(sortKey, value) : formatCount(value)}
        subtitle={formatRowSummary(row, sortKey)}
        ratio={value ? value / maxValue : 0}
        onPress={row.isRemoved ? undefined : () => applyRowFilter(row)}
      />
    );
  }

  function renderList(allRows: BreakdownRow[]) {
    const rows = sortBreakdown(allRows.filter(hasCalls), sortKey, direction);
    const isRate = isMetric(sortKey) && METRICS[sortKey].unit === 'rate';
    const maxValue = isRate ? 1 : Math.max(...rows.map(row => getSortValue(row, sortKey) ?? 0));
    const action = {
      label: t(`insights.comparison.${direction}`),
      icon: 'swap-vertical',
      onPress: () => setDirection(direction === 'desc' ? 'asc' : 'desc'),
    } as const;
    return (
      <GroupedList
        sections={[{title: getSortLabel(sortKey), action, items: rows}]}
        getKey={({id}) => id}
        renderItem={row => renderRow(row, maxValue)}
      />
    );
  }

  return (
    <Screen
      title={t(`insights.comparison.${dimension}.title`)}
      subtitle={summary}
      layout="fixed"
      toolbar={
        <ChipRow isScrollable>
          {SORT_KEYS.map(key => (
            <Chip
              key={key}
              role="radio"
              label={getSortLabel(key)}
              isSelected={key === sortKey}
              onPress={() => setSortKey(key)}
            />
          ))}
        </ChipRow>
      }>
      <QueryView
        query={breakdown}
        skeleton={<ListSkeleton leading={dimension === 'agent' ? 'avatar' : 'tile'} />}
        isEmpty={rows => !rows.some(hasCalls)}
        empty={
          <EmptyView
            illustration="chart"
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
          />
        }>
        {renderList}
      </QueryView>
    </Screen>
  );
}
