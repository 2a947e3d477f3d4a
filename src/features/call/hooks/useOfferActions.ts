import {useAsyncAction, useCommand, useSendCommand} from '@core/data';
import {useAppDispatch} from '@core/store';
import type {CommandInput} from '@domain';

import {startAudioLeg} from '../services/startAudioLeg';

export function useOfferActions() {
  const dispatch = useAppDispatch();
  const sendCommand = useSendCommand();
  const answer = useAsyncAction((offer: CommandInput<'answerCall'>) =>
    dispatch(startAudioLeg('call', () => sendCommand('answerCall', offer))),
  );
  return {answer, decline: useCommand('declineCall')};
}
