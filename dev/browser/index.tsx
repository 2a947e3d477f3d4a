import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import type {AuthClient, Backend} from '@core/backend';
import {createEmulatorBackend} from '@dev/createEmulatorBackend';
import {getDevConfigForPage} from '@dev/devConfig';

import {createBrowserServices} from './services';
import {STALLED_READS_PARAMETER, type StalledReads} from './stalledReadsProtocol';
import {stallReads} from './stallReads';
import {App} from '../../src/App';

const APP_KEY = 'Dialtide';

/** The dev console and end-to-end tests pass a test login as the email and password parameters. */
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

function createPreviewBackend({location}: Window): Backend {
  const backend = createEmulatorBackend(getDevConfigForPage(location), browserLocalPersistence);
  const stalledReads = new URLSearchParams(location.search).get(STALLED_READS_PARAMETER);
  return stalledReads ? stallReads(backend, JSON.parse(stalledReads) as StalledReads) : backend;
}

const services = createBrowserServices();
const backend = createPreviewBackend(window);

AppRegistry.registerComponent(APP_KEY, () => App);

void signInFromUrl(backend.auth).finally(() =>
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
    initialProps: {services, backend},
  }),
);
