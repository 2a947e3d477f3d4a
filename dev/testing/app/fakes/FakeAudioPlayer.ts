import type {AudioPlayer, PlaybackStatus} from '@core/audio';
import {ObservableValue} from '@core/observable';

export class FakeAudioPlayer implements AudioPlayer {
  readonly status = new ObservableValue<PlaybackStatus>({
    state: 'paused',
    positionMs: 0,
    durationMs: 60_000,
  });
  rate = 1;
  isReleased = false;

  constructor(readonly url: string) {}

  play() {
    const {state, positionMs} = this.status.getValue();
    this.updateStatus({state: 'playing', positionMs: state === 'ended' ? 0 : positionMs});
  }

  pause() {
    this.updateStatus({state: 'paused'});
  }

  seekTo(positionMs: number) {
    this.updateStatus({positionMs});
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  release() {
    this.isReleased = true;
  }

  updateStatus(changes: Partial<PlaybackStatus>): void {
    this.status.setValue({...this.status.getValue(), ...changes});
  }
}
