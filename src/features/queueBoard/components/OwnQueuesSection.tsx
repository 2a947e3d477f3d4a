import {minBy, sortBy, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useCurrentUser, useQueues} from '@core/workspace';
import type {Queue, QueueEntry} from '@domain';
import {
  Badge,
  ErrorCard,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  Section,
} from '@shared/components';
import {formatList, joinDetails} from '@shared/utils';

import {WaitBadge} from './WaitBadge';
import {useQueueEntries} from '../hooks/useQueueEntries';

const MAX_ROW_COUNT = 5;

interface QueueLoad {
  queue: Queue;
  entries: QueueEntry[];
}

/** Keeps the order of queues. If some must be left out, those without callers are. */
function selectVisibleLoads(queues: Queue[], entries: QueueEntry[]): QueueLoad[] {
  const loads = queues.map(queue => ({
    queue,
    entries: entries.filter(({queueId}) => queueId === queue.id),
  }));
  const busiestLoads = sortBy(loads, [load => -load.entries.length]).slice(0, MAX_ROW_COUNT);
  return loads.filter(load => busiestLoads.includes(load));
}

function QueueLoadRow({queue, entries, onPress}: QueueLoad & {onPress: () => void}) {
  const {t} = useTranslation();
  const oldestEntry = minBy(entries, ({enqueuedAt}) => enqueuedAt);
  const rowProps = {icon: 'headset', title: queue.name, onPress} as const;
  if (!oldestEntry) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('queueBoard.home.noCallers')}
        trailing={<Badge tone="success" icon="check" label={t('queueBoard.home.clear')} />}
      />
    );
  }
  const skills = uniq(entries.flatMap(({requiredSkills}) => requiredSkills));
  const waitingCount = t('queueBoard.home.waitingCount', {count: entries.length});
  return (
    <ListRow
      {...rowProps}
      tone="accent"
      subtitle={joinDetails(waitingCount, formatList(skills))}
      trailing={<WaitBadge since={oldestEntry.enqueuedAt} queue={queue} />}
    />
  );
}

export function OwnQueuesSection() {
  const {t} = useTranslation();
  const {queueIds} = useCurrentUser();
  const openRoute = useOpenRoute();
  const query = combineResults({queues: useQueues(), entries: useQueueEntries(queueIds)});

  function openQueueBoard() {
    openRoute({name: 'Tabs', params: {screen: 'Calls', params: {segment: 'queue'}}});
  }

  return (
    <Section
      title={t('queueBoard.home.title')}
      action={{label: t('common.seeAll'), onPress: openQueueBoard}}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        ErrorComponent={ErrorCard}
        isCompact>
        {({queues, entries}) => {
          const ownQueues = queues.filter(({id}) => queueIds.includes(id));
          return (
            <ListGroup>
              {selectVisibleLoads(ownQueues, entries).map(load => (
                <QueueLoadRow key={load.queue.id} {...load} onPress={openQueueBoard} />
              ))}
              {ownQueues.length === 0 && (
                <ListRow
                  icon="headset-off"
                  tone="neutral"
                  title={t('queueBoard.home.noQueues.title')}
                  subtitle={t('queueBoard.home.noQueues.message')}
                />
              )}
            </ListGroup>
          );
        }}
      </QueryView>
    </Section>
  );
}
