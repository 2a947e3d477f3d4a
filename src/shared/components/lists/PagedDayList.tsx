import type {EpochMs} from '@domain';
import {useNow} from '@shared/hooks';

import {GroupedList, type GroupedListProps} from './GroupedList';
import {groupByDay} from './listSections';
import {QueryView, type QueryState, type QueryViewProps} from '../feedback/QueryView';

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
  ...listProps
}: PagedDayListProps<Item>) {
  const now = useNow();
  return (
    <QueryView query={query} skeleton={skeleton} empty={empty}>
      {items => (
        <GroupedList
          {...listProps}
          sections={groupByDay(items, getTime, timezone, now)}
          getKey={({id}) => id}
          onEndReached={query.loadMore}
          isLoadingMore={query.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
