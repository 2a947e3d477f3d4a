import type {AudioPlayer, AudioPlayerFactory} from '@core/audio';
import {ClientError, convertToAppError, type AppError} from '@core/errors';
import {ObservableValue} from '@core/observable';
import type {EpochMs, TelephonyResult} from '@domain';

export type RecordingUrlRequest = () => Promise<TelephonyResult<'getRecordingUrl'>>;

interface RecordingPlayerState {
  phase: 'paused' | 'loading' | 'playing';
  positionMs: number;
  rate: number;
  error: AppError | null;
}

interface AudioSource {
  player: AudioPlayer;
  expiresAt: EpochMs;
  unsubscribe(): void;
}

/** Plays a recording whose URL is short-lived. The position and rate outlast each URL. */
export class RecordingPlayer {
  readonly state = new ObservableValue<RecordingPlayerState>({
    phase: 'paused',
    positionMs: 0,
    rate: 1,
    error: null,
  });
  private source: AudioSource | null = null;
  /** Incremented to discard the result of a URL request that is in flight. */
  private requestId = 0;

  constructor(private readonly createAudioPlayer: AudioPlayerFactory) {}

  /** Requests a new URL unless the current one stays valid until minExpiresAt. */
  play(requestUrl: RecordingUrlRequest, minExpiresAt: EpochMs): void {
    if (this.state.getValue().phase !== 'paused') {
      return;
    }
    if (this.source && this.source.expiresAt > minExpiresAt) {
      this.source.player.play();
    } else {
      void this.loadSource(requestUrl);
    }
  }

  pause = (): void => (this.isLoading() ? this.releaseSource() : this.source?.player.pause());

  seekTo = (positionMs: number): void => {
    this.updateState({positionMs});
    if (!this.isLoading()) {
      this.source?.player.seekTo(positionMs);
    }
  };

  setRate = (rate: number): void => {
    this.updateState({rate});
    this.source?.player.setRate(rate);
  };

  releaseSource = (): void => {
    this.requestId += 1;
    this.source?.unsubscribe();
    this.source?.player.release();
    this.source = null;
    this.updateState({phase: 'paused'});
  };

  private async loadSource(requestUrl: RecordingUrlRequest): Promise<void> {
    this.releaseSource();
    this.updateState({phase: 'loading', error: null});
    const {requestId} = this;
    try {
      const {url, expiresAt} = await requestUrl();
      if (requestId === this.requestId) {
        const player = this.createAudioPlayer(url);
        const unsubscribe = player.status.subscribe(() => this.applyPlayerStatus(player));
        this.source = {player, expiresAt, unsubscribe};
        this.applyPlayerStatus(player);
      }
    } catch (error) {
      if (requestId === this.requestId) {
        this.reportFailure(error);
      }
    }
  }

  private applyPlayerStatus(player: AudioPlayer): void {
    const {state, positionMs} = player.status.getValue();
    if (state === 'loading') {
      return;
    }
    if (state === 'failed') {
      this.reportFailure(new ClientError('recordingUnavailable', 'AudioPlayer state is failed'));
    } else if (this.isLoading()) {
      this.startPlayback(player);
    } else {
      const phase = state === 'playing' ? 'playing' : 'paused';
      this.updateState({phase, positionMs: state === 'ended' ? 0 : positionMs});
    }
  }

  /** A seek before the source has loaded may be ignored, so the position is applied here. */
  private startPlayback(player: AudioPlayer): void {
    const {positionMs, rate} = this.state.getValue();
    this.updateState({phase: 'playing'});
    player.seekTo(positionMs);
    player.setRate(rate);
    player.play();
  }

  private reportFailure(error: unknown): void {
    this.releaseSource();
    this.updateState({error: convertToAppError(error)});
  }

  private isLoading(): boolean {
    return this.state.getValue().phase === 'loading';
  }

  private updateState(change: Partial<RecordingPlayerState>): void {
    this.state.setValue({...this.state.getValue(), ...change});
  }
}
