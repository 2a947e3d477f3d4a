import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useUsers} from '@core/workspace';
import {hasSkills, isAgentIdle, type Queue} from '@domain';
import {Avatar, EmptyView, OptionSheet} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {formatMissingSkills, useAddQueueMember} from '../hooks/useAddQueueMember';
import {formatMemberActivity, sortByStatus} from '../services/teamStatus';

interface AddAgentSheetProps {
  queue: Queue;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists first the members who could take one of the queue's calls right now. */
export function AddAgentSheet({queue, isOpen, onClose}: AddAgentSheetProps) {
  const {t} = useTranslation();
  const {data: users = []} = useUsers();
  const addQueueMember = useAddQueueMember();
  const candidates = sortBy(sortByStatus(users.filter(({id}) => !queue.memberIds.includes(id))), [
    user => !hasSkills(user, queue.requiredSkills),
    user => !isAgentIdle(user),
  ]);
  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('dashboard.addAgent.title', {queueName: queue.name})}
      options={candidates.map(user => ({
        value: user.id,
        label: user.name,
        description: joinDetails(formatMemberActivity(user), formatMissingSkills(queue, user)),
        leading: <Avatar name={user.name} />,
      }))}
      value={null}
      onChange={userId => {
        const user = candidates.find(({id}) => id === userId);
        return user && addQueueMember(queue, user);
      }}
      empty={
        <EmptyView
          illustration="team"
          title={t('dashboard.addAgent.emptyTitle')}
          message={t('dashboard.addAgent.emptyMessage')}
          isCompact
        />
      }
    />
  );
}
