import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useQueues, useUsers} from '@core/workspace';
import {getStaffingProblem, type Queue, type User} from '@domain';
import {TARGET_STYLES} from '@features/routeTargets';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  ListRow,
  QueryView,
  Screen,
  Text,
  type ButtonAction,
} from '@shared/components';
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
  const createAction = {
    label: t('queues.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('QueueEditor', {}),
  } satisfies ButtonAction;
  const empty = (
    <EmptyView
      illustration="queue"
      title={t('queues.emptyTitle')}
      message={t('queues.emptyMessage')}
      action={createAction}
    />
  );

  return (
    <Screen
      title={t('queues.title')}
      layout="fixed"
      floatingAction={
        query.data?.queues.length ? <FloatingActionButton {...createAction} /> : null
      }>
      <QueryView query={query} isEmpty={({queues}) => queues.length === 0} empty={empty}>
        {({queues, users}) => (
          <GroupedList
            items={queues}
            getKey={({id}) => id}
            renderItem={queue => <QueueSettingsRow queue={queue} users={users} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
