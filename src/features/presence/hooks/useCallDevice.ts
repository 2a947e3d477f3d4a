import {useCallback} from 'react';

import {SERVER_TIMESTAMP} from '@core/backend';
import {useDatabase, useDocument} from '@core/data';
import {useServices} from '@core/services';
import {useSession} from '@core/session';

const MAX_DEVICE_NAME_LENGTH = 100;

/** The device that wrote the latest heartbeat takes the user's calls. */
export function useCallDevice() {
  const {device} = useServices();
  const {userId} = useSession();
  const database = useDatabase();
  const {data: heartbeat, isFromCache} = useDocument('heartbeats', userId);
  const isThisDevice = heartbeat?.deviceId === device.id;

  const writeHeartbeat = useCallback(
    () =>
      database.setDocument('heartbeats', userId, {
        deviceId: device.id,
        deviceName: device.details.name.slice(0, MAX_DEVICE_NAME_LENGTH),
        at: SERVER_TIMESTAMP,
      }),
    [database, device, userId],
  );

  return {
    isThisDevice,
    /** False while the server is unreachable, when another device may have taken over. */
    isConfirmed: !isFromCache,
    otherDeviceName: heartbeat && !isThisDevice ? heartbeat.deviceName : null,
    writeHeartbeat,
  };
}
