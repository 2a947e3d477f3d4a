import {useTranslation} from 'react-i18next';

import {useRememberedValue} from '@core/preferences';
import {useWorkspace} from '@core/workspace';
import {EmptyView, NoResultsView, PagedDayList, ScreenBody} from '@shared/components';
import {useNow} from '@shared/hooks';

import {CallRow} from '../components/CallRow';
import {HistoryFilterBar} from '../components/HistoryFilterBar';
import {SyncTimeNotice} from '../components/SyncTimeNotice';
import {useCallHistory} from '../hooks/useCallHistory';
import {
  countActiveFilters,
  getCallCriteria,
  HISTORY_FILTER,
  NO_FILTER,
} from '../services/historyFilter';

export function HistoryPane() {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const [filter, setFilter] = useRememberedValue(HISTORY_FILTER);
  const history = useCallHistory(getCallCriteria(filter, timezone, now));
  const clearFilter = () => setFilter(NO_FILTER);

  function renderEmptyView() {
    if (countActiveFilters(filter) === 0) {
      return (
        <EmptyView
          illustration="calls"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      );
    }
    if (history.syncedAt === null) {
      return <NoResultsView onClear={clearFilter} />;
    }
    return (
      <EmptyView
        illustration="offline"
        title={t('history.noSavedMatches.title')}
        message={t('history.noSavedMatches.message')}
        action={{label: t('common.states.clearFilters'), onPress: clearFilter}}
      />
    );
  }

  const toolbar = (
    <HistoryFilterBar
      filter={filter}
      listedCalls={history.data}
      onChange={change => setFilter({...filter, ...change})}
    />
  );

  return (
    <ScreenBody layout="fixed" toolbar={toolbar}>
      <PagedDayList
        key={JSON.stringify(filter)}
        query={history}
        getTime={({startedAt}) => startedAt}
        timezone={timezone}
        header={history.syncedAt !== null && <SyncTimeNotice syncedAt={history.syncedAt} />}
        empty={renderEmptyView()}
        renderItem={call => <CallRow call={call} />}
      />
    </ScreenBody>
  );
}
