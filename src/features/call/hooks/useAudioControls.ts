import type {AudioRoute} from '@core/audio';
import {useObservable} from '@core/observable';
import {useServices} from '@core/services';
import {useAppDispatch, useAppSelector} from '@core/store';

import {selectAudio} from '../audioSlice';
import {setMuted} from '../services/audioConnection';

/** The state and local controls of whichever leg holds the voice connection. */
export function useAudioControls() {
  const dispatch = useAppDispatch();
  const {callAudio, voice} = useServices();
  const {isMuted, attemptId} = useAppSelector(selectAudio);

  return {
    isConnected: useObservable(voice.state) === 'connected',
    isConnecting: attemptId !== null,
    isMuted,
    routes: useObservable(callAudio.routes),
    toggleMute: () => dispatch(setMuted(!isMuted)),
    selectRoute: (route: AudioRoute) => callAudio.selectRoute(route),
  };
}
