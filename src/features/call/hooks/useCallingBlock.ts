import {useIsOnline} from '@core/data';
import {usePermission} from '@core/permissionStatus';
import {useAppSelector} from '@core/store';
import {useCurrentUser} from '@core/workspace';

import {selectAudio} from '../audioSlice';

/** Each value is also an AppErrorCode. */
export type CallingBlock = 'offline' | 'microphoneDenied' | 'alreadyInCall';

/** Returns why no call can be started, or null if one can. */
export function useCallingBlock(): CallingBlock | null {
  const isOnline = useIsOnline();
  const microphone = usePermission('microphone');
  const {activeCallId} = useCurrentUser();
  const hasAudioSession = useAppSelector(state => selectAudio(state).hasAudioSession);

  if (!isOnline) {
    return 'offline';
  }
  if (microphone.status === 'blocked') {
    return 'microphoneDenied';
  }
  return activeCallId !== null || hasAudioSession ? 'alreadyInCall' : null;
}
