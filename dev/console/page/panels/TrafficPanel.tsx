import {MAX_RUN_DURATION_MS} from '@dev/traffic/traffic.config';
import type {TrafficStatus} from '@dev/traffic/TrafficSimulator';
import {MINUTE_MS, SECOND_MS} from '@domain';

import {callConsoleApi} from '../clients';
import {Panel} from '../components/Panel';
import {usePolling} from '../hooks/usePolling';

const loadTrafficStatus = () => callConsoleApi('getTrafficStatus');

function describeStatus(status: TrafficStatus | undefined): string {
  if (!status?.stopsAt) {
    return `Keeps Northwind busy for ${MAX_RUN_DURATION_MS / MINUTE_MS} minutes.`;
  }
  if (status.state === 'stopping') {
    return 'Ending the last calls…';
  }
  const remainingMinutes = Math.ceil((status.stopsAt - Date.now()) / MINUTE_MS);
  return `Calls so far: ${status.callCount} · stops in ${remainingMinutes} min`;
}

export function TrafficPanel() {
  const status = usePolling(loadTrafficStatus, SECOND_MS / 2);
  const isRunning = status?.state === 'running';
  const trafficSwitch = (
    <button
      type="button"
      role="switch"
      className="switch"
      aria-label="Simulated traffic"
      aria-checked={isRunning}
      disabled={!status || status.state === 'stopping'}
      onClick={() => callConsoleApi('setTrafficEnabled', !isRunning)}
    />
  );
  return (
    <Panel
      title="Simulated traffic"
      icon="waves"
      caption={describeStatus(status)}
      accessory={trafficSwitch}
    />
  );
}
