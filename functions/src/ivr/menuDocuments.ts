import {CommandError, findIvrNode, type EpochMs, type IvrMenu, type IvrTree} from '@domain';

import {getCollection, type WorkspaceScope} from '../server';

export function getMenuRef(scope: WorkspaceScope, menuId: string) {
  return getCollection(scope, 'ivrMenus').doc(menuId);
}

export function assertRevision(menu: IvrMenu, revision: number): void {
  if (menu.revision !== revision) {
    const message = `Menu ${menu.id} has revision ${menu.revision}, received ${revision}`;
    throw new CommandError('ivrMenuChanged', message);
  }
}

/** Returns the menu's next revision. A menu takes the name of its root node. */
export function replaceDraft(menu: IvrMenu, draft: IvrTree, now: EpochMs): IvrMenu {
  const name = findIvrNode(draft, draft.rootNodeId)?.name ?? menu.name;
  return {...menu, name, draft, revision: menu.revision + 1, updatedAt: now};
}
