import {useObservable} from '@core/observable';
import {useServices} from '@core/services';
import {useAppSelector} from '@core/store';

export function useIsOnline(): boolean {
  return useObservable(useServices().connectivity.isOnline);
}

/** `reconnecting` means that the device has a network but a listener has lost the server. */
export function useConnectionStatus(): 'connected' | 'reconnecting' | 'offline' {
  const isOnline = useIsOnline();
  const isReconnecting = useAppSelector(
    state => state.connection.reconnectingListenerIds.length > 0,
  );
  if (!isOnline) {
    return 'offline';
  }
  return isReconnecting ? 'reconnecting' : 'connected';
}
