import {useTranslation} from 'react-i18next';

import type {EpochMs} from '@domain';
import {useNow} from '@shared/hooks';
import {formatTimeOfDay, formatTimezone, getDeviceTimezone} from '@shared/utils';

import {GroupedList, type GroupedListProps} from './GroupedList';
import {groupByDay} from './listSections';
import {QueryView, type QueryState, type QueryViewProps} from '../feedback/QueryView';
import {Caption} from '../primitives/Text';

interface PagedDayListProps<Item>
  extends
    Pick<QueryViewProps<Item[]>, 'skeleton' | 'empty'>,
    Pick<GroupedListProps<Item>, 'header' | 'renderItem'> {
  /** Its items must be ordered by getTime. */
  query: QueryState<Item[]> & {isLoadingMore: boolean; loadMore: () => void};
  getTime: (item: Item) => EpochMs;
  timezone: string;
}

/** Every state of a paged query, with one section for each calendar day in timezone. */
export function PagedDayList<Item extends {id: string}>({
  query,
  getTime,
  timezone,
  skeleton,
  empty,
  header,
  renderItem,
}: PagedDayListProps<Item>) {
  const {t} = useTranslation();
  const now = useNow();
  const isDeviceTime = formatTimeOfDay(now, timezone) === formatTimeOfDay(now, getDeviceTimezone());
  const timezoneNotice = (
    <Caption align="center">
      {t('common.timezoneNotice', {timezone: formatTimezone(timezone)})}
    </Caption>
  );

  return (
    <QueryView query={query} skeleton={skeleton} empty={empty}>
      {items => (
        <GroupedList
          header={
            isDeviceTime ? (
              header
            ) : (
              <>
                {header}
                {timezoneNotice}
              </>
            )
          }
          renderItem={renderItem}
          sections={groupByDay(items, getTime, timezone, now)}
          getKey={({id}) => id}
          onEndReached={query.loadMore}
          isLoadingMore={query.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
