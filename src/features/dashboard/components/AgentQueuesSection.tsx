import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import type {User} from '@domain';
import {ActionMenu, ListGroup, ListRow, Section} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {joinDetails} from '@shared/utils';

import {QueueStatusRow} from './QueueStatusRow';
import {formatMissingSkills, useAddQueueMember} from '../hooks/useAddQueueMember';
import type {QueueStatus} from '../services/queueStatus';

export function AgentQueuesSection({user, statuses}: {user: User; statuses: QueueStatus[]}) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const addQueueMember = useAddQueueMember();
  const [ownStatuses, otherStatuses] = partition(statuses, ({queue}) =>
    queue.memberIds.includes(user.id),
  );
  const canAdd = useHasRole('admin') && otherStatuses.length > 0;
  const addLabel = t('dashboard.agentDetail.addToQueue');
  return (
    <Section
      title={t('dashboard.agentDetail.queues')}
      action={canAdd ? {label: addLabel, onPress: menu.open} : undefined}>
      <ListGroup>
        {ownStatuses.map(status => (
          <QueueStatusRow key={status.queue.id} status={status} />
        ))}
        {ownStatuses.length === 0 && (
          <ListRow
            icon="headset-off"
            tone="neutral"
            title={t('dashboard.agentDetail.noQueuesTitle')}
            subtitle={t('dashboard.agentDetail.noQueuesMessage')}
          />
        )}
      </ListGroup>
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={addLabel}
        subtitle={user.name}
        actions={otherStatuses.map(({queue, entries}) => ({
          label: queue.name,
          icon: 'headset',
          description: joinDetails(
            t('dashboard.queues.waitingCount', {count: entries.length}),
            formatMissingSkills(queue, user),
          ),
          onPress: () => addQueueMember(queue, user),
        }))}
      />
    </Section>
  );
}
