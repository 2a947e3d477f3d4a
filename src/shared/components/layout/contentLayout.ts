import {createContext, useContext} from 'react';

import {spacing} from '@shared/theme';

interface ContentLayout {
  /** Height of the system bar that overlaps the bottom of the content. */
  bottomInset: number;
  /** Extra scroll distance that lets the last row clear a floating action button. */
  bottomClearance: number;
  topPadding: number;
}

export const DEFAULT_CONTENT_LAYOUT: ContentLayout = {
  bottomInset: 0,
  bottomClearance: 0,
  topPadding: spacing.lg,
};

/** Null where an ancestor already scrolls and pads the content. */
export const ContentLayoutContext = createContext<ContentLayout | null>(null);

/** Returns the contentContainerStyle for a scroll view or list that fills a screen's body. */
export function useContentPadding() {
  const layout = useContext(ContentLayoutContext) ?? DEFAULT_CONTENT_LAYOUT;
  return {
    paddingTop: layout.topPadding,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + layout.bottomInset + layout.bottomClearance,
  };
}
