import {useEffect, useState} from 'react';

import {useObservable} from '@core/observable';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import type {Recording} from '@domain';
import {useGetNow, useIsScreenFocused} from '@shared/hooks';

import {RecordingPlayer, type RecordingUrlRequest} from './RecordingPlayer';

/**
 * Plays one recording: key the component by recording.id. The URL is requested on the first play.
 * Playback pauses when a call starts or the screen loses focus.
 */
export function useRecordingPlayer(
  {durationMs, waveform}: Recording,
  requestUrl: RecordingUrlRequest,
) {
  const {createAudioPlayer} = useServices();
  const {activeCallId} = useCurrentUser();
  const isFocused = useIsScreenFocused();
  const getNow = useGetNow();
  const [player] = useState(() => new RecordingPlayer(createAudioPlayer));
  const {phase, positionMs, rate, error} = useObservable(player.state);

  useEffect(() => player.releaseSource, [player]);

  useEffect(() => {
    if (activeCallId !== null || !isFocused) {
      player.pause();
    }
  }, [activeCallId, isFocused, player]);

  function playRecording() {
    player.play(requestUrl, getNow() + durationMs);
  }

  function playFrom(startMs: number) {
    player.seekTo(startMs);
    playRecording();
  }

  return {
    /** The props of PlayerControls. */
    controls: {
      positionMs: Math.min(positionMs, durationMs),
      durationMs,
      peaks: waveform,
      rate,
      isPlaying: phase === 'playing',
      isLoading: phase === 'loading',
      onTogglePlay: phase === 'paused' ? playRecording : player.pause,
      onSeek: player.seekTo,
      onChangeRate: player.setRate,
    },
    /** Cleared by the next play, which requests a new URL. */
    error,
    playFrom,
  };
}
