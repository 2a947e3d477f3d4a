import type {ReactNode} from 'react';

import type {QueryResult} from '@core/data';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  QueryView,
  Screen,
  type ButtonAction,
  type IllustrationName,
} from '@shared/components';

interface RoutingListScreenProps<Data, Item> {
  title: string;
  query: QueryResult<Data>;
  getItems: (data: Data) => Item[];
  renderItem: (item: Item, data: Data) => ReactNode;
  renderHeader?: (items: Item[]) => ReactNode;
  skeleton?: ReactNode;
  empty: {illustration: IllustrationName; title: string; message: string};
  /** The empty view's button, and a floating one once there are items. */
  createAction: ButtonAction;
  children?: ReactNode;
}

/** Lists the workspace's numbers, menus or queues. */
export function RoutingListScreen<Data, Item extends {id: string}>({
  title,
  query,
  getItems,
  renderItem,
  renderHeader,
  skeleton,
  empty,
  createAction,
  children,
}: RoutingListScreenProps<Data, Item>) {
  const items = query.data ? getItems(query.data) : [];
  const action = {...createAction, icon: 'plus'} as const;
  return (
    <Screen
      title={title}
      layout="fixed"
      floatingAction={items.length > 0 && <FloatingActionButton {...action} />}>
      <QueryView
        query={query}
        skeleton={skeleton}
        isEmpty={() => items.length === 0}
        empty={<EmptyView {...empty} action={action} />}>
        {data => (
          <GroupedList
            header={renderHeader?.(items)}
            items={items}
            getKey={({id}) => id}
            renderItem={item => renderItem(item, data)}
          />
        )}
      </QueryView>
      {children}
    </Screen>
  );
}
