import {range} from 'es-toolkit';

import {buildIvrMenu} from '@dev/builders/calls';
import {buildNestedIvrTree} from '@dev/builders/ivr';
import {buildQueue} from '@dev/builders/workspace';
import {CUSTOMER_PHONE} from '@dev/testing/calls';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {DEFAULT_QUEUE_SETTINGS, type IvrTree} from '@domain';

import {getCollection} from './server';

let context: Awaited<ReturnType<typeof createAdminTestContext>>;

beforeEach(async () => {
  context = await createAdminTestContext();
});

async function storeQueues(count: number): Promise<void> {
  const batch = context.firestore.batch();
  for (const id of range(count).map(index => `queue-${index}`)) {
    batch.set(getCollection(context.workspace, 'queues').doc(id), buildQueue({id, name: id}));
  }
  await batch.commit();
}

async function storeMenus(count: number): Promise<void> {
  const batch = context.firestore.batch();
  for (const id of range(count).map(index => `menu-${index}`)) {
    batch.set(getCollection(context.workspace, 'ivrMenus').doc(id), buildIvrMenu({id}));
  }
  await batch.commit();
}

function createQueue(queueId = 'sales') {
  const settings = {...DEFAULT_QUEUE_SETTINGS, name: queueId};
  return context.runAdminCommand('createQueue', {queueId, settings});
}

function createMenu(menuId = 'night') {
  return context.runAdminCommand('createIvrMenu', {menuId, name: menuId});
}

function saveDraft(draft: IvrTree) {
  return context.runAdminCommand('saveIvrDraft', {menuId: 'menu-0', revision: 1, draft});
}

async function sendMessage(length: number) {
  const {id: numberId} = await context.workspace.addNumber();
  const body = 'a'.repeat(length);
  return context.runAdminCommand('sendMessage', {
    messageId: 'message',
    phone: CUSTOMER_PHONE,
    numberId,
    body,
  });
}

describe.each<{
  name: string;
  limit: number;
  refusal: object;
  requestSize: (size: number) => Promise<unknown>;
}>([
  {
    name: 'queues',
    limit: 200,
    refusal: {code: 'queueLimitReached', params: {limit: 200}},
    requestSize: count => storeQueues(count - 1).then(() => createQueue()),
  },
  {
    name: 'menus',
    limit: 100,
    refusal: {code: 'ivrMenuLimitReached', params: {limit: 100}},
    requestSize: count => storeMenus(count - 1).then(() => createMenu()),
  },
  {
    name: 'levels per menu',
    limit: 5,
    refusal: {code: 'ivrTooDeep'},
    requestSize: depth => storeMenus(1).then(() => saveDraft(buildNestedIvrTree(depth, 1))),
  },
  {
    name: 'nodes per menu',
    limit: 50,
    refusal: {code: 'ivrTooManyNodes'},
    requestSize: count => storeMenus(1).then(() => saveDraft(buildNestedIvrTree(count, 9))),
  },
  {
    name: 'characters per message',
    limit: 1600,
    refusal: {code: 'messageTooLong', params: {limit: 1600}},
    requestSize: sendMessage,
  },
])('the limit of $limit $name', ({limit, refusal, requestSize}) => {
  it('can be reached', async () => {
    expect(await Promise.allSettled([requestSize(limit)])).toMatchObject([{status: 'fulfilled'}]);
  });

  it('cannot be exceeded', async () => {
    await expect(requestSize(limit + 1)).rejects.toMatchObject(refusal);
  });
});

describe.each([
  {name: 'queues', limit: 200, storeDocuments: storeQueues, createDocument: createQueue},
  {name: 'ivrMenus', limit: 100, storeDocuments: storeMenus, createDocument: createMenu},
] as const)('the last of $limit $name', ({name, limit, storeDocuments, createDocument}) => {
  it('is created by only one of two concurrent requests', async () => {
    await storeDocuments(limit - 1);

    await Promise.allSettled([createDocument('first'), createDocument('second')]);

    expect(await context.workspace.listDocuments(name)).toHaveLength(limit);
  });

  it('accepts a repetition of its request', async () => {
    await storeDocuments(limit - 1);
    await createDocument();

    await expect(createDocument()).resolves.toBeUndefined();
  });
});

it('updates a queue of a workspace that has more queues than the limit', async () => {
  await storeQueues(201);

  await context.runAdminCommand('updateQueue', {queueId: 'queue-0', changes: {name: 'Sales'}});

  expect((await context.workspace.getDocument('queues', 'queue-0'))?.name).toBe('Sales');
});

it('saves a menu of a workspace that has more menus than the limit', async () => {
  await storeMenus(101);

  expect(await saveDraft(buildNestedIvrTree(2, 1))).toEqual({revision: 2});
});
