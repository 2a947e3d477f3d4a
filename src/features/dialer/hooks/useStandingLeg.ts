import {useEffect} from 'react';
import {Vibration} from 'react-native';

import {useDocument, useSendCommand} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {getUserLeg, type DialerAgent} from '@domain';
import {useAudioControls, useAudioLeg} from '@features/call';
import {useCallDevice} from '@features/presence';

/** Keeps an auto-mode agent's audio open, except while another call needs the voice connection. */
export function useStandingLeg(agent: DialerAgent | null): void {
  const sendCommand = useSendCommand();
  const {id: userId, activeCallId, activity} = useCurrentUser();
  const {isMuted, toggleMute} = useAudioControls();
  const hasLeg = useCallDevice().isThisDevice && Boolean(agent?.leg);
  const {data: call} = useDocument('calls', hasLeg ? activeCallId : null);
  const callLeg = call ? getUserLeg(call, userId) : undefined;
  const leadCallId = callLeg?.standingReference ? activeCallId : null;
  const isInOtherCall = activity === 'ringing' || callLeg?.standingReference === null;

  const renewSession = () =>
    leadCallId
      ? sendCommand('reconnectCall', {callId: leadCallId})
      : sendCommand('renewDialerLeg', {});
  useAudioLeg('standing', hasLeg && !isInOtherCall ? renewSession : null);

  useEffect(() => {
    if (leadCallId) {
      Vibration.vibrate();
    }
  }, [leadCallId]);

  // The connection outlives each call, so a mute would otherwise carry over to the next lead.
  useEffect(() => {
    if (hasLeg && activity === null && isMuted) {
      toggleMute();
    }
  }, [activity, hasLeg, isMuted, toggleMute]);
}
