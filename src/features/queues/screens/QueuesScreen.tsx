import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useQueues, useUsers} from '@core/workspace';
import {getStaffingProblem, MAX_QUEUE_COUNT, type Queue, type User} from '@domain';
import {RoutingListScreen, TARGET_STYLES} from '@features/routeTargets';
import {ListRow, Text} from '@shared/components';
import {formatDurationUnits, formatList, joinDetails} from '@shared/utils';

function QueueSettingsRow({queue, users}: {queue: Queue; users: User[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problem = getStaffingProblem(queue, users);
  const wait = formatDurationUnits(queue.maxWaitSeconds);
  const details = joinDetails(
    t('routeTargets.agentCount', {count: queue.memberIds.length}),
    formatList(queue.requiredSkills),
    t(queue.callbackEnabled ? 'queues.callbackAfter' : 'queues.overflowAfter', {wait}),
  );
  return (
    <ListRow
      {...TARGET_STYLES.queue}
      title={queue.name}
      subtitle={
        <>
          {details}
          {problem && (
            <Text weight="medium" color="warning">
              {`\n${t(`queues.staffing.${problem}.title`)}`}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('QueueEditor', {queueId: queue.id})}
    />
  );
}

export function QueuesScreen({navigation}: RouteProps<'Queues'>) {
  const {t} = useTranslation();
  const query = combineResults({queues: useQueues(), users: useUsers()});
  return (
    <RoutingListScreen
      title={t('queues.title')}
      query={query}
      getItems={({queues}) => queues}
      renderItem={(queue, {users}) => <QueueSettingsRow queue={queue} users={users} />}
      empty={{
        illustration: 'queue',
        title: t('queues.emptyTitle'),
        message: t('queues.emptyMessage'),
      }}
      limit={{itemCount: MAX_QUEUE_COUNT, errorCode: 'queueLimitReached'}}
      createAction={{
        label: t('queues.create'),
        onPress: () => navigation.navigate('QueueEditor', {}),
      }}
    />
  );
}
