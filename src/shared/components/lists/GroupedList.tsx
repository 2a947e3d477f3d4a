import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '@shared/theme';

import {ListCell} from './ListCell';
import {flattenSections, type ListEntry, type ListSection} from './listSections';
import {ContentLayoutContext, useContentPadding} from '../layout/contentLayout';
import {ScrollContent} from '../layout/ScrollContent';
import {SectionHeader} from '../layout/Section';
import {useRefreshControl} from '../layout/useRefreshControl';
import {Divider} from '../primitives/Divider';
import {Column} from '../primitives/Flex';
import {Spinner} from '../primitives/Spinner';

export interface GroupedListProps<Item> {
  /** Shorthand for one section without a title. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so state inside a row must be keyed by its item. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  onRefresh?: () => unknown;
}

/** A virtualized list that draws each section as a card. It fills a Screen with layout="fixed". */
export function GroupedList<Item>({
  items = [],
  sections = [{items}],
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
  isLoadingMore,
  onRefresh,
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = flattenSections(sections, getKey);

  function renderEntry({item: entry}: ListRenderItemInfo<ListEntry<Item>>) {
    switch (entry.type) {
      case 'header':
        return <SectionHeader {...entry.header} />;
      case 'placeholder':
        return (
          <View style={[styles.row, styles.firstRow, styles.lastRow]}>{entry.placeholder}</View>
        );
      case 'row':
        return (
          <View
            style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
            {!entry.isFirst && <Divider />}
            {renderItem(entry.item)}
          </View>
        );
    }
  }

  // FlashList cannot center its empty component vertically.
  if (entries.length === 0 && !header) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {empty}
        {footer}
      </ScrollContent>
    );
  }
  return (
    <ContentLayoutContext value={null}>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        CellRendererComponent={ListCell}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={
          <Column>
            {isLoadingMore && <Spinner />}
            {footer}
          </Column>
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // The default would leave a row that is inserted at the top outside the viewport.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </ContentLayoutContext>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {paddingBottom: spacing.md},
  row: {backgroundColor: colors.surface, overflow: 'hidden'},
  firstRow: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
