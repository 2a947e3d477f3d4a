import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {buildCommand, startRecordedCall} from '../testing/testCalls';

describeCarriers('deleteRecording', carrier => {
  async function createRecording() {
    const legId = await startRecordedCall(carrier);
    await carrier.control.hangUp(legId);
    const {recordings} = await carrier.telephony.listRecordings({legId});
    return {legId, recordingId: recordings[0]!.recordingId};
  }

  it('leaves the recording without a URL', async () => {
    const {recordingId} = await createRecording();

    await carrier.telephony.deleteRecording(buildCommand({recordingId}));

    await expect(carrier.telephony.getRecordingUrl({recordingId})).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('removes the recording from the complete list of its leg', async () => {
    const {legId, recordingId} = await createRecording();

    await carrier.telephony.deleteRecording(buildCommand({recordingId}));

    expect(await carrier.telephony.listRecordings({legId})).toEqual({
      recordings: [],
      isComplete: true,
    });
  });

  it('succeeds for an unknown recordingId', async () => {
    const request = carrier.telephony.deleteRecording(buildCommand({recordingId: 'unknown'}));

    await expect(request).resolves.toBeUndefined();
  });
});
