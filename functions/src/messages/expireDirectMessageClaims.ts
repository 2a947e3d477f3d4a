import {advanceMessageState} from '@domain';

import {getCollectionGroup, getParentWorkspaceId, waitForAll, type ServerContext} from '../server';
import {updateMessages} from './messageChanges';

/** Marks one-to-one messages as unconfirmed if their process stopped before recording an outcome. */
export async function expireDirectMessageClaims({firestore, clock}: ServerContext): Promise<void> {
  const {docs} = await getCollectionGroup(firestore, 'messages')
    .where('campaignId', '==', null)
    .where('dueAt', '<=', clock.now())
    .get();
  await waitForAll(
    docs.map(({ref}) =>
      updateMessages({firestore, workspaceId: getParentWorkspaceId(ref)}, [ref.id], message =>
        advanceMessageState(message, 'unconfirmed'),
      ),
    ),
  );
}
