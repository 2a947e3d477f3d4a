import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {formatPhone} from '@domain';
import {EmptyView, QueryView, Screen} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';

import {PossibleOptOutCard} from '../components/PossibleOptOutCard';
import {ThreadActions} from '../components/ThreadActions';
import {ThreadFooter} from '../components/ThreadFooter';
import {ThreadSkeleton} from '../components/ThreadSkeleton';
import {ThreadTimeline} from '../components/ThreadTimeline';
import {useReadTracking} from '../hooks/useReadTracking';
import {useThread} from '../hooks/useThread';
import {useThreadName} from '../hooks/useThreadName';

export function MessageThreadScreen({route}: RouteProps<'MessageThread'>) {
  const {t} = useTranslation();
  const {phone} = route.params;
  const {thread, timeline, lastNumberId} = useThread(phone);
  const {contact, name, title} = useThreadName(phone, thread);
  // A number does not fit in the title of a small phone's header.
  const isPhoneInSubtitle = useIsSmallScreen() || name !== null;
  useReadTracking(phone, thread);

  return (
    <Screen
      title={isPhoneInSubtitle ? (name ?? t('messages.thread.title')) : title}
      subtitle={isPhoneInSubtitle && formatPhone(phone)}
      layout="fixed"
      actions={<ThreadActions phone={phone} contact={contact} hasThread={thread !== null} />}
      footer={<ThreadFooter phone={phone} lastNumberId={lastNumberId} />}>
      <QueryView
        query={timeline}
        skeleton={<ThreadSkeleton />}
        empty={
          <EmptyView
            illustration="messages"
            title={t('messages.thread.emptyTitle')}
            message={t('messages.thread.emptyMessage')}
          />
        }>
        {items => (
          <ThreadTimeline
            items={items}
            footer={thread?.possibleOptOutBody ? <PossibleOptOutCard thread={thread} /> : null}
            isLoadingMore={timeline.isLoadingMore}
            onLoadMore={timeline.loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
