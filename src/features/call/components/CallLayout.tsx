import type {ComponentProps, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column, Screen} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {callTheme, spacing} from '@shared/theme';

type CallLayoutProps = Pick<ComponentProps<typeof Screen>, 'backButton' | 'trailing' | 'children'>;

/** A dark screen whose content scrolls above controls that always stay in view. */
export function CallLayout({
  controls,
  children,
  ...screenProps
}: CallLayoutProps & {controls: ReactNode}) {
  const isCompact = useIsSmallScreen();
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  controls: {
    paddingHorizontal: spacing.lg,
    backgroundColor: callTheme.colors.background,
    // Fades out the content that scrolls below the controls.
    boxShadow: `0 0 ${spacing.lg}px ${spacing.md}px ${callTheme.colors.background}`,
  },
});
