import {noop} from 'es-toolkit';
import {useEffect} from 'react';

import {useSendCommand} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {HEARTBEAT_INTERVAL_MS} from '@domain';

import {useCallDevice} from './useCallDevice';

/** Writes heartbeats, and restores the chosen status if the server has timed them out. */
export function useHeartbeat(isEnabled: boolean): void {
  const {isConfirmed, writeHeartbeat} = useCallDevice();
  const sendCommand = useSendCommand();
  const hasTimedOut = useCurrentUser().statusReason === 'heartbeatTimeout';
  // A write queued without a connection would later take the calls back from another device.
  const isRunning = isEnabled && isConfirmed;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    // A failure is in the diagnostics log, and the next interval repeats both steps.
    const sendHeartbeat = () =>
      writeHeartbeat()
        .then(() => (hasTimedOut ? sendCommand('resumePresence', {}) : undefined))
        .catch(noop);
    void sendHeartbeat();
    const interval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasTimedOut, isRunning, sendCommand, writeHeartbeat]);
}
