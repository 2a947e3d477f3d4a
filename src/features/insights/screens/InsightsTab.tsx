import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {useHasRole} from '@core/session';
import {getPreviousRange, WORKSPACE_KPI_SCOPE} from '@domain';
import {EmptyView, NoResultsView, QueryView, Screen} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {ChartSkeleton} from '../components/ChartSkeleton';
import {ExportButton} from '../components/ExportButton';
import {FilterChips} from '../components/FilterChips';
import {InsightsReport} from '../components/InsightsReport';
import {MetricGridSkeleton} from '../components/MetricGrid';
import {PeriodSheet} from '../components/PeriodSheet';
import {useInsightsFilter} from '../hooks/useInsightsFilter';
import {useKpiReport} from '../hooks/useKpiReport';
import type {MetricName} from '../services/metrics';

const skeleton = (
  <>
    <MetricGridSkeleton />
    <ChartSkeleton />
  </>
);

export function InsightsTab() {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const periodSheet = useDisclosure();
  const [metric, setMetric] = useState<MetricName>('answerRate');
  const {scope, range, updateFilter} = useInsightsFilter();
  const reports = combineResults({
    report: useKpiReport({scope, range}),
    previousReport: useKpiReport({scope, range: getPreviousRange(range)}),
  });
  const report = reports.data?.report;
  const isFiltered = scope.queueId !== null || (isSupervisor && scope.agentId !== null);

  const empty = isFiltered ? (
    <NoResultsView onClear={() => updateFilter(WORKSPACE_KPI_SCOPE)} />
  ) : (
    <EmptyView
      illustration="chart"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
      action={{label: t('insights.empty.action'), onPress: periodSheet.open}}
    />
  );

  return (
    <Screen
      title={t('shell.tabs.Insights')}
      actions={report && report.days.length > 0 && <ExportButton report={report} />}
      toolbar={<FilterChips onPressDates={periodSheet.open} />}>
      <QueryView
        query={reports}
        skeleton={skeleton}
        empty={empty}
        isEmpty={data => data.report.days.length === 0}>
        {data => <InsightsReport {...data} metric={metric} onSelectMetric={setMetric} />}
      </QueryView>
      <PeriodSheet isOpen={periodSheet.isOpen} onClose={periodSheet.close} />
    </Screen>
  );
}
