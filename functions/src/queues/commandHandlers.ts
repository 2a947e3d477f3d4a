import {difference, union, uniq} from 'es-toolkit';
import type {WriteBatch} from 'firebase-admin/firestore';

import {
  assertBelowLimit,
  CommandError,
  getQueueProblem,
  listSkills,
  MAX_QUEUE_COUNT,
  OPEN_CALLBACK_STATES,
  type Queue,
} from '@domain';

import {routeWaitingCalls} from '../routing';
import {assertTargetExists, assertTargetUnused, changeRoutingConfig} from '../routingConfig';
import {
  countDocuments,
  getCollection,
  loadDocument,
  loadDocuments,
  loadDocumentsById,
  type CommandHandler,
  type WorkspaceScope,
} from '../server';
import {addQueueMemberWrites} from './membership';

function getQueueRef(scope: WorkspaceScope, queueId: string) {
  return getCollection(scope, 'queues').doc(queueId);
}

async function addQueueWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  queue: Queue,
  previous: Queue | undefined,
): Promise<void> {
  const hasNewName = queue.name !== previous?.name;
  const queues = hasNewName ? await loadDocuments(getCollection(scope, 'queues')) : [];
  const problem = getQueueProblem(queue, queues);
  if (problem) {
    throw new CommandError(problem, `Queue ${queue.id} with name ${queue.name} cannot be saved`);
  }
  await assertTargetExists(scope, queue.overflowTarget);
  const memberIds = {previous: previous?.memberIds ?? [], next: queue.memberIds};
  await addQueueMemberWrites(scope, batch, queue.id, memberIds);
  batch.set(getQueueRef(scope, queue.id), queue);
}

async function assertQueueEmpty(scope: WorkspaceScope, queueId: string): Promise<void> {
  const [entries, callbacks] = await Promise.all([
    getCollection(scope, 'queueEntries').where('queueId', '==', queueId).limit(1).get(),
    getCollection(scope, 'callbacks')
      .where('queueId', '==', queueId)
      .where('state', 'in', OPEN_CALLBACK_STATES)
      .limit(1)
      .get(),
  ]);
  if (!entries.empty) {
    throw new CommandError('queueHasCallers', `Queue ${queueId} has queueEntries`);
  }
  if (!callbacks.empty) {
    throw new CommandError('queueHasCallbacks', `Queue ${queueId} has open callbacks`);
  }
}

export const createQueue: CommandHandler<'createQueue'> = (context, input) =>
  changeRoutingConfig(context, async batch => {
    const {queueId: id, settings, numberIds} = input;
    const [snapshot, queueCount] = await Promise.all([
      getQueueRef(context, id).get(),
      countDocuments(getCollection(context, 'queues')),
    ]);
    // The queue exists if the response to an earlier attempt was lost.
    const previous = snapshot.data();
    if (!previous) {
      assertBelowLimit('queueLimitReached', queueCount, MAX_QUEUE_COUNT);
    }
    const createdAt = previous?.createdAt ?? context.clock.now();
    const queue = {...settings, memberIds: uniq(settings.memberIds), id, createdAt};
    await addQueueWrites(context, batch, queue, previous);

    const numbers = await loadDocumentsById(context, 'numbers', numberIds);
    for (const number of numbers.filter(({assignedTo}) => assignedTo === null)) {
      batch.update(getCollection(context, 'numbers').doc(number.id), {
        assignedTo: {type: 'queue', id, skill: null},
      });
    }
  });

export const updateQueue: CommandHandler<'updateQueue'> = async (context, input) => {
  const {queueId, changes, addedMemberIds, removedMemberIds} = input;
  await changeRoutingConfig(context, async batch => {
    const queue = await loadDocument(getQueueRef(context, queueId));
    const memberIds = difference(union(queue.memberIds, addedMemberIds), removedMemberIds);
    await addQueueWrites(context, batch, {...queue, ...changes, memberIds}, queue);
  });
  await routeWaitingCalls(context);
};

export const deleteQueue: CommandHandler<'deleteQueue'> = (context, {queueId}) =>
  changeRoutingConfig(context, async batch => {
    const queue = (await getQueueRef(context, queueId).get()).data();
    if (queue) {
      await assertTargetUnused(context, {type: 'queue', id: queueId});
      await assertQueueEmpty(context, queueId);
      await addQueueMemberWrites(context, batch, queueId, {previous: queue.memberIds, next: []});
      batch.delete(getQueueRef(context, queueId));
    }
  });

export const setMemberSkills: CommandHandler<'setMemberSkills'> = async (context, input) => {
  const userRef = getCollection(context, 'users').doc(input.userId);
  await loadDocument(userRef);
  await userRef.update({skills: listSkills([input])});
  await routeWaitingCalls(context);
};
