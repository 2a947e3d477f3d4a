import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useOptimisticValue, useSendCommand} from '@core/data';
import {hasSkills, type Queue, type User} from '@domain';
import {ListGroup, ListRow, Section, SwitchRow, Text} from '@shared/components';
import {formatSentenceList} from '@shared/utils';

const INITIAL_ROW_COUNT = 10;

function QueueSwitch({queue, user}: {queue: Queue; user: User}) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const membership = useOptimisticValue(queue.memberIds.includes(user.id), isMember =>
    sendCommand('updateQueue', {
      queueId: queue.id,
      [isMember ? 'addedMemberIds' : 'removedMemberIds']: [user.id],
    }),
  );
  const missingSkills = queue.requiredSkills.filter(skill => !hasSkills(user, [skill]));

  return (
    <SwitchRow
      {...membership}
      title={queue.name}
      subtitle={
        missingSkills.length > 0 && (
          <Text color={membership.value ? 'warning' : 'textSecondary'}>
            {t('team.missingSkills', {skills: formatSentenceList(missingSkills)})}
          </Text>
        )
      }
    />
  );
}

export function MemberQueuesSection({user, queues}: {user: User; queues: Queue[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('team.queues')}>
      <ListGroup initialRowCount={INITIAL_ROW_COUNT}>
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
