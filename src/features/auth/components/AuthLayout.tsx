import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Headline, IconTile, Logo, Screen, type IconName} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {spacing} from '@shared/theme';

/** Below this window height, the logo would push the sign-up link out of the viewport. */
const MIN_LOGO_WINDOW_HEIGHT = 620;

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  /** Replaces the logo on a screen that has a back button. */
  icon?: IconName;
}

/** The frame of every screen that precedes an open workspace. */
export function AuthLayout({title, subtitle, icon, children}: PropsWithChildren<AuthLayoutProps>) {
  const isSmallScreen = useIsSmallScreen();
  const hasLogo = useWindowDimensions().height >= MIN_LOGO_WINDOW_HEIGHT && !icon;
  const contentStyle = [
    styles.content,
    isSmallScreen && styles.compact,
    icon && styles.belowHeader,
  ];
  return (
    <Screen background="waves" contentStyle={contentStyle}>
      {hasLogo && <Logo size={isSmallScreen ? 44 : 60} />}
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
