import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';

import {ListCell, useContentPadding} from '@shared/components';
import {createStyles, spacing} from '@shared/theme';

import {AnnotationRow} from './AnnotationRow';
import type {CommentActions} from './CommentCard';
import {useAutoScroll} from '../hooks/useAutoScroll';
import type {Annotation} from '../services/mergeAnnotations';

const BLOCK_IDS = ['summary', 'recording', 'panel'] as const;
const BLOCKS = BLOCK_IDS.map(id => ({type: 'block' as const, id}));
const STICKY_INDICES = [BLOCK_IDS.indexOf('recording')];

type ReviewItem = (typeof BLOCKS)[number] | Annotation;

interface ReviewListProps extends CommentActions {
  /** Rendered above the annotations. */
  blocks: Record<(typeof BLOCK_IDS)[number], ReactNode>;
  annotations: Annotation[];
  /** The line at this position is highlighted and kept in view. */
  positionMs: number | null;
}

function findActiveIndex(items: ReviewItem[], positionMs: number | null): number {
  return items
    .map(item => item.type === 'line' && positionMs !== null && item.positionMs <= positionMs)
    .lastIndexOf(true);
}

/** The whole screen is one virtualized list, because an hour's transcript has a thousand lines. */
export function ReviewList({blocks, annotations, positionMs, ...actions}: ReviewListProps) {
  const styles = useStyles();
  const {paddingBottom} = useContentPadding();
  const items = useMemo(() => [...BLOCKS, ...annotations], [annotations]);
  const activeIndex = findActiveIndex(items, positionMs);
  const autoScrollProps = useAutoScroll<ReviewItem>(activeIndex);

  function renderItem({item, index}: ListRenderItemInfo<ReviewItem>) {
    if (item.type === 'block') {
      return <View style={[styles.item, styles[item.id]]}>{blocks[item.id]}</View>;
    }
    return (
      <View style={styles.item}>
        <AnnotationRow
          {...actions}
          annotation={item}
          isActive={index === activeIndex}
          isFirst={index === BLOCKS.length}
          isLast={index === items.length - 1}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...autoScrollProps}
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={({type, id}) => `${type}:${id}`}
      getItemType={({type, id}) => (type === 'block' ? id : type)}
      stickyHeaderIndices={actions.onPlayFrom && STICKY_INDICES}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}
    />
  );
}

// Items pad themselves, because a sticky item ignores the list's horizontal padding.
const useStyles = createStyles(({colors}) => ({
  item: {paddingHorizontal: spacing.lg},
  summary: {paddingTop: spacing.lg},
  recording: {paddingVertical: spacing.md, backgroundColor: colors.background},
  panel: {gap: spacing.md, paddingBottom: spacing.md},
}));
