import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';

import {SECOND_MS} from '@domain';
import {useReduceMotion} from '@shared/hooks';

const DRAG_COOLDOWN_MS = 6 * SECOND_MS;
/** The number of leading visible items that the sticky player can cover. */
const COVERED_ITEM_COUNT = 3;
const VIEW_POSITION = 0.65;

/** Returns FlashList props that keep activeIndex in view, except shortly after the user scrolls. */
export function useAutoScroll<Item>(activeIndex: number) {
  const ref = useRef<FlashListRef<Item>>(null);
  const draggedAt = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const animated = !useReduceMotion();

  useEffect(() => {
    const list = ref.current;
    const isSuspended = Date.now() - draggedAt.current < DRAG_COOLDOWN_MS;
    if (!list || !isLoaded || activeIndex === -1 || isSuspended) {
      return;
    }
    const {startIndex, endIndex} = list.computeVisibleIndices();
    if (activeIndex < startIndex + COVERED_ITEM_COUNT || activeIndex >= endIndex) {
      void list.scrollToIndex({index: activeIndex, viewPosition: VIEW_POSITION, animated});
    }
  }, [activeIndex, animated, isLoaded]);

  return {
    ref,
    onLoad: () => setIsLoaded(true),
    onScrollBeginDrag: () => {
      draggedAt.current = Date.now();
    },
  };
}
