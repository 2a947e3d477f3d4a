import type {Observable} from '@core/observable';

export interface PlaybackStatus {
  state: 'loading' | 'paused' | 'playing' | 'ended' | 'failed';
  positionMs: number;
  /** 0 until the source has loaded. */
  durationMs: number;
}

export const INITIAL_PLAYBACK_STATUS: PlaybackStatus = {
  state: 'loading',
  positionMs: 0,
  durationMs: 0,
};

/** Plays one recording. The status updates about four times per second during playback. */
export interface AudioPlayer {
  readonly status: Observable<PlaybackStatus>;
  /** May be called while loading. Restarts from 0 in the ended state. */
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Preserves pitch. */
  setRate(rate: number): void;
  /** Stops playback. The player is unusable afterwards. */
  release(): void;
}

export type AudioPlayerFactory = (url: string) => AudioPlayer;
