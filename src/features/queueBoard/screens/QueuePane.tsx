import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePermission} from '@core/permissionStatus';
import {useHasRole} from '@core/session';
import type {Callback, QueueEntry} from '@domain';
import {CallingBlockBanner} from '@features/call';
import {CallbackRow, CallbackSheet, NoCallbacksRow} from '@features/callbacks';
import {
  EmptyView,
  GroupedList,
  ListRow,
  ListSkeleton,
  OptionSheet,
  QueryView,
  Section,
  type ListSection,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {QueueEntryRow} from '../components/QueueEntryRow';
import {useQueueBoard} from '../hooks/useQueueBoard';

function NoQueuesView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const createAction = {
    label: t('queueBoard.noQueues.action'),
    onPress: () => navigation.navigate('QueueEditor', {}),
  };
  return (
    <EmptyView
      illustration="queue"
      title={t('queueBoard.noQueues.title')}
      message={t(`queueBoard.noQueues.${isAdmin ? 'admin' : 'member'}`)}
      action={isAdmin ? createAction : undefined}
    />
  );
}

function NoCallersRow() {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="check"
      tone="success"
      title={t('queueBoard.noCallers.title')}
      subtitle={t('queueBoard.noCallers.message')}
    />
  );
}

function QueueBoardSkeleton() {
  const {t} = useTranslation();
  return [t('queueBoard.waiting'), t('callbacks.title')].map(title => (
    <Section key={title} title={title}>
      <ListSkeleton rowCount={2} leading="avatar" />
    </Section>
  ));
}

export function QueuePane() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {board, filters, filter, selectFilter} = useQueueBoard();
  const header = usePermission('microphone').status === 'blocked' && <CallingBlockBanner />;
  const filterSheet = useDisclosure();
  const [selectedCallbackId, setSelectedCallbackId] = useState<string | null>(null);
  const {queues = [], entries = [], callbacks = []} = board.data ?? {};

  const filterAction = {
    label: filter.label,
    'aria-label': t('queueBoard.filter.label', {value: filter.label}),
    icon: 'filter-variant',
    onPress: filterSheet.open,
  } as const;
  const sections: ListSection<QueueEntry | Callback>[] = [
    {
      title: t('queueBoard.waiting'),
      count: entries.length || undefined,
      action: filterAction,
      items: entries,
      placeholder: <NoCallersRow />,
    },
    {
      title: t('callbacks.title'),
      count: callbacks.length || undefined,
      action: {
        label: t('callbacks.history.link'),
        onPress: () => navigation.navigate('CallbackHistory'),
      },
      items: callbacks,
      placeholder: <NoCallbacksRow />,
    },
  ];

  function renderRow(item: QueueEntry | Callback) {
    return 'kind' in item ? (
      <CallbackRow key={item.id} callback={item} onPress={() => setSelectedCallbackId(item.id)} />
    ) : (
      <QueueEntryRow entry={item} queue={queues.find(({id}) => id === item.queueId)} />
    );
  }

  return (
    <>
      <QueryView
        query={board}
        skeleton={<QueueBoardSkeleton />}
        isEmpty={() => queues.length + entries.length + callbacks.length === 0}
        empty={<NoQueuesView />}>
        {() => (
          <GroupedList
            header={header}
            sections={sections}
            getKey={({id}) => id}
            renderItem={renderRow}
          />
        )}
      </QueryView>
      <OptionSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        title={t('queueBoard.filter.title')}
        options={filters}
        value={filter.value}
        onChange={selectFilter}
      />
      <CallbackSheet callbackId={selectedCallbackId} onClose={() => setSelectedCallbackId(null)} />
    </>
  );
}
