import {createAudioPlayer, setAudioModeAsync, type AudioStatus} from 'expo-audio';

import {ObservableValue} from '@core/observable';

import {INITIAL_PLAYBACK_STATUS, type AudioPlayer, type PlaybackStatus} from './AudioPlayer';

const STATUS_INTERVAL_MS = 250;

export class NativeAudioPlayer implements AudioPlayer {
  readonly status = new ObservableValue(INITIAL_PLAYBACK_STATUS);
  private readonly player;
  private readonly subscription;

  constructor(
    url: string,
    private readonly isCallActive: () => boolean,
  ) {
    // Without keepAudioSessionActive, pausing deactivates the iOS audio session that a call shares.
    this.player = createAudioPlayer(url, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    this.player.shouldCorrectPitch = true;
    this.subscription = this.player.addListener('playbackStatusUpdate', status =>
      this.status.setValue({
        state: getPlaybackState(status),
        positionMs: Math.round(status.currentTime * 1000),
        durationMs: Math.round(status.duration * 1000),
      }),
    );
  }

  play(): void {
    // Changing the audio mode would reroute an active call and disable its microphone.
    if (!this.isCallActive()) {
      setAudioModeAsync({playsInSilentMode: true}).catch(this.reportFailure);
    }
    if (this.status.getValue().state === 'ended') {
      this.seekTo(0);
    }
    this.player.play();
  }

  pause(): void {
    this.player.pause();
  }

  seekTo(positionMs: number): void {
    this.player.seekTo(positionMs / 1000, 0, 0).catch(this.reportFailure);
  }

  setRate(rate: number): void {
    this.player.setPlaybackRate(rate, 'high');
  }

  release(): void {
    this.subscription.remove();
    this.player.pause();
    // remove() unregisters the player from the module; release() frees the native object.
    this.player.remove();
    this.player.release();
  }

  private reportFailure = () => this.status.setValue({...this.status.getValue(), state: 'failed'});
}

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) {
    return 'failed';
  }
  // Android also clears isLoaded while it buffers after a seek.
  if (!status.isLoaded && status.duration === 0) {
    return 'loading';
  }
  if (status.didJustFinish || (!status.playing && status.currentTime >= status.duration)) {
    return 'ended';
  }
  return status.playing ? 'playing' : 'paused';
}
