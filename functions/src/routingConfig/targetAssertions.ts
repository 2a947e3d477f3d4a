import {
  CommandError,
  getTargetProblem,
  listTargetUsages,
  type RouteTarget,
  type TargetReference,
} from '@domain';

import type {WorkspaceScope} from '../server';
import {loadRoutingConfig, loadTargetDirectory} from './loadRoutingConfig';

/** Call it inside changeRoutingConfig, so that the target cannot be deleted before the commit. */
export async function assertTargetExists(
  scope: WorkspaceScope,
  target: RouteTarget,
): Promise<void> {
  const problem = getTargetProblem(target, await loadTargetDirectory(scope, [target]));
  if (problem) {
    throw new CommandError(problem, `target ${JSON.stringify(target)} cannot take calls`);
  }
}

/**
 * Throws targetInUse, naming each number, menu and queue that targets reference. Call it inside
 * the changeRoutingConfig that deletes the document.
 */
export async function assertTargetUnused(
  scope: WorkspaceScope,
  reference: TargetReference,
): Promise<void> {
  const config = await loadRoutingConfig(scope, reference.id);
  const usages = listTargetUsages(reference, config).join(', ');
  if (usages) {
    const message = `${reference.type} ${reference.id} is a target of ${usages}`;
    throw new CommandError('targetInUse', message, {usages});
  }
}
