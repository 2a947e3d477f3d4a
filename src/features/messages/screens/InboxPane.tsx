import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ContactPicker} from '@features/contacts';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  LinkButton,
  ListSkeleton,
  NoResultsView,
  QueryView,
  ScreenBody,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {InboxFilterChips} from '../components/InboxFilterChips';
import {NoSenderView} from '../components/NoSenderView';
import {ThreadRow} from '../components/ThreadRow';
import {useInbox, type InboxFilter} from '../hooks/useInbox';
import {useMessageSearch} from '../hooks/useMessageSearch';
import {useSmsSenders} from '../hooks/useSmsSenders';

export function InboxPane() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const picker = useDisclosure();
  const senders = useSmsSenders().data;
  const [filter, setFilter] = useState<InboxFilter>('all');
  const {searchText, searchField, clearSearch} = useMessageSearch(t('messages.inbox.search'));
  const {rows, isFiltered, hasThreads, ...counts} = useInbox(filter, searchText);
  const isInboxEmpty = !isFiltered && !rows.error && rows.data.length === 0;

  const compose = {
    label: t('messages.inbox.compose'),
    icon: 'pencil-outline',
    onPress: picker.open,
  } as const;
  const searchOlderButton = searchText !== '' && rows.hasMore && (
    <LinkButton
      label={t('messages.inbox.searchOlder')}
      align="center"
      isLoading={rows.isLoadingMore}
      onPress={rows.loadMore}
    />
  );

  function clearFilters() {
    clearSearch();
    setFilter('all');
  }

  function renderEmptyView() {
    if (searchText) {
      return (
        <>
          <NoResultsView onClear={clearFilters} />
          {searchOlderButton}
        </>
      );
    }
    if (!isFiltered && senders?.length === 0) {
      return <NoSenderView />;
    }
    return (
      <EmptyView
        illustration="messages"
        title={t(`messages.inbox.empty.${filter}.title`)}
        message={t(`messages.inbox.empty.${filter}.message`)}
        action={isFiltered ? undefined : compose}
      />
    );
  }

  return (
    <ScreenBody
      layout="fixed"
      floatingAction={!isInboxEmpty && <FloatingActionButton {...compose} />}
      toolbar={
        (searchField || hasThreads) && (
          <>
            {searchField}
            <InboxFilterChips value={filter} onChange={setFilter} {...counts} />
          </>
        )
      }>
      <QueryView
        query={rows}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={renderEmptyView()}>
        {items => (
          <GroupedList
            items={items}
            getKey={({phone}) => phone}
            renderItem={row => <ThreadRow row={row} />}
            footer={searchOlderButton}
            onEndReached={searchText ? undefined : rows.loadMore}
            isLoadingMore={!searchText && rows.isLoadingMore}
          />
        )}
      </QueryView>
      <ContactPicker
        allowsUnknownPhone
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={compose.label}
        onSelect={phone => navigation.navigate('MessageThread', {phone})}
      />
    </ScreenBody>
  );
}
