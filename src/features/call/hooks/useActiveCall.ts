import {useDocument} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {useCallDevice} from '@features/presence';

/** The user's current call, if this device takes their calls. `call` is null until it has loaded. */
export function useActiveCall() {
  const user = useCurrentUser();
  const {isThisDevice} = useCallDevice();
  const callId = isThisDevice ? user.activeCallId : null;
  const {data: call = null} = useDocument('calls', callId);
  return {callId, call, activity: callId ? user.activity : null};
}
