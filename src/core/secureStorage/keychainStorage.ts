import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage} from './KeyValueStorage';

/**
 * A keychain service holds one value, so each key has its own service. Otherwise Firebase's
 * start-up probe, which writes and removes a test key, would erase the session.
 */
export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: getServiceName(key)});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Tokens refresh while the phone is locked, and must not move to another phone in a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};

function getServiceName(key: string): string {
  return `com.dialtide.app.${key}`;
}
