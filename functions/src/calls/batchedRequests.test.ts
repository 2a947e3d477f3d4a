import {createTestContext} from '@dev/testing/createTestContext';

import {getCollection, isWriteConflict} from '../server';
import {deleteBatchedDocument, findBatchedContact} from './batchedRequests';

it('gives each concurrent lookup its own contact', async () => {
  const {workspace, workspaceContext} = await createTestContext();
  await workspace.addContact({id: 'lena', phone: '+14155550101'});
  await workspace.addContact({id: 'omar', phone: '+14155550102'});

  const contacts = await Promise.all(
    ['+14155550102', '+14155550103', '+14155550101'].map(phone =>
      findBatchedContact(workspaceContext, phone),
    ),
  );

  expect(contacts).toMatchObject([{id: 'omar'}, null, {id: 'lena'}]);
});

it('keeps concurrent lookups within their workspaces', async () => {
  const {workspace, workspaceContext} = await createTestContext();
  const {phone} = await workspace.addContact();

  const contacts = await Promise.all([
    findBatchedContact(workspaceContext, phone),
    findBatchedContact({...workspaceContext, workspaceId: 'harbor'}, phone),
  ]);

  expect(contacts).toMatchObject([{phone}, null]);
});

it('fails only the deletion whose precondition is stale', async () => {
  const {workspace, workspaceContext} = await createTestContext();
  const outboxes = getCollection(workspace, 'commandOutboxes');
  const deletions = await Promise.all(
    [outboxes.doc('changed'), outboxes.doc('unchanged')].map(async reference => {
      const {writeTime} = await reference.set({commands: [], committedAt: 1});
      return {reference, precondition: {lastUpdateTime: writeTime}};
    }),
  );
  await outboxes.doc('changed').update({committedAt: 2});

  const results = await Promise.all(
    deletions.map(deletion =>
      deleteBatchedDocument(workspaceContext, deletion).catch(isWriteConflict),
    ),
  );

  expect(results).toEqual([true, undefined]);
  expect(await workspace.listDocuments('commandOutboxes')).toMatchObject([{committedAt: 2}]);
});
