import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {useSendCommand} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useSession} from '@core/session';
import {getUserLeg} from '@domain';

import {useActiveCall} from '../hooks/useActiveCall';
import {useAudioLeg} from '../hooks/useAudioLeg';
import {useIncomingCallAlert} from '../hooks/useIncomingCallAlert';

/** Drives ringing, audio and the call screen from the user's current call. */
export function CallBackground() {
  const {userId} = useSession();
  const sendCommand = useSendCommand();
  const openRoute = useOpenRoute();
  const {callId, call, activity} = useActiveCall();
  const leg = call && getUserLeg(call, userId);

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

  return null;
}
