import {DEFAULT_AUDIO_ROUTES, type AudioRoute, type CallAudio} from '@core/audio';
import {ObservableValue} from '@core/observable';

export class FakeCallAudio implements CallAudio {
  readonly routes = new ObservableValue(DEFAULT_AUDIO_ROUTES);
  readonly activeTone = new ObservableValue<'ringtone' | null>(null);
  isSessionActive = false;

  startRingtone() {
    this.activeTone.setValue('ringtone');
  }

  stopRingtone() {
    this.activeTone.setValue(null);
  }

  startSession() {
    this.stopRingtone();
    this.isSessionActive = true;
  }

  stopSession() {
    this.isSessionActive = false;
    this.routes.setValue(DEFAULT_AUDIO_ROUTES);
  }

  selectRoute(route: AudioRoute) {
    if (this.isSessionActive) {
      this.routes.setValue({...this.routes.getValue(), selected: route});
    }
  }
}
