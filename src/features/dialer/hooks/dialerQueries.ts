import {sortBy} from 'es-toolkit';

import {useCollection} from '@core/data';

export function useLeadLists() {
  return useCollection('leadLists', {orderBy: [['createdAt', 'desc']]});
}

/** The unfinished sessions, newest first. */
export function useOpenSessions() {
  const result = useCollection('dialerSessions', {where: [['finishedAt', '==', null]]});
  return {...result, data: result.data && sortBy(result.data, [({createdAt}) => -createdAt])};
}

const FINISHED_SESSION_COUNT = 10;

export function useFinishedSessions() {
  return useCollection('dialerSessions', {
    where: [['finishedAt', '>', 0]],
    orderBy: [['finishedAt', 'desc']],
    limit: FINISHED_SESSION_COUNT,
  });
}

export function useSessionAgents(sessionId: string) {
  return useCollection('dialerAgents', {where: [['sessionId', '==', sessionId]]});
}
