import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {BUSINESS_NUMBER, startAnsweredCall, startRecordedCall} from '../testing/testCalls';

describeCarriers('recovery from lost events', carrier => {
  it('lists no recording while the leg is active', async () => {
    const legId = await startRecordedCall(carrier);

    expect(await carrier.telephony.listRecordings({legId})).toEqual({
      recordings: [],
      isComplete: false,
    });
  });

  it('lists the recording of an ended leg', async () => {
    const legId = await startRecordedCall(carrier);
    carrier.clock.advanceTo(2000);

    await carrier.control.hangUp(legId);

    expect(await carrier.telephony.listRecordings({legId})).toMatchObject({
      recordings: [{kind: 'call', durationMs: 2000}],
      isComplete: true,
    });
  });

  it('lists as missed only the ended legs that received no command', async () => {
    await carrier.control.hangUp(await startAnsweredCall(carrier));
    await carrier.control.placeCall({from: null, to: BUSINESS_NUMBER});
    const legId = await carrier.control.placeCall({from: null, to: BUSINESS_NUMBER});

    await carrier.control.hangUp(legId);

    expect(await carrier.telephony.listMissedLegs({endedSince: 0})).toMatchObject([{legId}]);
  });
});
