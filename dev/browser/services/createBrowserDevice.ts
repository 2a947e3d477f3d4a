import type {Device} from '@core/device';

import type {SystemRequest} from './previewProtocol';
import {version} from '../../../package.json';

const DEVICE_ID_KEY = 'preview.deviceId';

export function createBrowserDevice(onSystemRequest: (request: SystemRequest) => void): Device {
  const id = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, id);

  return {
    id,
    details: {
      name: `Preview phone ${id.slice(0, 4).toUpperCase()}`,
      model: 'Browser preview',
      systemName: 'Chromium',
      systemVersion: /Chrome\/(\d+)/.exec(navigator.userAgent)?.[1] ?? '',
      appVersion: version,
      buildNumber: 'dev',
    },
    suspendsInBackground: false,
    copyText(text) {
      void navigator.clipboard.writeText(text);
    },
    readClipboardText: () => navigator.clipboard.readText(),
    openUrl: async url => onSystemRequest({type: 'openUrl', value: url}),
    openPhoneDialer: async value => onSystemRequest({type: 'openPhoneDialer', value}),
    // The preview has no launch screen.
    hideSplashScreen: async () => {},
  };
}
