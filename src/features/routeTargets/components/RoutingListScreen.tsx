import type {ReactNode} from 'react';

import type {QueryResult} from '@core/data';
import type {ErrorCode} from '@domain';
import {
  Banner,
  EmptyView,
  FloatingActionButton,
  GroupedList,
  QueryView,
  Screen,
  type ButtonAction,
  type IllustrationName,
} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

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
  /** Shown once it is reached, so that no one fills in a form that the server would refuse. */
  limit?: {itemCount: number; errorCode: ErrorCode};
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
  limit,
  children,
}: RoutingListScreenProps<Data, Item>) {
  const items = query.data ? getItems(query.data) : [];
  const isAtLimit = limit !== undefined && items.length >= limit.itemCount;
  const action = {...createAction, icon: 'plus', isDisabled: isAtLimit} as const;
  const limitBanner = isAtLimit && (
    <Banner
      tone="warning"
      message={getErrorMessage({code: limit.errorCode, params: {limit: limit.itemCount}})}
    />
  );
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
            header={limitBanner || renderHeader?.(items)}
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
