import {DeviceEventEmitter, Platform} from 'react-native';
import InCallManagerModule from 'react-native-incall-manager';

import {NativeCallAudio} from './NativeCallAudio';

jest.mock('react-native-incall-manager');

const InCallManager = jest.mocked(InCallManagerModule);

function createActiveCallAudio() {
  const callAudio = new NativeCallAudio();
  callAudio.startSession();
  return callAudio;
}

function emitBluetoothConnected() {
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","EARPIECE"]',
    selectedAudioDevice: 'BLUETOOTH',
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('rings with the default ringtone and a vibration pattern', () => {
  new NativeCallAudio().startRingtone();

  expect(InCallManager.startRingtone).toHaveBeenCalledWith(
    '_DEFAULT_',
    expect.any(Array),
    'default',
    30,
  );
});

it('stops the ringtone before it starts the session', () => {
  createActiveCallAudio();

  expect(InCallManager.stopRingtone.mock.invocationCallOrder[0]).toBeLessThan(
    InCallManager.start.mock.invocationCallOrder[0]!,
  );
});

it('does not ring during a session', () => {
  createActiveCallAudio().startRingtone();

  expect(InCallManager.startRingtone).not.toHaveBeenCalled();
});

it('starts and stops the native session once when each call is repeated', () => {
  const callAudio = createActiveCallAudio();

  callAudio.startSession();
  callAudio.stopSession();
  callAudio.stopSession();

  expect(InCallManager.start).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

it('selects a route by device name on Android', () => {
  createActiveCallAudio().selectRoute('speaker');

  expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
});

it('forces the speaker on iOS, which has no chooseAudioRoute', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const callAudio = createActiveCallAudio();

  callAudio.selectRoute('speaker');

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
  expect(InCallManager.chooseAudioRoute).not.toHaveBeenCalled();
  expect(callAudio.routes.getValue().selected).toBe('speaker');
});

it('reports a headset that connects during a session', () => {
  const callAudio = createActiveCallAudio();

  emitBluetoothConnected();

  expect(callAudio.routes.getValue()).toEqual({
    available: ['earpiece', 'speaker', 'bluetooth'],
    selected: 'bluetooth',
  });
});

it('resets the routes when the session stops', () => {
  const callAudio = createActiveCallAudio();
  emitBluetoothConnected();

  callAudio.stopSession();

  expect(callAudio.routes.getValue()).toEqual({
    available: ['earpiece', 'speaker'],
    selected: 'earpiece',
  });
});
