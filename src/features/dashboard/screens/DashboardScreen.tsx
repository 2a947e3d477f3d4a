import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {useUsers, useWorkspace} from '@core/workspace';
import {sumQueueCounters, WORKSPACE_KPI_SCOPE, type Queue, type User} from '@domain';
import {TodayKpiCards, useTodayReport} from '@features/insights';
import {PresenceBanners} from '@features/presence';
import {NewVoicemailCard} from '@features/voicemail';
import {QueryView, Screen, Section} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {DashboardSkeleton} from '../components/DashboardSkeleton';
import {LiveBadge, OwnStatusButton} from '../components/HeaderBadges';
import {KeywordAlertsCard} from '../components/KeywordAlertsCard';
import {OverdueCallbacksSection} from '../components/OverdueCallbacksSection';
import {QueueAlerts} from '../components/QueueAlerts';
import {QueuesSection} from '../components/QueuesSection';
import {ServiceLevelCard} from '../components/ServiceLevelCard';
import {TeamSummary} from '../components/TeamSummary';
import {useOpenCallsTab} from '../hooks/useOpenCallsTab';
import {useQueueStatuses} from '../hooks/useQueueStatuses';
import {combineTargets} from '../services/queueStatus';

function TeamSection({users}: {users: User[]}) {
  const {t} = useTranslation();
  const openCallsTab = useOpenCallsTab();
  const count = users.filter(({status}) => status !== 'offline').length;
  return (
    <Section
      title={joinDetails(t('dashboard.team.title'), t('dashboard.team.onlineCount', {count}))}
      action={{label: t('dashboard.team.monitor'), onPress: () => openCallsTab('live')}}>
      <TeamSummary users={users} />
    </Section>
  );
}

export function DashboardScreen() {
  const workspace = useWorkspace();
  const dashboard = combineResults({
    report: useTodayReport(WORKSPACE_KPI_SCOPE),
    statuses: useQueueStatuses(),
    users: useUsers(),
  });

  function getQueueCounters(queue: Queue) {
    return sumQueueCounters(dashboard.data?.report.days ?? [], queue.id);
  }

  return (
    <Screen title={workspace.name} leading={<OwnStatusButton />} trailing={<LiveBadge />}>
      <QueueAlerts />
      <PresenceBanners />
      <QueryView query={dashboard} skeleton={<DashboardSkeleton />}>
        {({report, statuses, users}) => (
          <>
            <ServiceLevelCard
              report={report}
              statuses={statuses}
              target={combineTargets(
                statuses.map(({queue}) => queue),
                queue => getQueueCounters(queue).offeredCount,
              )}
            />
            <TodayKpiCards report={report} />
            <QueuesSection statuses={statuses} getQueueCounters={getQueueCounters} />
            <OverdueCallbacksSection />
            <KeywordAlertsCard />
            <TeamSection users={users} />
            <NewVoicemailCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
