import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {spacing} from '@shared/theme';

import {ContentLayoutContext, useContentPadding} from './contentLayout';
import {useRefreshControl} from './useRefreshControl';

export interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollContent({onRefresh, contentStyle, scrollRef, children}: ScrollContentProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding, contentStyle]}>
      <ContentLayoutContext value={null}>{children}</ContentLayoutContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
});
