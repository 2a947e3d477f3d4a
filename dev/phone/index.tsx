import 'expo/virtual/streams';
import {AppRegistry, NativeModules} from 'react-native';

import {createKeychainPersistence, createNativeServices} from '@core/services/createNativeServices';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createEmulatorBackend} from '../createEmulatorBackend';
import {buildDevConfig} from '../devConfig';

// The emulators run on the machine whose Metro served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const services = createNativeServices();
const backend = createEmulatorBackend(
  buildDevConfig({host: metroHost}),
  createKeychainPersistence(),
);

function AppRoot() {
  return <App services={services} backend={backend} />;
}

AppRegistry.registerComponent(appName, () => AppRoot);
