import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {WaitBadge} from '@features/queueBoard';
import {Badge, ListRow} from '@shared/components';
import {formatPercent, joinDetails} from '@shared/utils';

import {getServiceLevelTone, type QueueStatus} from '../services/queueStatus';

interface QueueStatusRowProps {
  status: QueueStatus;
  /** Today's service level, shown while no caller waits. */
  serviceLevel?: number | null;
}

export function QueueStatusRow({status, serviceLevel = null}: QueueStatusRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {queue, entries, waitingSince, availableCount} = status;
  const memberCount = queue.memberIds.length;
  const serviceLevelBadge = serviceLevel !== null && (
    <Badge
      icon="bullseye-arrow"
      tone={getServiceLevelTone(serviceLevel, queue.serviceLevelTarget)}
      label={formatPercent(serviceLevel)}
    />
  );
  return (
    <ListRow
      icon="headset"
      tone={waitingSince === null ? 'primary' : 'accent'}
      title={queue.name}
      subtitle={joinDetails(
        t('dashboard.queues.waitingCount', {count: entries.length}),
        memberCount > 0
          ? t('dashboard.queues.availableCount', {count: availableCount, memberCount})
          : t('dashboard.queues.noMembers'),
      )}
      trailing={
        waitingSince === null ? serviceLevelBadge : <WaitBadge since={waitingSince} queue={queue} />
      }
      onPress={() => navigation.navigate('QueueDetail', {queueId: queue.id})}
    />
  );
}
