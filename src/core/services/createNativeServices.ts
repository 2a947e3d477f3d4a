// Loads every native module. Only the phone entry points import this file.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import {Platform} from 'react-native';

import {NativeAudioPlayer} from '@core/audio/NativeAudioPlayer';
import {NativeCallAudio} from '@core/audio/NativeCallAudio';
import {nativeMicrophoneMeter} from '@core/audio/nativeMicrophoneMeter';
import {SqliteCache} from '@core/cache/SqliteCache';
import {createNativeConnectivity} from '@core/connectivity/createNativeConnectivity';
import {createNativeDevice} from '@core/device/createNativeDevice';
import {nativeFiles} from '@core/files/nativeFiles';
import {AndroidDateTimePicker} from '@core/nativeComponents/AndroidDateTimePicker';
import {IosDateTimePicker} from '@core/nativeComponents/IosDateTimePicker';
import {NativeIconGlyph} from '@core/nativeComponents/NativeIconGlyph';
import {NativeStyledTextInput} from '@core/nativeComponents/NativeStyledTextInput';
import {NativeWebView} from '@core/nativeComponents/NativeWebView';
import {NotifeeNotifications} from '@core/notifications/NotifeeNotifications';
import {nativePasskeys} from '@core/passkeys/nativePasskeys';
import {NativePermissions} from '@core/permissions/NativePermissions';
import {keychainStorage} from '@core/secureStorage/keychainStorage';
import {VoiceClient} from '@core/voice';
import {createNativeAudioPeer} from '@core/voice/createNativeAudioPeer';

import type {Services} from './Services';

/** Call once, while the entry module loads: it registers the background notification handlers. */
export function createNativeServices(): Services {
  const callAudio = new NativeCallAudio();
  const permissions = new NativePermissions();

  return {
    cache: new SqliteCache(),
    callAudio,
    connectivity: createNativeConnectivity(),
    createAudioPlayer: url => new NativeAudioPlayer(url, () => callAudio.isSessionActive),
    device: createNativeDevice(),
    files: nativeFiles,
    microphoneMeter: nativeMicrophoneMeter,
    nativeComponents: {
      IconGlyph: NativeIconGlyph,
      DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
      StyledTextInput: NativeStyledTextInput,
      WebView: NativeWebView,
    },
    notifications: new NotifeeNotifications(permissions),
    passkeys: nativePasskeys,
    permissions,
    settingsStorage: AsyncStorage,
    voice: new VoiceClient(createNativeAudioPeer),
  };
}

export function createKeychainPersistence(): Persistence {
  return getReactNativePersistence(keychainStorage);
}
