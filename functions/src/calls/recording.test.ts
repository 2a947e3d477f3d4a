import {createQueueTestContext} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

describe('recording', () => {
  it('plays the notice before the answer and records from the answer', async () => {
    const {driver, carrier, maya} = await createQueueTestContext();

    const callId = await driver.receiveCall();
    expect(carrier.getLeg(callId)).toMatchObject({
      promptText: 'This call may be recorded.',
      recordingState: null,
    });

    await driver.answerCall(maya, callId);
    expect(carrier.getLeg(callId)).toMatchObject({
      recordingState: 'recording',
      isTranscribing: true,
    });
  });

  it('pauses the transcript of both sides with the recording', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);

    await runCommand(maya, 'setRecordingPaused', {callId, isPaused: true});

    expect(carrier.listLegs()).toMatchObject([
      {kind: 'incoming', recordingState: 'paused', isTranscribing: false},
      {kind: 'app', isTranscribing: false},
    ]);
  });

  it('leaves a gap between recordingSpans for a pause', async () => {
    const {driver, runCommand, advanceClock, clock, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);
    const pausedAt = clock.now();

    await runCommand(maya, 'setRecordingPaused', {callId, isPaused: true});
    await advanceClock(10 * SECOND_MS);
    await runCommand(maya, 'setRecordingPaused', {callId, isPaused: false});

    expect((await driver.getCall(callId)).recordingSpans).toMatchObject([
      {endedAt: pausedAt},
      {startedAt: pausedAt + 10_000, endedAt: null},
    ]);
  });

  it('is stored on the call when the carrier reports it', async () => {
    const {driver, maya} = await createQueueTestContext();

    const callId = await driver.completeCall(maya, {talkSeconds: 3});

    expect(await driver.getCall(callId)).toMatchObject({
      hasRecording: true,
      recordingState: 'ready',
      recording: {durationMs: 3000},
    });
  });

  it('is played by its agent but not by another agent', async () => {
    const {driver, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.completeCall(maya, {talkSeconds: 1});
    const tom = await driver.addAgent({id: 'tom'});

    expect((await runCommand(maya, 'getCallRecordingUrl', {callId})).url).toMatch(/^https:/);
    await expect(runCommand(tom, 'getCallRecordingUrl', {callId})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('has no URL before the call ends', async () => {
    const {driver, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);

    await expect(runCommand(maya, 'getCallRecordingUrl', {callId})).rejects.toMatchObject({
      code: 'recordingUnavailable',
    });
  });

  it('has no URL once the carrier has deleted it', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.completeCall(maya, {talkSeconds: 1});
    carrier.failNextCommand({name: 'getRecordingUrl', code: 'notFound'});

    await expect(runCommand(maya, 'getCallRecordingUrl', {callId})).rejects.toMatchObject({
      code: 'recordingUnavailable',
    });
  });
});

describe('a call with recording disabled', () => {
  const settings = {recording: {isEnabled: false, playsNotice: true}};

  it('is transcribed after a notice', async () => {
    const {driver, carrier, maya} = await createQueueTestContext({settings});

    const callId = await driver.connectCall(maya);

    expect(await driver.listPrompts(callId)).toEqual([
      'This call may be transcribed and monitored.',
    ]);
    expect(carrier.getLeg(callId)).toMatchObject({recordingState: null, isTranscribing: true});
  });

  it('pauses its transcript without starting a recording', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext({settings});
    const callId = await driver.connectCall(maya);

    await runCommand(maya, 'setRecordingPaused', {callId, isPaused: true});

    expect(carrier.getLeg(callId)).toMatchObject({recordingState: null, isTranscribing: false});
  });

  it('awaits no recording once it has ended', async () => {
    const {driver, maya} = await createQueueTestContext({settings});

    const callId = await driver.completeCall(maya);

    expect(await driver.getCall(callId)).toMatchObject({
      recordingState: 'off',
      awaitsRecording: false,
    });
  });

  it('has no notice or transcript on a plan that uses no transcripts', async () => {
    const {driver, carrier, maya} = await createQueueTestContext({settings, plan: {features: []}});

    const callId = await driver.connectCall(maya);

    expect(await driver.listPrompts(callId)).toEqual([]);
    expect(carrier.getLeg(callId).isTranscribing).toBe(false);
  });
});
