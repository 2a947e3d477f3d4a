/** Selects whose calls are counted. A null id means all queues or all agents. */
export interface KpiScope {
  queueId: string | null;
  agentId: string | null;
}

export type KpiLevel = 'workspace' | 'queue' | 'agent' | 'queueAgent';

export const WORKSPACE_KPI_SCOPE: KpiScope = {queueId: null, agentId: null};

export function getKpiLevel({queueId, agentId}: KpiScope): KpiLevel {
  if (agentId === null) {
    return queueId === null ? 'workspace' : 'queue';
  }
  return queueId === null ? 'agent' : 'queueAgent';
}

/** An id never contains "|", so the key is unique. */
export function getKpiScopeKey({queueId, agentId}: KpiScope): string {
  return `${queueId ?? ''}|${agentId ?? ''}`;
}
