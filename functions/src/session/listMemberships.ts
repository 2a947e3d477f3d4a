import {sortBy} from 'es-toolkit';

import {getCollectionGroup, loadDocuments, loadWorkspace, type CommandHandler} from '../server';

export const listMemberships: CommandHandler<'listMemberships'> = async ({firestore, idToken}) => {
  const members = await loadDocuments(
    getCollectionGroup(firestore, 'users').where('id', '==', idToken.uid),
  );
  const memberships = await Promise.all(
    members.map(async ({workspaceId, role}) => {
      const workspace = await loadWorkspace({firestore, workspaceId});
      return {workspaceId, workspaceName: workspace.name, role};
    }),
  );
  return sortBy(memberships, ['workspaceName']);
};
