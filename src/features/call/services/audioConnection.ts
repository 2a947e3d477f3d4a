import {nanoid} from '@reduxjs/toolkit';

import {ClientError} from '@core/errors';
import {diagnosticLogged, valuesRemembered, type AppThunk} from '@core/store';
import {VoiceError} from '@core/voice';
import type {VoiceSession} from '@domain';

import {audioSlice, selectAudio, type AudioLegKind} from '../audioSlice';

const {actions} = audioSlice;

/** Remembered, so that a leg which reconnects after a restart does not open the microphone. */
const IS_MUTED_KEY = 'call.isMuted';

function openVoiceConnection(session: VoiceSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {callAudio, voice}}) => {
    const isMuted = getState().rememberedValues[IS_MUTED_KEY] === true;
    dispatch(actions.muteChanged(isMuted));
    if (!selectAudio(getState()).hasAudioSession) {
      dispatch(actions.audioSessionStarted());
      callAudio.startSession();
      if (getState().preferences.defaultAudioRoute === 'speaker') {
        callAudio.selectRoute('speaker');
      }
    }
    await voice.connect(session, {isMuted});
  };
}

/** Requests a VoiceSession and connects to it. Resolves early if disconnectAudio cancels it. */
export function connectAudio(
  legKind: AudioLegKind,
  requestSession: () => Promise<VoiceSession>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const attemptId = nanoid();
    const isCancelled = () => selectAudio(getState()).attemptId !== attemptId;
    dispatch(actions.attemptStarted({legKind, attemptId}));
    try {
      const session = await requestSession();
      if (!isCancelled()) {
        await dispatch(openVoiceConnection(session));
        dispatch(actions.attemptSucceeded());
        dispatch(diagnosticLogged({type: 'audioConnected'}));
      }
    } catch (error) {
      if (isCancelled()) {
        return;
      }
      dispatch(actions.attemptFailed());
      if (error instanceof VoiceError) {
        dispatch(diagnosticLogged({type: 'audioFailed', subject: error.code}));
        throw new ClientError('audioFailed', error.message);
      }
      throw error;
    }
  };
}

/** Has no effect while a leg of the other kind holds the connection. */
export function disconnectAudio(legKind: AudioLegKind): AppThunk {
  return (dispatch, getState, {services: {callAudio, voice}}) => {
    if ((selectAudio(getState()).legKind ?? legKind) === legKind) {
      dispatch(actions.audioClosed());
      voice.disconnect();
      callAudio.stopSession();
    }
  };
}

export function setMuted(isMuted: boolean): AppThunk {
  return (dispatch, _getState, {services}) => {
    services.voice.setMuted(isMuted);
    dispatch(valuesRemembered({[IS_MUTED_KEY]: isMuted}));
    dispatch(actions.muteChanged(isMuted));
  };
}
