import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useIsScreenFocused} from '@shared/hooks';

/** While the screen has focus, Android back calls onBack instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsScreenFocused() && onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
