import type {WriteBatch} from 'firebase-admin/firestore';

import {
  CommandError,
  findIvrIssues,
  getIvrVersionId,
  listIvrTargets,
  type IvrIssue,
  type IvrMenu,
} from '@domain';

import {changeRoutingConfig, loadPublishedVersions, loadTargetDirectory} from '../routingConfig';
import {
  getCollection,
  loadDocument,
  loadDocuments,
  type CommandHandler,
  type WorkspaceContext,
} from '../server';
import {assertRevision, getMenuRef, replaceDraft} from './menuDocuments';

async function findDraftIssues(context: WorkspaceContext, menu: IvrMenu): Promise<IvrIssue[]> {
  // Other menus can be part of a timeout loop only if a timeout leaves this tree.
  const needsOtherMenus = menu.draft.nodes.some(({timeoutTarget}) => timeoutTarget?.type === 'ivr');
  const [directory, menus] = await Promise.all([
    loadTargetDirectory(context, listIvrTargets(menu.draft)),
    needsOtherMenus ? loadDocuments(getCollection(context, 'ivrMenus')) : [],
  ]);
  const publishedVersions = await loadPublishedVersions(context, menus);
  return findIvrIssues({menuId: menu.id, tree: menu.draft}, directory, publishedVersions);
}

/** Returns the menu as it will be stored. */
function addPublishWrites(context: WorkspaceContext, batch: WriteBatch, menu: IvrMenu): IvrMenu {
  const {id: menuId, revision, draft: tree} = menu;
  const id = getIvrVersionId(menuId, revision);
  const publishedAt = context.clock.now();
  const publishedMenu = {...menu, publishedRevision: revision, updatedAt: publishedAt};
  const version = {id, menuId, revision, tree, publishedAt};
  batch.create(getCollection(context, 'ivrVersions').doc(id), version);
  batch.set(getMenuRef(context, menuId), publishedMenu);
  return publishedMenu;
}

export const publishIvrMenu: CommandHandler<'publishIvrMenu'> = (context, {menuId, revision}) =>
  changeRoutingConfig(context, async batch => {
    const menu = await loadDocument(getMenuRef(context, menuId));
    assertRevision(menu, revision);
    if (menu.publishedRevision === revision) {
      return {issues: []};
    }
    const issues = await findDraftIssues(context, menu);
    if (issues.length === 0) {
      addPublishWrites(context, batch, menu);
    }
    return {issues};
  });

/** Publishes the same tree under a new revision, so that other open editors detect the change. */
export const discardIvrDraft: CommandHandler<'discardIvrDraft'> = (context, {menuId, revision}) =>
  changeRoutingConfig(context, async batch => {
    const menu = await loadDocument(getMenuRef(context, menuId));
    assertRevision(menu, revision);
    const [version] = await loadPublishedVersions(context, [menu]);
    if (!version) {
      throw new CommandError('notFound', `Menu ${menuId} has no published version`);
    }
    return addPublishWrites(context, batch, replaceDraft(menu, version.tree, context.clock.now()));
  });
