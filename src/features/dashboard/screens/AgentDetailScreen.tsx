import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useUsers} from '@core/workspace';
import {TrainingNeedsCard} from '@features/callDetail';
import {TodayBreakdown, TodayKpiCards, useTodayReport} from '@features/insights';
import {QueryView, Screen, Section} from '@shared/components';

import {AgentQueuesSection} from '../components/AgentQueuesSection';
import {AgentStatusCard} from '../components/AgentStatusCard';
import {DashboardSkeleton} from '../components/DashboardSkeleton';
import {useQueueStatuses} from '../hooks/useQueueStatuses';

export function AgentDetailScreen({route}: RouteProps<'AgentDetail'>) {
  const {userId} = route.params;
  const {t} = useTranslation();
  const {data, ...query} = combineResults({
    report: useTodayReport({queueId: null, agentId: userId}),
    statuses: useQueueStatuses(),
    users: useUsers(),
  });
  const member = data?.users.find(({id}) => id === userId);
  return (
    <Screen title={t('dashboard.agentDetail.title')}>
      <QueryView
        query={{...query, data: data && member && {...data, user: member}}}
        skeleton={<DashboardSkeleton />}>
        {({user, report, statuses}) => (
          <>
            <AgentStatusCard user={user} />
            <Section title={t('dashboard.agentDetail.today')}>
              <TodayKpiCards report={report} />
            </Section>
            <AgentQueuesSection user={user} statuses={statuses} />
            <TrainingNeedsCard userId={userId} />
            <TodayBreakdown report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
