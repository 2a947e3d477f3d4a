import {useCommand, useDocument} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {isSpanOpen} from '@domain';

/** The call that the user monitors, with their mode and its start. Null if there is none. */
export function useMonitorSession() {
  const {id: userId, activity, activeCallId} = useCurrentUser();
  const {data: call} = useDocument('calls', activity === 'monitoring' ? activeCallId : null);
  const stopMonitoring = useCommand('stopMonitoring');
  const span = call?.monitorLog
    .filter(isSpanOpen)
    .find(({supervisorId}) => supervisorId === userId);
  if (!call || !span) {
    return null;
  }
  return {
    call,
    mode: span.mode,
    startedAt: span.startedAt,
    isLeaving: stopMonitoring.isPending,
    leaveCall: () => stopMonitoring.execute({callId: call.id}),
  };
}

export type MonitorSession = NonNullable<ReturnType<typeof useMonitorSession>>;
