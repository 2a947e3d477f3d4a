import {CommandError, isIntegrationActive, type CrmSystem, type Integration} from '@domain';

import {
  getCollection,
  loadDocument,
  loadDocuments,
  loadPlan,
  retryOnConflict,
  type WorkspaceScope,
} from '../server';

/** Returns the integrations that may send requests. A plan without the feature has none. */
export async function loadUsableIntegrations(scope: WorkspaceScope): Promise<Integration[]> {
  const integrations = (await loadDocuments(getCollection(scope, 'integrations'))).filter(
    isIntegrationActive,
  );
  const isInPlan =
    integrations.length > 0 && (await loadPlan(scope)).features.includes('integrations');
  return isInPlan ? integrations : [];
}

export async function loadActiveIntegration(
  scope: WorkspaceScope,
  system: CrmSystem,
): Promise<Integration> {
  const integration = await loadDocument(getCollection(scope, 'integrations').doc(system));
  if (!isIntegrationActive(integration)) {
    throw new CommandError('notFound', `Integration ${system} is disconnected`);
  }
  return integration;
}

/** Does nothing if the connection has been replaced or ended, or if getChange returns null. */
export function changeIntegration(
  scope: WorkspaceScope,
  {system, connectionId}: Integration,
  getChange: (current: Integration) => Partial<Integration> | null,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getCollection(scope, 'integrations').doc(system).get();
    const current = snapshot.data();
    const change = current?.connectionId === connectionId ? getChange(current) : null;
    if (change) {
      await snapshot.ref.update(change, {lastUpdateTime: snapshot.updateTime});
    }
  });
}
