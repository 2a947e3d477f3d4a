import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Services} from '@core/services';

import {installAirplaneMode, UNREACHABLE_URL} from './airplaneMode';
import {BrowserAudioPlayer} from './BrowserAudioPlayer';
import {browserMicrophoneMeter} from './browserMicrophoneMeter';
import {browserPasskeys} from './browserPasskeys';
import {createBrowserCache} from './createBrowserCache';
import {createBrowserDevice} from './createBrowserDevice';
import {createBrowserFiles} from './createBrowserFiles';
import {exposePreviewControl} from './exposePreviewControl';
import {PreviewSystem, type AppControl} from './PreviewSystem';
import {browserComponents} from '../components';

/** Call once per page, before creating the Firebase clients: it intercepts their requests. */
export function createBrowserServices(app: AppControl): Services {
  const system = new PreviewSystem(app);
  const {callAudio, isOnline, notifications, permissions, recordRequest, voice} = system;
  installAirplaneMode(isOnline);
  exposePreviewControl(system);

  return {
    cache: createBrowserCache(),
    callAudio,
    connectivity: {isOnline},
    createAudioPlayer: url => new BrowserAudioPlayer(isOnline.getValue() ? url : UNREACHABLE_URL),
    device: createBrowserDevice(recordRequest),
    files: createBrowserFiles(recordRequest),
    microphoneMeter: browserMicrophoneMeter,
    nativeComponents: browserComponents,
    notifications,
    passkeys: browserPasskeys,
    permissions,
    settingsStorage: AsyncStorage,
    voice,
  };
}
