import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {computeKpis, getHandledCount} from '@domain';
import {Stat, StatRow} from '@shared/components';
import {formatCount, formatDuration} from '@shared/utils';

import {useKpiReport, useTodayRange} from '../hooks/useKpiReport';
import {useOpenKpiCalls} from '../hooks/useOpenKpiCalls';

/** The signed-in agent's figures for today. Each shows "–" until it has loaded. */
export function HomeFigures() {
  const {t} = useTranslation();
  const filter = {scope: {queueId: null, agentId: useSession().userId}, range: useTodayRange()};
  const counters = useKpiReport(filter).data?.counters;
  const openCalls = useOpenKpiCalls(filter);
  return (
    <StatRow>
      <Stat
        value={formatCount(counters && getHandledCount(counters))}
        label={t('insights.today.callCount')}
        onPress={() => openCalls({category: 'handled'})}
      />
      <Stat
        value={formatDuration(counters && computeKpis(counters).averageHandleSeconds)}
        label={t('insights.metrics.averageHandleSeconds.label')}
        onPress={() => openCalls({category: 'handled'})}
      />
      <Stat
        value={formatCount(counters?.conversionCount)}
        label={t('insights.metrics.conversionCount.label')}
        onPress={() => openCalls({category: 'conversion'})}
      />
    </StatRow>
  );
}
