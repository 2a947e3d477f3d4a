import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, radii, spacing} from '@shared/theme';

import {useOverlayActions, type ToastContent} from './overlayContexts';
import {HEADER_HEIGHT} from '../layout/ScreenHeader';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';

const FADE_DURATION_MS = 150;

const TOAST_TYPES = {
  success: {icon: 'check-circle', durationMs: 2500},
  info: {icon: 'information', durationMs: 4000},
  error: {icon: 'alert-circle', durationMs: 6000},
} as const;

export function Toast({content}: {content: ToastContent}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {setToast} = useOverlayActions();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    const timeout = setTimeout(() => setToast(null), TOAST_TYPES[content.type].durationMs);
    return () => {
      animation.stop();
      clearTimeout(timeout);
    };
  }, [content, opacity, setToast]);

  return (
    <Animated.View
      accessible
      role="alert"
      style={[
        styles.toast,
        content.type === 'error' && styles.error,
        {top: insets.top + HEADER_HEIGHT + spacing.sm, opacity},
      ]}>
      <Icon name={TOAST_TYPES[content.type].icon} size={20} color="onFill" />
      <Text weight="medium" color="onFill">
        {content.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: '60%',
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.inverse,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  error: {backgroundColor: colors.dangerFill},
}));
