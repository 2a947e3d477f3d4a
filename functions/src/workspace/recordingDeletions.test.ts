import {range} from 'es-toolkit';

import {buildCall} from '@dev/builders/calls';
import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createQueueTestContext} from '@dev/testing/calls';
import {MINUTE_MS, SECOND_MS} from '@domain';

import {getCollection, getWorkspaceRef} from '../server';

/** maya is the only member and an admin. */
async function createDeletionContext() {
  const context = await createQueueTestContext({agent: {role: 'admin'}});
  const {runCommand, server, carrier, clock, maya} = context;
  return {
    ...context,
    async deleteWorkspaceAndReconcile() {
      await runCommand(maya, 'deleteWorkspace', {});
      await server.reconcileState();
    },
    async reconcileAfterDelay(delayMs: number) {
      await clock.sleep(delayMs);
      await server.reconcileState();
    },
    listDeletedIds: () =>
      carrier
        .listCommands({name: 'deleteRecording'})
        .filter(({outcome}) => outcome === 'executed')
        .map(({params}) => params.recordingId),
    getRecordingId: (callId: string) => carrier.getLeg(callId).recordingIds[0],
  };
}

function buildRecordedCall(id: string, workspaceId = 'northwind') {
  const recording = {id, startedAt: 0, durationMs: 1, waveform: []};
  return buildCall({id, workspaceId, state: 'ended', endedAt: 1, recording});
}

it('deletes a call recording at the carrier and then keeps no document', async () => {
  const {driver, firestore, maya, deleteWorkspaceAndReconcile, listDeletedIds, getRecordingId} =
    await createDeletionContext();
  const callId = await driver.completeCall(maya, {talkSeconds: 1});

  await deleteWorkspaceAndReconcile();

  expect(listDeletedIds()).toEqual([getRecordingId(callId)]);
  expect(await firestore.listCollections()).toEqual([]);
});

it('deletes a voicemail at the carrier', async () => {
  const {
    driver,
    workspace,
    advanceClock,
    deleteWorkspaceAndReconcile,
    listDeletedIds,
    getRecordingId,
  } = await createDeletionContext();
  await workspace.updateDocument('numbers', 'london', {assignedTo: {type: 'voicemail'}});
  const callId = await driver.receiveCall();
  await advanceClock(10 * SECOND_MS);
  await driver.hangUpCustomer(callId);

  await deleteWorkspaceAndReconcile();

  expect(listDeletedIds()).toEqual([getRecordingId(callId)]);
});

it('deletes a recording whose recording.ready has not arrived', async () => {
  const {driver, carrier, maya, deleteWorkspaceAndReconcile, listDeletedIds, getRecordingId} =
    await createDeletionContext();
  carrier.dropNextEvent('recording.ready');
  const callId = await driver.completeCall(maya, {talkSeconds: 1});

  await deleteWorkspaceAndReconcile();

  expect(listDeletedIds()).toEqual([getRecordingId(callId)]);
});

it('deletes a recording that the carrier finishes after the first attempt', async () => {
  const {driver, carrier, telephony, maya, ...context} = await createDeletionContext();
  carrier.dropNextEvent('recording.ready');
  const callId = await driver.completeCall(maya, {talkSeconds: 1});
  jest
    .spyOn(telephony, 'listRecordings')
    .mockResolvedValueOnce({recordings: [], isComplete: false});
  await context.deleteWorkspaceAndReconcile();

  await context.reconcileAfterDelay(10 * MINUTE_MS);

  expect(context.listDeletedIds()).toEqual([context.getRecordingId(callId)]);
});

describe.each(['unavailable', 'refused', 'notFound'] as const)(
  'a deleteRecording that fails with %s',
  code => {
    async function createFailedDeletionContext() {
      const context = await createDeletionContext();
      await context.workspace.setDocument('calls', 'call', buildRecordedCall('call'));
      context.carrier.failNextCommand({name: 'deleteRecording', code});
      await context.deleteWorkspaceAndReconcile();
      return context;
    }

    it('does not keep the workspace', async () => {
      const {workspace, listDeletedIds} = await createFailedDeletionContext();

      expect(listDeletedIds()).toEqual([]);
      expect((await getWorkspaceRef(workspace).get()).exists).toBe(false);
    });

    it('is repeated after 10 minutes', async () => {
      const {reconcileAfterDelay, listDeletedIds} = await createFailedDeletionContext();

      await reconcileAfterDelay(10 * MINUTE_MS);

      expect(listDeletedIds()).toEqual(['call']);
    });
  },
);

it('queues the recordings of more calls than one page holds', async () => {
  const {firestore, workspace, runCommand, maya} = await createDeletionContext();
  const batch = firestore.batch();
  for (const id of range(501).map(index => `call-${index}`)) {
    batch.set(getCollection(workspace, 'calls').doc(id), buildRecordedCall(id));
  }
  await batch.commit();

  await runCommand(maya, 'deleteWorkspace', {});

  expect((await firestore.collection('recordingDeletions').get()).size).toBe(501);
});

it("keeps another workspace's recordings", async () => {
  const {firestore, workspace, deleteWorkspaceAndReconcile, listDeletedIds} =
    await createDeletionContext();
  const otherWorkspace = await createWorkspaceFixture(firestore, {workspace: {id: 'harbor'}});
  await otherWorkspace.setDocument('calls', 'other', buildRecordedCall('other', 'harbor'));
  await workspace.setDocument('calls', 'own', buildRecordedCall('own'));

  await deleteWorkspaceAndReconcile();

  expect(listDeletedIds()).toEqual(['own']);
});
