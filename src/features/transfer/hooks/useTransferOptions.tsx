import {countBy, sortBy} from 'es-toolkit';

import {combineResults, useCollection, type QueryResult} from '@core/data';
import {useSession} from '@core/session';
import {useQueues} from '@core/workspace';
import {
  AGENT_STATUSES,
  isAgentIdle,
  listIdleMembers,
  type Queue,
  type QueueEntry,
  type TransferTarget,
  type User,
} from '@domain';
import {Avatar, Badge, type SelectOption} from '@shared/components';
import {i18n} from '@shared/i18n';
import {STATUS_TONES} from '@shared/theme';
import {formatList, joinDetails} from '@shared/utils';

interface TeamState {
  users: User[];
  queues: Queue[];
  entries: QueueEntry[];
}

function StatusBadge({user}: {user: User}) {
  const {activity, status} = user;
  return activity ? (
    <Badge dotTone={STATUS_TONES.busy} label={i18n.t(`presence.activities.${activity}`)} />
  ) : (
    <Badge
      tone={isAgentIdle(user) ? 'success' : 'neutral'}
      dotTone={STATUS_TONES[status]}
      label={i18n.t(`presence.statuses.${status}`)}
    />
  );
}

/** Users who can take the call come first. */
function listUserOptions({users, queues}: TeamState, ownId: string): SelectOption<string>[] {
  const otherUsers = sortBy(
    users.filter(({id}) => id !== ownId),
    [user => !isAgentIdle(user), ({status}) => AGENT_STATUSES.indexOf(status), 'name'],
  );
  return otherUsers.map(user => ({
    value: user.id,
    label: user.name,
    description: formatList(
      queues.filter(({id}) => user.queueIds.includes(id)).map(({name}) => name),
      2,
    ),
    keywords: user.skills.join(' '),
    leading: <Avatar name={user.name} />,
    trailing: <StatusBadge user={user} />,
    isDisabled: !isAgentIdle(user),
  }));
}

function listQueueOptions({users, queues, entries}: TeamState): SelectOption<string>[] {
  const waitingCounts = countBy(entries, ({queueId}) => queueId);
  return queues.map(queue => {
    const idleCount = listIdleMembers(queue, users).length;
    const waitingCount = waitingCounts[queue.id] ?? 0;
    return {
      value: queue.id,
      label: queue.name,
      description: joinDetails(
        i18n.t(idleCount > 0 ? 'transfer.availableCount' : 'transfer.noneAvailable', {
          count: idleCount,
        }),
        waitingCount > 0 && i18n.t('transfer.waitingCount', {count: waitingCount}),
      ),
      icon: 'headset',
      tone: idleCount > 0 ? 'success' : 'warning',
    };
  });
}

/** The team and the callers change often, so they are loaded only while isEnabled. */
export function useTransferOptions(
  targetType: TransferTarget['type'],
  isEnabled: boolean,
): QueryResult<SelectOption<string>[]> {
  const {userId} = useSession();
  const result = combineResults<TeamState>({
    queues: useQueues(),
    users: useCollection('users', isEnabled ? {} : null),
    entries: useCollection('queueEntries', isEnabled ? {} : null),
  });
  const listOptions = targetType === 'user' ? listUserOptions : listQueueOptions;
  return {...result, data: result.data && listOptions(result.data, userId)};
}
