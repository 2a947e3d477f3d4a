import {DeviceEventEmitter, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';

import {ObservableValue} from '@core/observable';

import {DEFAULT_AUDIO_ROUTES, type AudioRoute, type CallAudio} from './CallAudio';

const ANDROID_DEVICES: Record<AudioRoute, string> = {
  earpiece: 'EARPIECE',
  speaker: 'SPEAKER_PHONE',
  wiredHeadset: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};
const AUDIO_ROUTES = Object.keys(ANDROID_DEVICES) as AudioRoute[];

const RINGTONE_TIMEOUT_SECONDS = 30;
/** Alternating pause and pulse durations. The library does not repeat a pattern. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RINGTONE_TIMEOUT_SECONDS - 1).fill(1_000)];

interface AndroidDeviceStatus {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

export class NativeCallAudio implements CallAudio {
  readonly routes = new ObservableValue(DEFAULT_AUDIO_ROUTES);
  isSessionActive = false;

  constructor() {
    DeviceEventEmitter.addListener('onAudioDeviceChanged', status => this.updateRoutes(status));
  }

  startRingtone(): void {
    // A ringtone ends the active session on Android and disables its microphone on iOS.
    if (!this.isSessionActive) {
      InCallManager.startRingtone(
        '_DEFAULT_',
        VIBRATION_PATTERN_MS,
        'default',
        RINGTONE_TIMEOUT_SECONDS,
      );
    }
  }

  stopRingtone(): void {
    InCallManager.stopRingtone();
  }

  startSession(): void {
    if (this.isSessionActive) {
      return;
    }
    // On iOS, stopping the ringtone deactivates the audio session, so it must come first.
    this.stopRingtone();
    this.isSessionActive = true;
    InCallManager.start({media: 'audio'});
  }

  stopSession(): void {
    if (!this.isSessionActive) {
      return;
    }
    this.isSessionActive = false;
    InCallManager.stop();
    this.routes.setValue(DEFAULT_AUDIO_ROUTES);
  }

  selectRoute(route: AudioRoute): void {
    if (!this.isSessionActive) {
      return;
    }
    if (Platform.OS === 'android') {
      // onAudioDeviceChanged reports the result.
      void InCallManager.chooseAudioRoute(ANDROID_DEVICES[route]);
      return;
    }
    const isSpeaker = route === 'speaker';
    InCallManager.setForceSpeakerphoneOn(isSpeaker);
    this.routes.setValue({...DEFAULT_AUDIO_ROUTES, selected: isSpeaker ? 'speaker' : 'earpiece'});
  }

  private updateRoutes(status: AndroidDeviceStatus): void {
    const devices: string[] = JSON.parse(status.availableAudioDeviceList);
    const available = AUDIO_ROUTES.filter(route => devices.includes(ANDROID_DEVICES[route]));
    const selected = available.find(route => ANDROID_DEVICES[route] === status.selectedAudioDevice);
    if (this.isSessionActive && selected) {
      this.routes.setValue({available, selected});
    }
  }
}
