import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {computeKpis, type KpiCounters, type Queue} from '@domain';
import {EmptyView, ListGroup, Section} from '@shared/components';

import {QueueStatusRow} from './QueueStatusRow';
import {useOpenCallsTab} from '../hooks/useOpenCallsTab';
import type {QueueStatus} from '../services/queueStatus';

const INITIAL_ROW_COUNT = 8;

interface QueuesSectionProps {
  statuses: QueueStatus[];
  getQueueCounters: (queue: Queue) => KpiCounters;
}

function NoQueuesView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const createAction = {
    label: t('dashboard.queues.create'),
    onPress: () => navigation.navigate('QueueEditor', {}),
  };
  return (
    <EmptyView
      illustration="queue"
      title={t('dashboard.queues.emptyTitle')}
      message={t(isAdmin ? 'dashboard.queues.emptyMessage' : 'dashboard.queues.askAdmin')}
      action={isAdmin ? createAction : undefined}
      isCompact
    />
  );
}

export function QueuesSection({statuses, getQueueCounters}: QueuesSectionProps) {
  const {t} = useTranslation();
  const openCallsTab = useOpenCallsTab();
  const seeAllAction = {label: t('common.seeAll'), onPress: () => openCallsTab('queue')};
  return (
    <Section
      title={t('dashboard.queues.title')}
      action={statuses.length > 0 ? seeAllAction : undefined}>
      <ListGroup initialRowCount={INITIAL_ROW_COUNT}>
        {statuses.map(status => (
          <QueueStatusRow
            key={status.queue.id}
            status={status}
            serviceLevel={computeKpis(getQueueCounters(status.queue)).serviceLevel}
          />
        ))}
        {statuses.length === 0 && <NoQueuesView />}
      </ListGroup>
    </Section>
  );
}
