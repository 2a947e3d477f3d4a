import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsScreenFocused} from '@shared/hooks';
import {createStyles, ThemeProvider, useTheme} from '@shared/theme';

import {CallGradient} from './CallGradient';
import {ContentLayoutContext, DEFAULT_CONTENT_LAYOUT} from './contentLayout';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {useAndroidBack} from './useAndroidBack';
import {WaveBackground} from './WaveBackground';
import {IconButton} from '../buttons/IconButton';

/** App-wide bars that every Screen renders below its header. */
export const ScreenBannersContext = createContext<ReactNode>(null);

const BACK_ICONS = {back: 'arrow-left', close: 'close', minimize: 'chevron-down'} as const;

export interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Defaults to "back" on a pushed screen and "none" on a tab or a stack's first screen. */
  backButton?: keyof typeof BACK_ICONS | 'none';
  /** Replaces navigation.goBack for the header's button and Android back. */
  onBack?: () => void;
  /** "waves" and "call" have a transparent header. "call" also applies the call theme. */
  background?: 'default' | 'waves' | 'call';
}

function useIsPushedScreen(): boolean {
  const state = useContext(NavigationContext)?.getState();
  const route = useContext(NavigationRouteContext);
  return state?.type === 'stack' && state.routes[0]?.key !== route?.key;
}

function ScreenFrame({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  backButton,
  onBack,
  background = 'default',
  ...bodyProps
}: ScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const isPushed = useIsPushedScreen();
  const navigation = useContext(NavigationContext);
  const banners = useContext(ScreenBannersContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  useAndroidBack(onBack);

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const backType = backButton ?? (isPushed || onBack ? 'back' : 'none');
  const headerProps = {
    title,
    subtitle,
    leading,
    trailing,
    actions,
    backButton: backType !== 'none' && (
      <IconButton
        icon={BACK_ICONS[backType]}
        label={t(`common.${backType}`)}
        onPress={onBack ?? (() => navigation?.goBack())}
      />
    ),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the body has already reserved.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {background === 'call' && <CallGradient />}
      {background === 'waves' && <WaveBackground />}
      <View style={[{paddingTop: insets.top}, background === 'default' && styles.opaqueHeader]}>
        {Object.values(headerProps).some(Boolean) && <ScreenHeader {...headerProps} />}
      </View>
      {banners}
      <ContentLayoutContext value={{...DEFAULT_CONTENT_LAYOUT, bottomInset}}>
        <ScreenBody {...bodyProps} />
      </ContentLayoutContext>
    </KeyboardAvoidingView>
  );
}

export function Screen(props: ScreenProps) {
  const frame = <ScreenFrame {...props} />;
  return props.background === 'call' ? (
    <ThemeProvider appearance="call">{frame}</ThemeProvider>
  ) : (
    frame
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  opaqueHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
