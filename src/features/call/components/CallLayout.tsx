import type {ComponentProps, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column, Screen} from '@shared/components';
import {spacing} from '@shared/theme';

import {useIsCompactHeight} from '../hooks/useIsCompactHeight';

type CallLayoutProps = Pick<ComponentProps<typeof Screen>, 'backButton' | 'trailing' | 'children'>;

/** A dark screen whose content scrolls above controls that always stay in view. */
export function CallLayout({
  controls,
  children,
  ...screenProps
}: CallLayoutProps & {controls: ReactNode}) {
  const isCompact = useIsCompactHeight();
  const paddingBottom = useSafeAreaInsets().bottom + (isCompact ? spacing.md : spacing.xl);
  return (
    <Screen background="call" layout="fixed" {...screenProps}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Column gap={isCompact ? 'sm' : 'xl'} style={[styles.controls, {paddingBottom}]}>
        {controls}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  controls: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg},
});
