import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  IconButton,
  ListSkeleton,
  NoResultsView,
  QueryView,
  Screen,
  SearchField,
} from '@shared/components';

import {ContactListRow} from '../components/ContactListRow';
import {SearchMoreButton} from '../components/SearchMoreButton';
import {TagFilter} from '../components/TagFilter';
import {useContactSearch} from '../hooks/useContactSearch';
import {groupByInitial} from '../services/groupByInitial';

export function ContactsScreen({route, navigation}: RouteProps<'Contacts'>) {
  const {t} = useTranslation();
  const canImport = useHasRole('admin');
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState(route.params?.tag ?? null);
  const search = useContactSearch(searchText, tag);
  const hasNoContacts = search.data?.length === 0 && !search.isFiltered;

  const addAction = {
    label: t('contacts.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ContactEditor', {}),
  } as const;
  const importAction = {
    label: t('contacts.import'),
    icon: 'tray-arrow-down',
    onPress: () => navigation.navigate('ContactImport'),
  } as const;

  function clearFilters() {
    setSearchText('');
    setTag(null);
  }

  const emptyView = search.isFiltered ? (
    <>
      <NoResultsView onClear={clearFilters} />
      <SearchMoreButton search={search} />
    </>
  ) : (
    <EmptyView
      illustration="contacts"
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
      action={addAction}
      secondaryAction={canImport ? importAction : undefined}
    />
  );

  return (
    <Screen
      title={t('contacts.title')}
      layout="fixed"
      actions={canImport && !hasNoContacts && <IconButton {...importAction} />}
      floatingAction={!hasNoContacts && <FloatingActionButton {...addAction} />}
      toolbar={
        !hasNoContacts && (
          <>
            <SearchField
              placeholder={t('contacts.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <TagFilter value={tag} onChange={setTag} />
          </>
        )
      }>
      <QueryView query={search} skeleton={<ListSkeleton leading="avatar" />} empty={emptyView}>
        {contacts => (
          <GroupedList
            sections={search.isFiltered ? [{items: contacts}] : groupByInitial(contacts)}
            getKey={({id}) => id}
            renderItem={contact => (
              <ContactListRow
                contact={contact}
                onPress={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
              />
            )}
            footer={<SearchMoreButton search={search} />}
            isLoadingMore={search.isLoadingMore}
            onEndReached={search.loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
