import type {Account, Backend} from '@core/backend';
import type {Unsubscribe} from '@core/observable';
import type {Services} from '@core/services';
import {
  accountChanged,
  diagnosticLogged,
  persistState,
  resetWorkspaceState,
  restoreState,
  signedOut,
  type AppStore,
  type AppThunk,
} from '@core/store';

import {eraseLocalData} from './sessionActions';

/** Runs for a sign-out that the user chose and for one that the server forced. */
function applyAccount(account: Account | null): AppThunk {
  return (dispatch, getState) => {
    const previousAccount = getState().session.account;
    const hasPreviousSessionEnded = previousAccount !== null && previousAccount.id !== account?.id;
    if (hasPreviousSessionEnded) {
      dispatch(diagnosticLogged({type: 'signedOut'}));
      dispatch(resetWorkspaceState());
      void dispatch(eraseLocalData());
    }
    if (hasPreviousSessionEnded || !account) {
      dispatch(signedOut());
    }
    if (account) {
      dispatch(accountChanged(account));
    }
  };
}

/** Restores the stored state, then keeps the store in step with the account and the network. */
export async function startSession(
  store: AppStore,
  backend: Backend,
  {settingsStorage, connectivity}: Services,
): Promise<Unsubscribe> {
  store.dispatch(diagnosticLogged({type: 'appStarted'}));
  await restoreState(store, settingsStorage);
  const subscriptions = [
    persistState(store, settingsStorage),
    backend.auth.subscribeToAccount(account => store.dispatch(applyAccount(account))),
    connectivity.isOnline.subscribe(isOnline =>
      store.dispatch(diagnosticLogged({type: isOnline ? 'networkRestored' : 'networkLost'})),
    ),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    store.dispatch(resetWorkspaceState());
  };
}
