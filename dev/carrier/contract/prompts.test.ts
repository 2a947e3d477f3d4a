import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {buildCommand, BUSINESS_NUMBER, startAnsweredCall} from '../testing/testCalls';

describeCarriers('prompts', carrier => {
  /** The 10 characters of this prompt play for 900 ms. */
  function playMenu(legId: string, commandId = 'menu'): Promise<void> {
    const prompt = {text: 'Press one.', gather: {timeoutSeconds: 5}};
    return carrier.telephony.playPrompt(buildCommand({legId, commandId, ...prompt}));
  }

  it('plays a prompt for a time that follows its length', async () => {
    const legId = await startAnsweredCall(carrier);
    await carrier.telephony.playPrompt(buildCommand({legId, text: 'a'.repeat(100)}));

    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([{type: 'prompt.ended', occurredAt: 6300}]);
  });

  it('ends a gather without a digit timeoutSeconds after the prompt', async () => {
    await playMenu(await startAnsweredCall(carrier));

    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([{digit: null, occurredAt: 5900}]);
  });

  it('collects only the first digit of a gather', async () => {
    const legId = await startAnsweredCall(carrier);
    await playMenu(legId);

    await carrier.control.pressDigits(legId, '2');
    await carrier.control.pressDigits(legId, '3');
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([{commandId: 'menu', digit: '2'}]);
  });

  it('answers consecutive gathers from one sequence of digits', async () => {
    const legId = await startAnsweredCall(carrier);
    await playMenu(legId, 'main');

    await carrier.control.pressDigits(legId, '21');
    await playMenu(legId, 'submenu');

    expect(await carrier.takeEvents()).toMatchObject([
      {commandId: 'main', digit: '2'},
      {commandId: 'submenu', digit: '1'},
    ]);
  });

  it('emits no event for a replaced prompt', async () => {
    const legId = await startAnsweredCall(carrier);
    await playMenu(legId, 'first');

    await playMenu(legId, 'second');
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([{commandId: 'second'}]);
  });

  it('emits no event for a stopped prompt', async () => {
    const legId = await startAnsweredCall(carrier);
    await playMenu(legId);

    await carrier.telephony.stopPlayback(buildCommand({legId}));
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toEqual([]);
  });

  it('refuses a prompt on an unanswered leg', async () => {
    const legId = await carrier.control.placeCall({from: null, to: BUSINESS_NUMBER});

    await expect(playMenu(legId)).rejects.toMatchObject({code: 'refused'});
  });

  it('records and transcribes voicemail until maxSeconds', async () => {
    const legId = await startAnsweredCall(carrier);
    await carrier.telephony.recordVoicemail(buildCommand({legId, text: 'Hello', maxSeconds: 10}));
    carrier.clock.advanceTo(2000);

    await carrier.control.speakLine(legId, 'Please call me back');
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.ended', reason: 'command'},
      {kind: 'voicemail', durationMs: 10_000, transcriptText: 'Please call me back'},
    ]);
  });

  it('records no voicemail if the caller hangs up during the greeting', async () => {
    const legId = await startAnsweredCall(carrier);
    await carrier.telephony.recordVoicemail(buildCommand({legId, text: 'Hello', maxSeconds: 10}));

    await carrier.control.hangUp(legId);
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([{type: 'leg.ended'}]);
  });

  it('transcribes speech only while transcription is enabled', async () => {
    const legId = await startAnsweredCall(carrier);
    await carrier.telephony.setTranscription(buildCommand({legId, isEnabled: true}));
    await carrier.control.speakLine(legId, 'My card number is');

    await carrier.telephony.setTranscription(buildCommand({legId, isEnabled: false}));
    await carrier.control.speakLine(legId, '4242 4242');

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'transcript.segment', text: 'My card number is'},
    ]);
  });

  it('plays sent digits to the remote party', async () => {
    const legId = await startAnsweredCall(carrier);

    await carrier.telephony.sendDigits(buildCommand({legId, digits: '12#'}));

    const {heardAudio} = await carrier.control.getLeg(legId);
    expect(heardAudio).toMatchObject([{type: 'digits', text: '12#'}]);
  });
});
