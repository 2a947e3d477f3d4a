import {advanceMessageState} from '@domain';

import {getCollectionGroup, runForEachDocument, type ServerContext} from '../server';
import {updateMessages} from './messageChanges';

/** Marks one-to-one messages as unconfirmed if their process stopped before recording an outcome. */
export function expireDirectMessageClaims(context: ServerContext): Promise<void> {
  const expiredClaims = getCollectionGroup(context.firestore, 'messages')
    .where('campaignId', '==', null)
    .where('dueAt', '<=', context.clock.now());
  return runForEachDocument(context, expiredClaims, (scope, messageId) =>
    updateMessages(scope, [messageId], message => advanceMessageState(message, 'unconfirmed')),
  );
}
