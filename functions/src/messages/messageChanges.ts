import {groupBy, mapKeys, mapValues, pickBy} from 'es-toolkit';
import {FieldValue, type DocumentSnapshot, type WriteBatch} from 'firebase-admin/firestore';

import {getCampaignCountDeltas, type Message, type MessageChange} from '@domain';

import {getCollection, loadSnapshotsById, retryOnConflict, type WorkspaceScope} from '../server';

/** Returns null to leave the message as it is. */
export type MessageUpdater = (message: Message) => MessageChange | null;

interface MessageTransition {
  previous: Message;
  next: Message;
}

/** Returns a campaign's field updates for replacing previousMessages with nextMessages. */
export function getCountIncrements(previousMessages: Message[], nextMessages: Message[]) {
  const deltas = pickBy(getCampaignCountDeltas(previousMessages, nextMessages), Boolean);
  return mapKeys(
    mapValues(deltas, (delta = 0) => FieldValue.increment(delta)),
    (_increment, name) => `counts.${name}`,
  );
}

function addCampaignCountWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  transitions: MessageTransition[],
): void {
  const transitionsByCampaignId = groupBy(transitions, ({next}) => next.campaignId ?? '');
  for (const [campaignId, campaignTransitions] of Object.entries(transitionsByCampaignId)) {
    const increments = getCountIncrements(
      campaignTransitions.map(({previous}) => previous),
      campaignTransitions.map(({next}) => next),
    );
    if (campaignId && Object.keys(increments).length > 0) {
      batch.update(getCollection(scope, 'campaigns').doc(campaignId), increments);
    }
  }
}

function addThreadFailureWrite(
  scope: WorkspaceScope,
  batch: WriteBatch,
  {previous, next}: MessageTransition,
): void {
  const isFailed = next.state === 'failed';
  if (next.origin === 'member' && isFailed !== (previous.state === 'failed')) {
    batch.update(getCollection(scope, 'messageThreads').doc(next.phone), {
      failedMessageId: isFailed ? next.id : null,
    });
  }
}

/**
 * Adds each message's change under a precondition, with its effect on the campaign's counts and the
 * thread, so a change is counted exactly once. Returns the changed messages.
 */
export function addMessageWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  snapshots: DocumentSnapshot<Message>[],
  updateMessage: MessageUpdater,
): Message[] {
  const transitions = snapshots.flatMap(snapshot => {
    const previous = snapshot.data();
    const change = previous && updateMessage(previous);
    if (!previous || !change) {
      return [];
    }
    batch.update(snapshot.ref, change, {lastUpdateTime: snapshot.updateTime});
    return {previous, next: {...previous, ...change}};
  });
  addCampaignCountWrites(scope, batch, transitions);
  transitions.forEach(transition => addThreadFailureWrite(scope, batch, transition));
  return transitions.map(({next}) => next);
}

/** Loads, changes and commits the messages that exist. Returns the changed ones. */
export function updateMessages(
  scope: WorkspaceScope,
  messageIds: string[],
  updateMessage: MessageUpdater,
): Promise<Message[]> {
  return retryOnConflict(async () => {
    const snapshots = await loadSnapshotsById(scope, 'messages', messageIds);
    const batch = scope.firestore.batch();
    const changedMessages = addMessageWrites(scope, batch, snapshots, updateMessage);
    if (changedMessages.length > 0) {
      await batch.commit();
    }
    return changedMessages;
  });
}
