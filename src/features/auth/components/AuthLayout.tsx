import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {Headline, Logo, Screen} from '@shared/components';
import {spacing} from '@shared/theme';

/** The frame of every screen that precedes an open workspace. */
export function AuthLayout({
  title,
  subtitle,
  children,
}: PropsWithChildren<{title: string; subtitle?: string}>) {
  return (
    <Screen background="waves" contentStyle={styles.content}>
      <Logo />
      <Headline title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, paddingTop: spacing.xxl, paddingHorizontal: spacing.xl},
});
