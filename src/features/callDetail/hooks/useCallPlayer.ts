import {useEffect} from 'react';

import {useIsOnline, useSendCommand} from '@core/data';
import {useRecordingPlayer} from '@core/playback';
import type {Call, Recording} from '@domain';

import {getRecordingPosition} from '../services/buildTranscriptLines';

const EMPTY_RECORDING: Recording = {id: '', startedAt: 0, durationMs: 0, waveform: []};

/** Plays the call's recording, or else its voicemail. startMs selects the initial segment. */
export function useCallPlayer(call: Call, startMs: number | undefined) {
  const sendCommand = useSendCommand();
  const isOnline = useIsOnline();
  const recording = call.recording ?? call.voicemail?.recording;
  const {controls, error, playFrom} = useRecordingPlayer(recording ?? EMPTY_RECORDING, () =>
    call.recording
      ? sendCommand('getCallRecordingUrl', {callId: call.id})
      : sendCommand('getVoicemailUrl', {voicemailId: call.id}),
  );
  const {onSeek, isPlaying, positionMs} = controls;
  const initialPositionMs = startMs === undefined ? null : getRecordingPosition(call, startMs);
  const playbackPositionMs = isPlaying || positionMs > 0 ? Math.round(positionMs) : null;

  useEffect(() => {
    if (initialPositionMs !== null) {
      onSeek(initialPositionMs);
    }
  }, [initialPositionMs, onSeek]);

  return {
    controls,
    error,
    /** Null until the user plays or seeks. */
    positionMs: recording ? playbackPositionMs : initialPositionMs,
    /** Undefined while nothing can be played. Buffered audio keeps its controls offline. */
    playFrom: recording && (isOnline || isPlaying) ? playFrom : undefined,
  };
}

export type CallPlayer = ReturnType<typeof useCallPlayer>;
