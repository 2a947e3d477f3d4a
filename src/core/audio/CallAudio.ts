import type {Observable} from '@core/observable';

export type AudioRoute = 'earpiece' | 'speaker' | 'wiredHeadset' | 'bluetooth';

export interface AudioRoutes {
  available: AudioRoute[];
  selected: AudioRoute;
}

export const DEFAULT_AUDIO_ROUTES: AudioRoutes = {
  available: ['earpiece', 'speaker'],
  selected: 'earpiece',
};

/** Ringing and audio routing for calls. Every start and stop method is idempotent. */
export interface CallAudio {
  /**
   * DEFAULT_AUDIO_ROUTES outside a session. iOS lists no headsets: there, `earpiece` is the
   * system's current non-speaker output.
   */
  readonly routes: Observable<AudioRoutes>;
  /** Has no effect during a session. */
  startRingtone(): void;
  stopRingtone(): void;
  /** Stops the ringtone, takes audio focus and enables the proximity sensor. */
  startSession(): void;
  /** Also resets the route. */
  stopSession(): void;
  /** Has no effect outside a session. */
  selectRoute(route: AudioRoute): void;
}
