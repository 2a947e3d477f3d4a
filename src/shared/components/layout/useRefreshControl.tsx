import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '@shared/theme';

import {useToast} from '../overlays/useToast';

/** The indicator stays visible until the result of onRefresh settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const {colors} = useTheme();
  const toast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } catch (error) {
      toast.showError(error);
    }
    setIsRefreshing(false);
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primaryFill]}
    />
  );
}
