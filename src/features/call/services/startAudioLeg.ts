import {ClientError} from '@core/errors';
import {requireMicrophone} from '@core/permissionStatus';
import type {AppThunk} from '@core/store';
import type {VoiceSession} from '@domain';

import {selectAudio, type AudioLegKind} from '../audioSlice';
import {connectAudio, setMuted} from './audioConnection';

/** Opens a new leg on the user's request, prompting for the microphone first. */
export function startAudioLeg(
  legKind: AudioLegKind,
  requestSession: () => Promise<VoiceSession>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    await requireMicrophone(services.permissions);
    const {attemptId} = selectAudio(getState());
    if (attemptId !== null) {
      throw new ClientError('alreadyInCall', `Connection attempt ${attemptId} is in progress`);
    }
    dispatch(setMuted(false));
    await dispatch(connectAudio(legKind, requestSession));
  };
}
