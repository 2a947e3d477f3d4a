import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {useHasRole} from '@core/session';
import {useCurrentUser, useQueues} from '@core/workspace';
import {isCallbackAssignedTo, type Callback} from '@domain';
import {useCallbackNow, useOpenCallbacks} from '@features/callbacks';
import type {SelectOption} from '@shared/components';

import {useQueueEntries} from './useQueueEntries';

interface QueueFilter extends SelectOption<string> {
  /** Null selects all queues. */
  queueIds: string[] | null;
  includesCallback(callback: Callback): boolean;
}

/** Agents start on their own queues and supervisors on all. */
function useQueueFilter() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const now = useCallbackNow();
  const {data: queues = []} = useQueues();
  const [selectedValue, selectFilter] = useState<string | null>(null);

  const allFilter: QueueFilter = {
    value: 'all',
    label: t('queueBoard.filter.all'),
    queueIds: null,
    includesCallback: () => true,
  };
  const ownFilter: QueueFilter = {
    value: 'own',
    label: t('queueBoard.filter.own'),
    queueIds: user.queueIds,
    includesCallback: callback => isCallbackAssignedTo(callback, user, now),
  };
  const queueFilters = queues.map<QueueFilter>(({id, name}) => ({
    value: `queue:${id}`,
    label: name,
    queueIds: [id],
    includesCallback: ({queueId}) => queueId === id,
  }));
  const isMember = user.queueIds.length > 0;
  const filters = compact([isMember && ownFilter, allFilter, ...queueFilters]);
  const defaultFilter = isMember && !isSupervisor ? ownFilter : allFilter;
  const filter = filters.find(({value}) => value === selectedValue) ?? defaultFilter;

  return {filters, filter, selectFilter};
}

export function useQueueBoard() {
  const {filters, filter, selectFilter} = useQueueFilter();
  const callbacks = useOpenCallbacks();
  const board = combineResults({
    queues: useQueues(),
    entries: useQueueEntries(filter.queueIds),
    callbacks: {...callbacks, data: callbacks.data?.filter(filter.includesCallback)},
  });
  return {board, filters, filter, selectFilter};
}
