import {setGenericPassword} from 'react-native-keychain';

import {keychainStorage} from './keychainStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(async ({service}) => credentialsByService.get(service) ?? false),
    resetGenericPassword: jest.fn(async ({service}) => credentialsByService.delete(service)),
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    ),
  };
});

const SESSION_KEY = 'firebase:authUser:api-key:[DEFAULT]';

it('keeps the session when Firebase writes and removes its probe key', async () => {
  await keychainStorage.setItem(SESSION_KEY, '{"uid":"maya"}');

  await keychainStorage.setItem('__sak', '1');
  await keychainStorage.removeItem('__sak');

  expect(await keychainStorage.getItem(SESSION_KEY)).toBe('{"uid":"maya"}');
});

it('returns null for a removed key', async () => {
  await keychainStorage.setItem(SESSION_KEY, '{"uid":"maya"}');

  await keychainStorage.removeItem(SESSION_KEY);

  expect(await keychainStorage.getItem(SESSION_KEY)).toBeNull();
});

it('stores items so that they are readable on a locked phone without a prompt', async () => {
  await keychainStorage.setItem(SESSION_KEY, '{}');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
