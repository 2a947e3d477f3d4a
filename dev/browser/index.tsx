import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import type {AuthClient} from '@core/backend';
import {createEmulatorBackend} from '@dev/createEmulatorBackend';
import {getDevConfigForPage} from '@dev/devConfig';

import {createBrowserServices} from './services';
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

const services = createBrowserServices();
const backend = createEmulatorBackend(
  getDevConfigForPage(window.location),
  browserLocalPersistence,
);

AppRegistry.registerComponent(APP_KEY, () => App);

void signInFromUrl(backend.auth).finally(() =>
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
    initialProps: {services, backend},
  }),
);
