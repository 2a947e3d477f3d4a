import {deleteApp, getApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';

import {getCollectionPath, type Database} from '@core/backend';
import {createEmulatorBackend} from '@dev/createEmulatorBackend';
import {TEST_PASSWORD} from '@dev/seed/testLogins';

import {expect, test} from '../support';

let database: Database;
let path: string;

test.beforeEach(async ({workspace, config}) => {
  const {email} = await workspace.addMember();
  await Promise.all(
    ['a', 'b', 'c'].map((id, index) => workspace.addQueue({id, priority: index + 1})),
  );
  const backend = createEmulatorBackend(config, inMemoryPersistence);
  await backend.auth.signInWithPassword(email, TEST_PASSWORD);
  database = backend.database;
  path = getCollectionPath(workspace.workspaceId, 'queues');
});

test.afterEach(() => deleteApp(getApp()));

test('a query listener follows moved, added and removed documents', async ({workspace}) => {
  let queueIds: unknown;
  database.subscribeToQuery(
    path,
    {orderBy: [['priority', 'desc']], limit: 2},
    {
      onSnapshot: ({data}) => (queueIds = data.map(({id}) => id)),
      onError: error => (queueIds = error),
    },
  );
  await expect.poll(() => queueIds).toEqual(['c', 'b']);

  await workspace.updateDocument('queues', 'b', {priority: 4});
  await workspace.updateDocument('queues', 'a', {priority: 5});

  await expect.poll(() => queueIds).toEqual(['a', 'b']);
});

test('a one-off read starts after its cursor', async () => {
  const queues = await database.getDocuments(path, {
    orderBy: [['priority', 'asc']],
    startAfter: [2],
  });

  expect(queues).toMatchObject([{id: 'c'}]);
});
