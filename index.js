import 'expo/virtual/streams';
import {AppRegistry} from 'react-native';

import {createFirebaseBackend, createFirebaseClients} from '@core/firebase';
import {createKeychainPersistence, createNativeServices} from '@core/services/createNativeServices';

import {name as appName} from './app.json';
import {App} from './src/App';

// babel-preset-expo inlines EXPO_PUBLIC_* variables when the bundle is built.
const options = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};
if (!options.apiKey || !options.projectId) {
  throw new Error(
    'EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID must be set at build time',
  );
}

const services = createNativeServices();
const clients = createFirebaseClients({options, persistence: createKeychainPersistence()});
const backend = createFirebaseBackend(clients);

function AppRoot() {
  return <App services={services} backend={backend} />;
}

AppRegistry.registerComponent(appName, () => AppRoot);
