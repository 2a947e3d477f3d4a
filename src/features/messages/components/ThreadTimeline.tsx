import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {Spinner, Text} from '@shared/components';
import {spacing} from '@shared/theme';

import {CallItem} from './CallItem';
import {MessageItem} from './MessageItem';
import {OutboxItem} from './OutboxItem';
import type {TimelineItem} from '../services/buildTimeline';

interface ThreadTimelineProps {
  /** Newest first. */
  items: TimelineItem[];
  /** Shown after the newest item. */
  footer: ReactElement | null;
  isLoadingMore: boolean;
  onLoadMore: () => void;
}

function renderTimelineItem({item}: {item: TimelineItem}) {
  switch (item.type) {
    case 'day':
      return (
        <Text role="heading" variant="label" color="textSecondary" align="center">
          {item.title}
        </Text>
      );
    case 'message':
      return <MessageItem message={item.message} />;
    case 'call':
      return <CallItem call={item.call} />;
    case 'outbox':
      return <OutboxItem entry={item.entry} />;
  }
}

export function ThreadTimeline({items, footer, isLoadingMore, onLoadMore}: ThreadTimelineProps) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const newOutboxKey = items[0]?.type === 'outbox' ? items[0].key : null;

  useEffect(() => {
    if (newOutboxKey) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [newOutboxKey]);

  return (
    <FlatList
      ref={listRef}
      inverted
      // With Android's default, text in a row cannot be selected.
      removeClippedSubviews={false}
      data={items}
      renderItem={renderTimelineItem}
      onEndReached={onLoadMore}
      ListHeaderComponent={footer}
      ListFooterComponent={isLoadingMore ? <Spinner /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end keeps a short thread at the top of the screen.
  content: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.lg},
});
