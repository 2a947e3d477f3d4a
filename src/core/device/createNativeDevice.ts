import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import DeviceInfo from 'react-native-device-info';

import type {Device} from './Device';

export function createNativeDevice(): Device {
  return {
    id: DeviceInfo.getUniqueIdSync(),
    details: {
      name: DeviceInfo.getDeviceNameSync(),
      model: DeviceInfo.getModel(),
      systemName: DeviceInfo.getSystemName(),
      systemVersion: DeviceInfo.getSystemVersion(),
      appVersion: DeviceInfo.getVersion(),
      buildNumber: DeviceInfo.getBuildNumber(),
    },
    suspendsInBackground: Platform.OS === 'ios',
    copyText: text => Clipboard.setString(text),
    readClipboardText: () => Clipboard.getString(),
    openUrl: url => Linking.openURL(url),
    openPhoneDialer: phoneNumber => Linking.openURL(`tel:${encodeURIComponent(phoneNumber)}`),
    hideSplashScreen: () => BootSplash.hide({fade: true}),
  };
}
