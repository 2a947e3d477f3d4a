import {useOpenRoute} from '@core/registry';
import {useUsers} from '@core/workspace';
import type {Alert} from '@domain';

import {getLiveCallRoute} from '../services/getLiveCallRoute';

/** openCall leads to the live monitor while the agent still has the call, else to the hit. */
export function useAlertCall({agentId, callId, startMs}: Alert) {
  const openRoute = useOpenRoute();
  const agent = useUsers().data?.find(({id}) => id === agentId);
  const isLive = agent?.activeCallId === callId && agent.activity === 'onCall';
  return {
    isLive,
    openCall: () =>
      openRoute(
        isLive ? getLiveCallRoute(callId) : {name: 'CallDetail', params: {callId, startMs}},
      ),
  };
}
