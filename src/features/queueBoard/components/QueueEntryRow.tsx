import {useNavigation} from '@react-navigation/native';

import type {Queue, QueueEntry} from '@domain';
import {getCustomerName} from '@features/call';
import {Avatar, ListRow} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatSentenceList, getFirstName, joinDetails} from '@shared/utils';

import {WaitBadge} from './WaitBadge';

function formatEntryStatus({ringingAgentName, requiredSkills, isFirstCall}: QueueEntry) {
  if (ringingAgentName !== null) {
    return i18n.t('queueBoard.entry.ringing', {name: getFirstName(ringingAgentName)});
  }
  if (requiredSkills.length > 0) {
    return i18n.t('queueBoard.entry.skills', {skills: formatSentenceList(requiredSkills)});
  }
  return isFirstCall ? i18n.t('queueBoard.entry.firstCall') : null;
}

export function QueueEntryRow({entry, queue}: {entry: QueueEntry; queue: Queue | undefined}) {
  const navigation = useNavigation();
  const {contactId, contactName, contactPhone, queueName, enqueuedAt} = entry;
  return (
    <ListRow
      leading={<Avatar name={contactName} />}
      title={getCustomerName({contactName, customerPhone: contactPhone})}
      subtitle={joinDetails(queueName, formatEntryStatus(entry))}
      trailing={<WaitBadge since={enqueuedAt} queue={queue} />}
      onPress={contactId ? () => navigation.navigate('ContactDetail', {contactId}) : undefined}
    />
  );
}
