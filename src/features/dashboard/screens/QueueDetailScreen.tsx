import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {useUsers} from '@core/workspace';
import {TodayBreakdown, TodayKpiCards, useTodayReport, type KpiReport} from '@features/insights';
import {QueueEntryRow} from '@features/queueBoard';
import {IconButton, ListGroup, ListRow, QueryView, Screen, Section} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {AddAgentSheet} from '../components/AddAgentSheet';
import {DashboardSkeleton} from '../components/DashboardSkeleton';
import {OverdueCallbacksSection} from '../components/OverdueCallbacksSection';
import {OverTargetBanners} from '../components/OverTargetBanners';
import {ServiceLevelCard} from '../components/ServiceLevelCard';
import {TeamSummary} from '../components/TeamSummary';
import {useOpenCallsTab} from '../hooks/useOpenCallsTab';
import {useQueueStatuses} from '../hooks/useQueueStatuses';
import type {QueueStatus} from '../services/queueStatus';

const MAX_ENTRY_ROW_COUNT = 5;

function WaitingSection({status: {queue, entries}}: {status: QueueStatus}) {
  const {t} = useTranslation();
  const openCallsTab = useOpenCallsTab();
  const seeAllAction = {label: t('common.seeAll'), onPress: () => openCallsTab('queue')};
  return (
    <Section
      title={t('dashboard.queueDetail.waiting')}
      count={entries.length}
      action={entries.length > MAX_ENTRY_ROW_COUNT ? seeAllAction : undefined}>
      <ListGroup>
        {entries.slice(0, MAX_ENTRY_ROW_COUNT).map(entry => (
          <QueueEntryRow key={entry.id} entry={entry} queue={queue} />
        ))}
      </ListGroup>
    </Section>
  );
}

function QueueDetail({status, report}: {status: QueueStatus; report: KpiReport}) {
  const {t} = useTranslation();
  const {queue} = status;
  const addAgentSheet = useDisclosure();
  const members = useUsers().data?.filter(({id}) => queue.memberIds.includes(id)) ?? [];
  const addAgentAction = useHasRole('admin')
    ? {label: t('dashboard.addAgent.action'), onPress: addAgentSheet.open}
    : undefined;
  return (
    <>
      <OverTargetBanners queueId={queue.id} getAction={() => addAgentAction} />
      <ServiceLevelCard
        report={report}
        statuses={[status]}
        target={{share: queue.serviceLevelTarget, seconds: queue.serviceLevelSeconds}}
      />
      <TodayKpiCards report={report} />
      {status.entries.length > 0 && <WaitingSection status={status} />}
      <Section title={t('dashboard.queueDetail.agents')} action={addAgentAction}>
        {members.length > 0 ? (
          <TeamSummary users={members} queueId={queue.id} />
        ) : (
          <ListGroup>
            <ListRow
              icon="account-off-outline"
              tone="warning"
              title={t('dashboard.queueDetail.noAgentsTitle')}
              subtitle={t('dashboard.queueDetail.noAgentsMessage')}
            />
          </ListGroup>
        )}
      </Section>
      <OverdueCallbacksSection queueId={queue.id} />
      <TodayBreakdown report={report} />
      <AddAgentSheet queue={queue} isOpen={addAgentSheet.isOpen} onClose={addAgentSheet.close} />
    </>
  );
}

export function QueueDetailScreen({route, navigation}: RouteProps<'QueueDetail'>) {
  const {queueId} = route.params;
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const {data, ...query} = combineResults({
    report: useTodayReport({queueId, agentId: null}),
    statuses: useQueueStatuses(),
  });
  const status = data?.statuses.find(({queue}) => queue.id === queueId);
  return (
    <Screen
      title={status?.queue.name ?? t('dashboard.queueDetail.title')}
      actions={
        isAdmin &&
        status && (
          <IconButton
            icon="pencil-outline"
            label={t('dashboard.queueDetail.edit')}
            onPress={() => navigation.navigate('QueueEditor', {queueId})}
          />
        )
      }>
      <QueryView
        query={{...query, data: data && status && {status, report: data.report}}}
        skeleton={<DashboardSkeleton />}>
        {detail => <QueueDetail {...detail} />}
      </QueryView>
    </Screen>
  );
}
