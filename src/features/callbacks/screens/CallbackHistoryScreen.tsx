import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedCollection} from '@core/data';
import {EmptyView, ListSkeleton, PagedDayList, Screen} from '@shared/components';
import {getDeviceTimezone} from '@shared/utils';

import {CallbackRow} from '../components/CallbackRow';
import {CallbackSheet} from '../components/CallbackSheet';

export function CallbackHistoryScreen() {
  const {t} = useTranslation();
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
      <PagedDayList
        query={query}
        getTime={({closedAt, requestedAt}) => closedAt ?? requestedAt}
        timezone={getDeviceTimezone()}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={emptyView}
        renderItem={callback => (
          <CallbackRow callback={callback} onPress={() => setSelectedId(callback.id)} />
        )}
      />
      <CallbackSheet callbackId={selectedId} onClose={() => setSelectedId(null)} />
    </Screen>
  );
}
