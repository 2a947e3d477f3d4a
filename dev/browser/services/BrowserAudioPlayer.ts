import {noop} from 'es-toolkit';

import {INITIAL_PLAYBACK_STATUS, type AudioPlayer, type PlaybackStatus} from '@core/audio';
import {ObservableValue} from '@core/observable';

const STATUS_EVENTS = [
  'loadedmetadata',
  'play',
  'pause',
  'timeupdate',
  'seeking',
  'ended',
  'error',
];

export class BrowserAudioPlayer implements AudioPlayer {
  readonly status = new ObservableValue(INITIAL_PLAYBACK_STATUS);
  private readonly element: HTMLAudioElement;

  constructor(url: string) {
    this.element = Object.assign(new Audio(url), {className: 'recording-audio'});
    STATUS_EVENTS.forEach(type => this.element.addEventListener(type, () => this.updateStatus()));
    document.body.append(this.element);
  }

  play() {
    // A load failure also emits the error event, and an interruption by pause() is not a failure.
    this.element.play().catch(noop);
  }

  pause() {
    this.element.pause();
  }

  seekTo(positionMs: number) {
    this.element.currentTime = positionMs / 1000;
  }

  setRate(rate: number) {
    this.element.playbackRate = rate;
  }

  release() {
    this.element.pause();
    this.element.remove();
  }

  private updateStatus() {
    const {currentTime, duration} = this.element;
    this.status.setValue({
      state: this.getPlaybackState(),
      positionMs: Math.round(currentTime * 1000),
      durationMs: Number.isFinite(duration) ? Math.round(duration * 1000) : 0,
    });
  }

  private getPlaybackState(): PlaybackStatus['state'] {
    if (this.element.error) {
      return 'failed';
    }
    if (this.element.readyState === HTMLMediaElement.HAVE_NOTHING) {
      return 'loading';
    }
    if (this.element.ended) {
      return 'ended';
    }
    return this.element.paused ? 'paused' : 'playing';
  }
}
