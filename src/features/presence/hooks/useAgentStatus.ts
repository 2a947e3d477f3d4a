import {useAsyncAction, useDatabase, useDocument} from '@core/data';
import {requireMicrophone} from '@core/permissionStatus';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import type {AgentStatus} from '@domain';

import {getDisplayedStatus} from '../getDisplayedStatus';
import {useCallDevice} from './useCallDevice';

/** The signed-in user's own status. */
export function useAgentStatus() {
  const {device, permissions} = useServices();
  const database = useDatabase();
  const user = useCurrentUser();
  const heartbeatQuery = useDocument('heartbeats', user.id);
  const {writeHeartbeat} = useCallDevice();

  /** Right after a cold start the listeners have no data, so this waits for the server's. */
  async function checkOtherDeviceActive(): Promise<boolean> {
    const [heartbeat, member] = heartbeatQuery.isLoading
      ? await Promise.all([
          database.getDocument('heartbeats', user.id),
          database.getDocument('users', user.id),
        ])
      : [heartbeatQuery.data, user];
    return Boolean(heartbeat && heartbeat.deviceId !== device.id) && member?.status !== 'offline';
  }

  const {execute: changeStatus} = useAsyncAction(async (requestedStatus: AgentStatus) => {
    if (requestedStatus === 'available') {
      await requireMicrophone(permissions);
      await permissions.requestPermission('notifications');
    }
    const isOtherDeviceActive = await checkOtherDeviceActive();
    // Firestore commits these in order, so the server sees the heartbeat before the status.
    await Promise.all([
      requestedStatus !== 'offline' && !isOtherDeviceActive && writeHeartbeat(),
      database.updateDocument('users', user.id, {requestedStatus}),
    ]);
  });

  return {status: getDisplayedStatus(user), changeStatus};
}
