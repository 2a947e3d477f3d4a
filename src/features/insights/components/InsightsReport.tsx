import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {countReportDays, sumPreviousPeriod} from '@domain';
import {Caption} from '@shared/components';
import {formatDateRange, formatTimezone, joinDetails} from '@shared/utils';

import {AnalysisLinks} from './AnalysisLinks';
import {CallVolumeCard} from './CallVolumeCard';
import {HeatMapCard} from './HeatMapCard';
import {MetricGrid} from './MetricGrid';
import {OutcomeSections} from './OutcomeSections';
import {TrendCard} from './TrendCard';
import type {KpiReport} from '../hooks/useKpiReport';
import {useLocalHour} from '../hooks/useLocalHour';
import type {MetricName} from '../services/metrics';

interface InsightsReportProps {
  report: KpiReport;
  previousReport: KpiReport;
  metric: MetricName;
  onSelectMetric: (metric: MetricName) => void;
}

function ReportSections({report, previousReport, metric, onSelectMetric}: InsightsReportProps) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useLocalHour();
  const hasOfferedCalls = report.counters.offeredCount > 0;
  return (
    <>
      <MetricGrid
        counters={report.counters}
        previousCounters={sumPreviousPeriod(previousReport.days, report.range, now)}
        selectedMetric={metric}
        onSelect={onSelectMetric}
      />
      <Caption align="center">
        {joinDetails(
          t('insights.comparedWith', {range: formatDateRange(previousReport.range)}),
          formatTimezone(timezone),
        )}
      </Caption>
      <TrendCard metric={metric} report={report} previousReport={previousReport} />
      {hasOfferedCalls && <CallVolumeCard report={report} />}
      <AnalysisLinks filter={report} />
      {hasOfferedCalls && countReportDays(report.range) > 1 && <HeatMapCard report={report} />}
      <OutcomeSections report={report} />
    </>
  );
}

/** Memoized, because the screen around it renders again whenever a member's status changes. */
export const InsightsReport = memo(ReportSections);
