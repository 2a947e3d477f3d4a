import {useTranslation} from 'react-i18next';

import {useOpenRoute} from '@core/registry';
import {Button} from '@shared/components';

import {CallVolumeCard} from './CallVolumeCard';
import {OutcomeSections} from './OutcomeSections';
import {useInsightsFilter} from '../hooks/useInsightsFilter';
import type {KpiReport} from '../hooks/useKpiReport';

/** The calls of one queue or agent by hour and by outcome, and a link to their longer history. */
export function TodayBreakdown({report}: {report: KpiReport}) {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const {updateFilter} = useInsightsFilter();

  function openInsights() {
    updateFilter(report.scope);
    openRoute({name: 'Tabs', params: {screen: 'Insights'}});
  }

  return (
    <>
      {report.counters.offeredCount > 0 && <CallVolumeCard report={report} />}
      <OutcomeSections report={report} />
      <Button
        label={t('insights.today.openInsights')}
        icon="chart-box-outline"
        variant="outline"
        onPress={openInsights}
      />
    </>
  );
}
