import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';

import {useWorkspaceSettings} from '@core/workspace';
import {formatPhone, normalizePhone, type Contact} from '@domain';
import {
  EmptyView,
  ListRow,
  ListSkeleton,
  NoResultsView,
  QueryView,
  SearchField,
  Spinner,
} from '@shared/components';
import {spacing} from '@shared/theme';

import {SearchMoreButton} from './SearchMoreButton';
import {useContactSearch} from '../hooks/useContactSearch';

/** A fixed height keeps the sheet from resizing while the user types. */
const HEIGHT_RATIO = 0.65;

interface ContactOptionListProps {
  renderContact: (contact: Contact) => ReactElement;
  /** Offers a typed number that matches no contact. */
  onSelectPhone?: (phone: string) => void;
}

export function ContactOptionList({renderContact, onSelectPhone}: ContactOptionListProps) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const typedPhone = normalizePhone(searchText, useWorkspaceSettings().defaultCountry);
  const search = useContactSearch(typedPhone ?? searchText);

  function renderEmptyView() {
    if (typedPhone && onSelectPhone) {
      return (
        <ListRow
          icon="dialpad"
          title={formatPhone(typedPhone)}
          subtitle={t('contacts.picker.useNumber')}
          onPress={() => onSelectPhone(typedPhone)}
        />
      );
    }
    if (search.isFiltered) {
      return (
        <>
          <NoResultsView isCompact />
          <SearchMoreButton search={search} />
        </>
      );
    }
    return (
      <EmptyView
        isCompact
        illustration="contacts"
        title={t('contacts.empty.title')}
        message={t(onSelectPhone ? 'contacts.picker.typeNumber' : 'contacts.picker.addFirst')}
      />
    );
  }

  return (
    <View style={[styles.container, {height: height * HEIGHT_RATIO}]}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('contacts.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView
        isCompact
        query={search}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={renderEmptyView()}>
        {contacts => (
          <FlatList
            data={contacts}
            renderItem={({item}) => renderContact(item)}
            onEndReached={search.loadMore}
            ListFooterComponent={
              search.isLoadingMore ? <Spinner /> : <SearchMoreButton search={search} />
            }
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, overflow: 'hidden'},
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
