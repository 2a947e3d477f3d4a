import {useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';

import {spacing} from '@shared/theme';
import {joinDetails, matchesSearch} from '@shared/utils';

import {OptionRow, type SelectOption} from './OptionRow';
import {NoResultsView} from '../feedback/EmptyView';
import {SearchField} from '../inputs/SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

/** A searchable list has a fixed height, so the sheet does not resize while the user types. */
const SEARCHABLE_HEIGHT_RATIO = 0.6;

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedValues: readonly (Value | null)[];
  role: 'radio' | 'checkbox';
  onPressOption: (value: Value) => void;
  empty?: ReactNode;
}

export function OptionList<Value>({
  options,
  selectedValues,
  role,
  onPressOption,
  empty,
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const {height} = useWindowDimensions();
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(({label, description, keywords}) =>
    matchesSearch(joinDetails(label, description, keywords), query),
  );
  if (options.length === 0 && empty) {
    return empty;
  }
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({item: option}) => (
          <OptionRow
            option={option}
            role={role}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onPressOption(option.value)}
          />
        )}
        ListEmptyComponent={<NoResultsView isCompact />}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && {height: height * SEARCHABLE_HEIGHT_RATIO}}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  content: {paddingBottom: spacing.md},
});
