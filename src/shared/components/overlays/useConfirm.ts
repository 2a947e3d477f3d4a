import {NavigationContext} from '@react-navigation/native';
import {without} from 'es-toolkit';
import {useCallback, useContext, useEffect, useRef} from 'react';

import {useOverlayActions, type ConfirmOptions, type ConfirmRequest} from './overlayContexts';

/**
 * Returns a function that shows the confirm dialog and resolves with the answer. A pending request
 * resolves false when the caller makes another or its screen loses focus, as to an incoming call.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const {setConfirmRequests} = useOverlayActions();
  const navigation = useContext(NavigationContext);
  const pendingRequest = useRef<ConfirmRequest>(null);

  useEffect(() => {
    const cancelRequest = () => pendingRequest.current?.resolve(false);
    const removeBlurListener = navigation?.addListener('blur', cancelRequest);
    return () => {
      removeBlurListener?.();
      cancelRequest();
    };
  }, [navigation]);

  return useCallback(
    options =>
      new Promise(resolvePromise => {
        const request: ConfirmRequest = {
          options,
          resolve: isConfirmed => {
            setConfirmRequests(requests => without(requests, request));
            resolvePromise(isConfirmed);
          },
        };
        pendingRequest.current?.resolve(false);
        pendingRequest.current = request;
        setConfirmRequests(requests => [...requests, request]);
      }),
    [setConfirmRequests],
  );
}
