import {useAsyncAction, useDatabase} from '@core/data';
import {requireMicrophone} from '@core/permissionStatus';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import type {AgentStatus} from '@domain';

import {getDisplayedStatus} from '../getDisplayedStatus';
import {useCallDevice} from './useCallDevice';

/** The signed-in user's own status. */
export function useAgentStatus() {
  const {permissions} = useServices();
  const database = useDatabase();
  const user = useCurrentUser();
  const {otherDeviceName, writeHeartbeat} = useCallDevice();

  const {execute: changeStatus} = useAsyncAction(async (requestedStatus: AgentStatus) => {
    if (requestedStatus === 'available') {
      await requireMicrophone(permissions);
      await permissions.requestPermission('notifications');
    }
    const isOtherDeviceActive = otherDeviceName !== null && user.status !== 'offline';
    // Firestore commits these in order, so the server sees the heartbeat before the status.
    await Promise.all([
      requestedStatus !== 'offline' && !isOtherDeviceActive && writeHeartbeat(),
      database.updateDocument('users', user.id, {requestedStatus}),
    ]);
  });

  return {status: getDisplayedStatus(user), changeStatus};
}
