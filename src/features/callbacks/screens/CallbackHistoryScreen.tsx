import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedCollection} from '@core/data';
import {EmptyView, groupByDay, GroupedList, QueryView, Screen} from '@shared/components';
import {useNow} from '@shared/hooks';
import {getDeviceTimezone} from '@shared/utils';

import {CallbackRow} from '../components/CallbackRow';
import {CallbackSheet} from '../components/CallbackSheet';

export function CallbackHistoryScreen() {
  const {t} = useTranslation();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = usePagedCollection('callbacks', {
    where: [['closedAt', '>', 0]],
    orderBy: [['closedAt', 'desc']],
  });
  const emptyView = (
    <EmptyView
      illustration="schedule"
      title={t('callbacks.history.emptyTitle')}
      message={t('callbacks.history.emptyMessage')}
    />
  );

  return (
    <Screen title={t('callbacks.history.title')} layout="fixed">
      <QueryView query={query} empty={emptyView}>
        {callbacks => (
          <GroupedList
            sections={groupByDay(
              callbacks,
              ({closedAt}) => closedAt ?? now,
              getDeviceTimezone(),
              now,
            )}
            getKey={({id}) => id}
            renderItem={callback => (
              <CallbackRow callback={callback} onPress={() => setSelectedId(callback.id)} />
            )}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryView>
      <CallbackSheet callbackId={selectedId} onClose={() => setSelectedId(null)} />
    </Screen>
  );
}
