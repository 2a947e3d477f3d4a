import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {hasSkills, type Queue, type User} from '@domain';
import {useToast} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatSentenceList} from '@shared/utils';

/** Names the skills without which queue would never ring user. Returns null if none is missing. */
export function formatMissingSkills(queue: Queue, user: User): string | null {
  const skills = queue.requiredSkills.filter(skill => !hasSkills(user, [skill]));
  return skills.length > 0
    ? i18n.t('dashboard.addAgent.missingSkills', {skills: formatSentenceList(skills)})
    : null;
}

export function useAddQueueMember(): (queue: Queue, user: User) => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  const {execute: updateQueue} = useCommand('updateQueue');

  return async (queue, user) => {
    if ((await updateQueue({queueId: queue.id, addedMemberIds: [user.id]})).isSuccess) {
      toast.showSuccess(t('dashboard.addAgent.added', {name: user.name, queueName: queue.name}));
    }
  };
}
