import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

import {setAppState} from '@dev/testing/app/fakes/setAppState';

import {NativePermissions} from './NativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createPermissionsWithBlockedMicrophone() {
  const permissions = new NativePermissions();
  jest.mocked(request).mockResolvedValueOnce('blocked');
  await permissions.requestPermission('microphone');
  return permissions;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

it('keeps reporting blocked although Android checks report denied', async () => {
  const permissions = await createPermissionsWithBlockedMicrophone();
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await permissions.getStatus('microphone')).toBe('blocked');
});

it('reports a blocked permission as granted after a change in the settings', async () => {
  const permissions = await createPermissionsWithBlockedMicrophone();
  jest.mocked(check).mockResolvedValueOnce('granted');

  expect(await permissions.getStatus('microphone')).toBe('granted');
});

it('requests Bluetooth access after the microphone is granted', async () => {
  await new NativePermissions().requestPermission('microphone');

  expect(jest.mocked(request).mock.calls).toEqual([
    ['android.permission.RECORD_AUDIO'],
    ['android.permission.BLUETOOTH_CONNECT'],
  ]);
});

it('reports the microphone as granted when Bluetooth access is refused', async () => {
  jest.mocked(request).mockResolvedValueOnce('granted').mockResolvedValueOnce('blocked');

  expect(await new NativePermissions().requestPermission('microphone')).toBe('granted');
});

it('notifies subscribers when the app returns to the foreground', async () => {
  const onChange = jest.fn();
  new NativePermissions().subscribeToChanges(onChange);

  await setAppState('active');

  expect(onChange).toHaveBeenCalledTimes(1);
});
