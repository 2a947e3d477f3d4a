import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import type {Account, AuthClient, Backend} from '@core/backend';
import {createEmulatorBackend} from '@dev/createEmulatorBackend';
import {getDevConfigForPage} from '@dev/devConfig';

import {createBrowserServices} from './services';
import type {PreviewAccountMessage} from './services/previewProtocol';
import {STALLED_READS_PARAMETER, type StalledReads} from './stalledReadsProtocol';
import {stallReads} from './stallReads';
import {trackQueryListeners} from './trackQueryListeners';
import {App} from '../../src/App';

const APP_KEY = 'Dialtide';

/** End-to-end tests pass a test login as the email and password parameters. */
async function signInFromUrl(auth: AuthClient): Promise<void> {
  const url = new URL(window.location.href);
  const email = url.searchParams.get('email');
  const password = url.searchParams.get('password');
  if (email && password) {
    url.searchParams.delete('email');
    url.searchParams.delete('password');
    window.history.replaceState(null, '', url);
    await auth.signInWithPassword(email, password);
  }
}

function publishAccount(account: Account | null): void {
  const message: PreviewAccountMessage = {type: 'previewAccount', email: account?.email ?? null};
  window.parent.postMessage(message, '*');
}

function createPreviewBackend({location}: Window): Backend {
  const backend = createEmulatorBackend(getDevConfigForPage(location), browserLocalPersistence);
  const stalledReads = new URLSearchParams(location.search).get(STALLED_READS_PARAMETER);
  return stalledReads ? stallReads(backend, JSON.parse(stalledReads) as StalledReads) : backend;
}

const services = createBrowserServices({
  async restartApp() {
    await endQueryListeners();
    window.location.reload();
  },
  async switchAccount(email, password) {
    await endQueryListeners();
    await backend.auth.signOut();
    await backend.auth.signInWithPassword(email, password);
  },
});
const {backend, endQueryListeners} = trackQueryListeners(createPreviewBackend(window));
backend.auth.subscribeToAccount(publishAccount);

AppRegistry.registerComponent(APP_KEY, () => App);

void signInFromUrl(backend.auth).finally(() =>
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
    initialProps: {services, backend},
  }),
);
