import {createQueueTestContext} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

/** A caller who overflowed from the queue "support" and left a message. */
async function createVoicemailContext({isEventDropped = false} = {}) {
  const context = await createQueueTestContext({
    agent: {status: 'away'},
    queue: {maxWaitSeconds: 10, callbackEnabled: false},
  });
  if (isEventDropped) {
    context.carrier.dropNextEvent('recording.ready');
  }
  const voicemailId = await context.driver.receiveCall();
  await context.advanceClock(20 * SECOND_MS);
  await context.advanceClock(context.carrier.speakLine(voicemailId, 'Please call me.'));
  await context.driver.hangUpCustomer(voicemailId);
  return {...context, voicemailId};
}

describe('a voicemail', () => {
  it('is stored with its transcript for the members of the queue', async () => {
    const {driver, workspace, voicemailId} = await createVoicemailContext();

    expect(await workspace.listDocuments('voicemails')).toMatchObject([
      {
        id: voicemailId,
        participantIds: ['maya'],
        transcriptText: 'Please call me.',
        isHandled: false,
      },
    ]);
    expect(await driver.getCall(voicemailId)).toMatchObject({
      state: 'missed',
      endReason: 'voicemail',
    });
  });

  it('is recovered by reconcileState when recording.ready was lost', async () => {
    const {workspace, server, advanceClock} = await createVoicemailContext({isEventDropped: true});
    await advanceClock(10 * SECOND_MS);

    await server.reconcileState();

    expect(await workspace.listDocuments('voicemails')).toMatchObject([
      {transcriptText: 'Please call me.'},
    ]);
  });

  it('is no longer awaited when the caller hung up during the greeting', async () => {
    const {driver, workspace, server, advanceClock} = await createQueueTestContext();
    await workspace.addNumber({assignedTo: {type: 'voicemail'}});
    const callId = await driver.receiveCall();
    await driver.hangUpCustomer(callId);
    await advanceClock(10 * SECOND_MS);

    await server.reconcileState();

    expect(await driver.getCall(callId)).toMatchObject({voicemail: null, awaitsRecording: false});
  });

  it('is played by a participant but not by another agent', async () => {
    const {driver, runCommand, maya, voicemailId} = await createVoicemailContext();
    const tom = await driver.addAgent({id: 'tom'});

    expect((await runCommand(maya, 'getVoicemailUrl', {voicemailId})).url).toMatch(/^https:/);
    await expect(runCommand(tom, 'getVoicemailUrl', {voicemailId})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('records who handled it', async () => {
    const {workspace, runCommand, maya, voicemailId} = await createVoicemailContext();

    await runCommand(maya, 'setVoicemailHandled', {voicemailId, isHandled: true});

    expect(await workspace.getDocument('voicemails', voicemailId)).toMatchObject({
      isHandled: true,
      handledBy: {userId: 'maya'},
    });
  });
});
