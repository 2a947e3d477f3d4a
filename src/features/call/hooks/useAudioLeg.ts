import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';

import {useIsOnline} from '@core/data';
import {useObservable} from '@core/observable';
import {useServices} from '@core/services';
import {diagnosticLogged, useAppDispatch, useAppSelector} from '@core/store';
import {MEDIA_CONNECT_TIMEOUT_MS, SECOND_MS, type VoiceSession} from '@domain';

import {selectAudio, type AudioLegKind} from '../audioSlice';
import {connectAudio, disconnectAudio} from '../services/audioConnection';

const MAX_RECONNECT_DELAY_MS = 5 * SECOND_MS;

/**
 * Reconnects a live leg after dropped audio or a restart, and closes the audio when the leg ends.
 * Pass renewSession while the server holds a live leg for this device, and null otherwise.
 */
export function useAudioLeg(
  legKind: AudioLegKind,
  renewSession: (() => Promise<VoiceSession>) | null,
): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const voiceState = useObservable(useServices().voice.state);
  const audio = useAppSelector(selectAudio);
  const isActive = renewSession !== null;
  const isSettled = audio.attemptId === null;
  const isDisconnected = voiceState === 'idle' || voiceState === 'lost';
  const needsReconnect = isActive && isOnline && isSettled && isDisconnected;
  // A leg can start and end between two snapshots, so that isActive never becomes true.
  const isOrphaned = !isActive && isSettled && audio.legKind === legKind;

  const reconnectAudio = useEffectEvent(() => {
    if (voiceState === 'lost' && audio.failureCount === 0) {
      dispatch(diagnosticLogged({type: 'audioLost'}));
    }
    if (renewSession) {
      // A failure increments failureCount, which schedules the next attempt.
      dispatch(connectAudio(legKind, renewSession)).catch(noop);
    }
  });

  useEffect(() => {
    if (needsReconnect && audio.failureCount === 0) {
      reconnectAudio();
    } else if (needsReconnect) {
      const delayMs = Math.min(audio.failureCount * SECOND_MS, MAX_RECONNECT_DELAY_MS);
      const timeout = setTimeout(() => reconnectAudio(), delayMs);
      return () => clearTimeout(timeout);
    }
  }, [audio.failureCount, needsReconnect]);

  useEffect(() => {
    if (isActive) {
      return () => dispatch(disconnectAudio(legKind));
    }
  }, [dispatch, isActive, legKind]);

  useEffect(() => {
    if (isOrphaned) {
      const timeout = setTimeout(
        () => dispatch(disconnectAudio(legKind)),
        MEDIA_CONNECT_TIMEOUT_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [dispatch, isOrphaned, legKind]);
}
