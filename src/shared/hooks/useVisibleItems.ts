import {useState} from 'react';

const PAGE_ITEM_COUNT = 25;

/** Pages items that are already loaded, for a list that is not virtualized. */
export function useVisibleItems<Item>(items: Item[], initialCount: number) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMoreItems: () => setVisibleCount(visibleCount + PAGE_ITEM_COUNT),
  };
}
