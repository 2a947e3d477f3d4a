import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {useSendCommand} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useServices} from '@core/services';
import {useSession} from '@core/session';
import {getUserLeg} from '@domain';

import {useActiveCall} from '../hooks/useActiveCall';
import {useAudioControls} from '../hooks/useAudioControls';
import {useAudioLeg} from '../hooks/useAudioLeg';
import {useIncomingCallAlert} from '../hooks/useIncomingCallAlert';

/** Drives ringing, audio and the call screen from the user's current call. */
export function CallBackground() {
  const {callAudio} = useServices();
  const {userId} = useSession();
  const sendCommand = useSendCommand();
  const openRoute = useOpenRoute();
  const {isConnected} = useAudioControls();
  const {callId, call, activity} = useActiveCall();
  const leg = call && getUserLeg(call, userId);
  const isCustomerRinging = isConnected && call?.customerLeg.state === 'ringing';

  useIncomingCallAlert(activity === 'ringing' ? callId : null, call);
  useAudioLeg(
    'call',
    call && leg?.standingReference === null
      ? () => sendCommand('reconnectCall', {callId: call.id})
      : null,
  );

  useEffect(() => {
    if (callId && activity !== 'monitoring') {
      Keyboard.dismiss();
      openRoute({name: 'Call', params: {callId}});
    }
  }, [activity, callId, openRoute]);

  useEffect(() => {
    if (isCustomerRinging) {
      callAudio.startRingback();
      return () => callAudio.stopRingback();
    }
  }, [callAudio, isCustomerRinging]);

  return null;
}
