import {useMemo} from 'react';

import {getErrorMessage} from '@shared/i18n';

import {useOverlayActions} from './overlayContexts';

export function useToast() {
  const {setToast} = useOverlayActions();
  return useMemo(
    () => ({
      showSuccess: (message: string) => setToast({type: 'success', message}),
      showInfo: (message: string) => setToast({type: 'info', message}),
      showError: (error: unknown) => setToast({type: 'error', message: getErrorMessage(error)}),
      dismissToast: () => setToast(null),
    }),
    [setToast],
  );
}
