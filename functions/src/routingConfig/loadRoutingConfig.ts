import {unionBy} from 'es-toolkit';

import {
  getIvrVersionId,
  type IvrMenu,
  type IvrTarget,
  type IvrVersion,
  type RoutingConfig,
  type TargetDirectory,
  type TargetReference,
} from '@domain';

import {getCollection, loadDocuments, loadDocumentsById, type WorkspaceScope} from '../server';

/** Loads only the documents that targets name. */
export async function loadTargetDirectory(
  scope: WorkspaceScope,
  targets: IvrTarget[],
): Promise<TargetDirectory> {
  const listIds = (type: TargetReference['type']) =>
    targets.flatMap(target => (target.type === type ? [target.id] : []));
  const [menus, queues, users] = await Promise.all([
    loadDocumentsById(scope, 'ivrMenus', listIds('ivr')),
    loadDocumentsById(scope, 'queues', listIds('queue')),
    loadDocumentsById(scope, 'users', listIds('user')),
  ]);
  return {menus, queues, users};
}

export function loadPublishedVersions(
  scope: WorkspaceScope,
  menus: IvrMenu[],
): Promise<IvrVersion[]> {
  const versionIds = menus.flatMap(({id, publishedRevision}) =>
    publishedRevision === null ? [] : [getIvrVersionId(id, publishedRevision)],
  );
  return loadDocumentsById(scope, 'ivrVersions', versionIds);
}

/** Loads the numbers and queues that name targetId, and all menus, whose trees cannot be queried. */
export async function loadRoutingConfig(
  scope: WorkspaceScope,
  targetId: string,
): Promise<RoutingConfig> {
  const numbers = getCollection(scope, 'numbers');
  const [assignedNumbers, closedTargetNumbers, queues, menus] = await Promise.all([
    loadDocuments(numbers.where('assignedTo.id', '==', targetId)),
    loadDocuments(numbers.where('businessHours.closedTarget.id', '==', targetId)),
    loadDocuments(getCollection(scope, 'queues').where('overflowTarget.id', '==', targetId)),
    loadDocuments(getCollection(scope, 'ivrMenus')),
  ]);
  return {
    numbers: unionBy(assignedNumbers, closedTargetNumbers, ({id}) => id),
    queues,
    menus,
    publishedVersions: await loadPublishedVersions(scope, menus),
  };
}
