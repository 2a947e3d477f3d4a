import {AppState, type AppStateStatus} from 'react-native';

/** Drives the AppState mock of React Native's Jest preset and flushes the listeners' promises. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  await new Promise(resolve => setImmediate(resolve));
}
