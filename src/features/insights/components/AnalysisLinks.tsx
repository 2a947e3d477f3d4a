import {useNavigation} from '@react-navigation/native';
import {maxBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useQueues} from '@core/workspace';
import {countReportDays, type ReportRange} from '@domain';
import {ListGroup, ListRow} from '@shared/components';
import {i18n} from '@shared/i18n';

import {useKpiBreakdown} from '../hooks/useKpiBreakdown';
import {useReportAgents} from '../hooks/useReportAgents';
import {selectTopAdvice, useStaffing} from '../hooks/useStaffing';
import {getCallCount, type BreakdownRow} from '../services/breakdown';
import {formatAdvice} from '../services/formatAdvice';
import type {KpiDimension, KpiFilter} from '../services/kpiQueries';

/** A preview reads the roll-ups of each agent or queue and day, so it is skipped above this. */
const MAX_PREVIEW_ROLLUP_COUNT = 600;

const DIMENSION_TILES = {
  agent: {icon: 'podium-gold', tone: 'accent'},
  queue: {icon: 'headset', tone: 'primary'},
} as const;

function useHasPreview(dimension: KpiDimension, range: ReportRange): boolean {
  const subjects = {queue: useQueues(), agent: useReportAgents()}[dimension];
  return (subjects.data?.length ?? Infinity) * countReportDays(range) <= MAX_PREVIEW_ROLLUP_COUNT;
}

function StaffingLink({filter: {scope, range}}: {filter: KpiFilter}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data = []} = useStaffing(useHasPreview('queue', range) ? range : null);
  const estimates = data.filter(({queue}) => scope.queueId === null || queue.id === scope.queueId);
  const topAdvice = selectTopAdvice(estimates);
  const advice = topAdvice && formatAdvice(topAdvice);
  return (
    <ListRow
      icon="account-plus-outline"
      tone="success"
      title={advice?.title ?? t('insights.staffing.title')}
      subtitle={
        advice?.message ?? t(`insights.staffing.${estimates.length > 0 ? 'onTarget' : 'hint'}`)
      }
      onPress={() => navigation.navigate('Staffing')}
    />
  );
}

function formatLeader(dimension: KpiDimension, rows: BreakdownRow[]): string {
  const topSeller = maxBy(rows, ({counters}) => counters.conversionCount);
  if (dimension === 'agent' && topSeller && topSeller.counters.conversionCount > 0) {
    const count = topSeller.counters.conversionCount;
    return i18n.t('insights.comparison.conversionLeader', {name: topSeller.name, count});
  }
  const busiest = maxBy(rows, ({counters}) => getCallCount(counters));
  if (busiest && getCallCount(busiest.counters) > 0) {
    const count = getCallCount(busiest.counters);
    return i18n.t('insights.comparison.volumeLeader', {name: busiest.name, count});
  }
  return i18n.t(`insights.comparison.${dimension}.hint`);
}

function ComparisonLink({dimension, filter}: {dimension: KpiDimension; filter: KpiFilter}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasPreview = useHasPreview(dimension, filter.range);
  const {data: rows = []} = useKpiBreakdown(dimension, hasPreview ? filter : null);
  return (
    <ListRow
      {...DIMENSION_TILES[dimension]}
      title={t(`insights.comparison.${dimension}.title`)}
      subtitle={formatLeader(dimension, rows)}
      onPress={() => navigation.navigate('KpiComparison', {dimension})}
    />
  );
}

export function AnalysisLinks({filter}: {filter: KpiFilter}) {
  const isSupervisor = useHasRole('supervisor');
  return (
    <ListGroup>
      {isSupervisor && <StaffingLink filter={filter} />}
      {isSupervisor && <ComparisonLink dimension="agent" filter={filter} />}
      <ComparisonLink dimension="queue" filter={filter} />
    </ListGroup>
  );
}
