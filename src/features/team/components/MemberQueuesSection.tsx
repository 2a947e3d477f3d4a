import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {hasSkills, type Queue, type User} from '@domain';
import {ListGroup, ListRow, Section, SwitchRow, Text} from '@shared/components';
import {formatList} from '@shared/utils';

function QueueSwitch({queue, user}: {queue: Queue; user: User}) {
  const {t} = useTranslation();
  const {execute, isPending} = useCommand('updateQueue');
  const [requestedValue, setRequestedValue] = useState(false);
  const isMember = isPending ? requestedValue : queue.memberIds.includes(user.id);
  const missingSkills = queue.requiredSkills.filter(skill => !hasSkills(user, [skill]));

  function setMembership(value: boolean) {
    setRequestedValue(value);
    void execute({queueId: queue.id, [value ? 'addedMemberIds' : 'removedMemberIds']: [user.id]});
  }

  return (
    <SwitchRow
      title={queue.name}
      subtitle={
        missingSkills.length > 0 && (
          <Text color={isMember ? 'warning' : 'textSecondary'}>
            {t('team.missingSkills', {skills: formatList(missingSkills)})}
          </Text>
        )
      }
      value={isMember}
      isDisabled={isPending}
      onChange={setMembership}
    />
  );
}

export function MemberQueuesSection({user, queues}: {user: User; queues: Queue[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('team.queues')}>
      <ListGroup>
        {queues.map(queue => (
          <QueueSwitch key={queue.id} queue={queue} user={user} />
        ))}
        {queues.length === 0 && (
          <ListRow
            icon="plus"
            title={t('team.createQueue')}
            subtitle={t('team.noQueues')}
            onPress={() => navigation.navigate('QueueEditor', {})}
          />
        )}
      </ListGroup>
    </Section>
  );
}
