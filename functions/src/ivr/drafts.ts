import {isEqual} from 'es-toolkit';

import {
  assertBelowLimit,
  CommandError,
  createIvrNode,
  getExceededIvrLimit,
  listIvrBranches,
  MAX_IVR_MENU_COUNT,
  type CommandOutput,
  type IvrTree,
  type ParsedCommandInput,
} from '@domain';

import {assertTargetUnused, changeRoutingConfig} from '../routingConfig';
import {countDocuments, loadDocument, type CommandHandler, type WorkspaceContext} from '../server';
import {assertRevision, getMenuRef, replaceDraft} from './menuDocuments';

const ROOT_NODE_ID = 'root';

function assertTreeStructure(draft: IvrTree): void {
  const nodeCount = draft.nodes.length;
  const exceededLimit = getExceededIvrLimit(draft);
  if (exceededLimit) {
    throw new CommandError(exceededLimit, `draft with ${nodeCount} nodes exceeds a limit`);
  }
  const reachableCount = listIvrBranches(draft).length;
  if (reachableCount !== nodeCount) {
    const message = `draft.rootNodeId reaches ${reachableCount} of ${nodeCount} nodes`;
    throw new CommandError('invalidInput', message);
  }
}

export function createIvrMenu(
  context: WorkspaceContext,
  {menuId, name}: ParsedCommandInput<'createIvrMenu'>,
): Promise<void> {
  const menuRef = getMenuRef(context, menuId);
  const now = context.clock.now();
  return changeRoutingConfig(context, async batch => {
    const [{exists}, menuCount] = await Promise.all([
      menuRef.get(),
      countDocuments(menuRef.parent),
    ]);
    if (!exists) {
      assertBelowLimit('ivrMenuLimitReached', menuCount, MAX_IVR_MENU_COUNT);
      batch.create(menuRef, {
        id: menuId,
        name,
        draft: {rootNodeId: ROOT_NODE_ID, nodes: [createIvrNode(ROOT_NODE_ID, name)]},
        revision: 1,
        publishedRevision: null,
        createdAt: now,
        updatedAt: now,
      });
    }
  });
}

export async function saveIvrDraft(
  context: WorkspaceContext,
  {menuId, revision, draft}: ParsedCommandInput<'saveIvrDraft'>,
): Promise<CommandOutput<'saveIvrDraft'>> {
  assertTreeStructure(draft);
  const menuRef = getMenuRef(context, menuId);
  return changeRoutingConfig(context, async batch => {
    const menu = await loadDocument(menuRef);
    if (isEqual(menu.draft, draft)) {
      return {revision: menu.revision};
    }
    assertRevision(menu, revision);
    const nextMenu = replaceDraft(menu, draft, context.clock.now());
    batch.set(menuRef, nextMenu);
    return {revision: nextMenu.revision};
  });
}

/** The menu's versions remain, because calls in progress still read them. */
export const deleteIvrMenu: CommandHandler<'deleteIvrMenu'> = (context, {menuId}) =>
  changeRoutingConfig(context, async batch => {
    await assertTargetUnused(context, {type: 'ivr', id: menuId});
    batch.delete(getMenuRef(context, menuId));
  });
