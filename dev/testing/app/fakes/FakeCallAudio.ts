import {DEFAULT_AUDIO_ROUTES, type AudioRoute, type CallAudio} from '@core/audio';
import {ObservableValue} from '@core/observable';

export class FakeCallAudio implements CallAudio {
  readonly routes = new ObservableValue(DEFAULT_AUDIO_ROUTES);
  readonly activeTone = new ObservableValue<'ringtone' | 'ringback' | null>(null);
  isSessionActive = false;

  startRingtone() {
    this.activeTone.setValue('ringtone');
  }

  stopRingtone() {
    this.stopTone('ringtone');
  }

  startRingback() {
    if (this.isSessionActive) {
      this.activeTone.setValue('ringback');
    }
  }

  stopRingback() {
    this.stopTone('ringback');
  }

  startSession() {
    this.stopRingtone();
    this.isSessionActive = true;
  }

  stopSession() {
    this.stopRingback();
    this.isSessionActive = false;
    this.routes.setValue(DEFAULT_AUDIO_ROUTES);
  }

  selectRoute(route: AudioRoute) {
    if (this.isSessionActive) {
      this.routes.setValue({...this.routes.getValue(), selected: route});
    }
  }

  private stopTone(tone: 'ringtone' | 'ringback') {
    if (this.activeTone.getValue() === tone) {
      this.activeTone.setValue(null);
    }
  }
}
