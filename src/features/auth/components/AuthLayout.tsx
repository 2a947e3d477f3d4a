import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {Headline, IconTile, Logo, Screen, type IconName} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {spacing} from '@shared/theme';

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  /** Replaces the logo on a screen that has a back button. */
  icon?: IconName;
}

/** The frame of every screen that precedes an open workspace. */
export function AuthLayout({title, subtitle, icon, children}: PropsWithChildren<AuthLayoutProps>) {
  const isSmallScreen = useIsSmallScreen();
  const contentStyle = [
    styles.content,
    isSmallScreen && styles.compact,
    icon && styles.belowHeader,
  ];
  return (
    <Screen background="waves" contentStyle={contentStyle}>
      {!icon && <Logo size={isSmallScreen ? 44 : 60} />}
      {icon && !isSmallScreen && <IconTile icon={icon} size={56} />}
      <Headline title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, paddingTop: spacing.xxl, paddingHorizontal: spacing.xl},
  compact: {gap: spacing.lg, paddingTop: spacing.lg},
  belowHeader: {paddingTop: spacing.xs},
});
