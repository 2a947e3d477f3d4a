import NetInfo from '@react-native-community/netinfo';

import {ObservableValue} from '@core/observable';

import type {Connectivity} from './Connectivity';

export function createNativeConnectivity(): Connectivity {
  const isOnline = new ObservableValue(true);
  // The reachability probe polls a third-party URL, and its result is unused.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => isOnline.setValue(isConnected !== false));
  return {isOnline};
}
