import {useCurrentUser} from '@core/workspace';

import {useCallDevice} from '../hooks/useCallDevice';
import {useForegroundService} from '../hooks/useForegroundService';
import {useHeartbeat} from '../hooks/useHeartbeat';
import {useStatusChangeNotification} from '../hooks/useStatusChangeNotification';

export function PresenceBackground() {
  const {requestedStatus, activeCallId} = useCurrentUser();
  const {isThisDevice} = useCallDevice();
  const isPresent = isThisDevice && (requestedStatus !== 'offline' || activeCallId !== null);

  useHeartbeat(isPresent);
  useForegroundService(isPresent);
  useStatusChangeNotification();

  return null;
}
