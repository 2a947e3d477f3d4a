import {buildKeywordRule} from '@dev/builders/supervision';
import {createSpeechTestContext} from '@dev/testing/createSpeechTestContext';
import {ANALYSIS_DELAY_MS, MINUTE_MS} from '@domain';

type SpeechTestContext = Awaited<ReturnType<typeof createSpeechTestContext>>;

async function endAndAnalyzeCall({advanceClock, callId, driver, maya}: SpeechTestContext) {
  await driver.endCall(maya, callId);
  await advanceClock(ANALYSIS_DELAY_MS);
}

it('stores the transcript, sentiment and score of an ended call', async () => {
  const context = await createSpeechTestContext();
  const {callId, driver, speakLine, workspace} = context;
  await speakLine('agent', 'Hello, I guarantee it.');
  await speakLine('customer', 'That is wonderful, I love it.');
  await speakLine('agent', 'Have a good day.');

  await endAndAnalyzeCall(context);

  expect(await workspace.getDocument('transcripts', callId)).toMatchObject({
    participantIds: ['maya'],
    segments: [{speaker: 'agent'}, {speaker: 'customer'}, {speaker: 'agent'}],
    keywordHits: [{keyword: 'guarantee', startMs: 0}],
    sentiment: 'positive',
  });
  expect(await driver.getCall(callId)).toMatchObject({
    transcriptId: callId,
    qaScore: 85,
    flagged: false,
  });
  expect(await workspace.listDocuments('qualityRecords')).toMatchObject([
    {agentId: 'maya', score: 85},
  ]);
});

it('stores a transcript without scores on a plan without speechAnalytics', async () => {
  const context = await createSpeechTestContext({plan: {features: ['monitoring']}});
  await context.speakLine('agent', 'Yes?');
  await context.speakLine('customer', 'This is terrible.');

  await endAndAnalyzeCall(context);

  expect(await context.workspace.listDocuments('transcripts')).toMatchObject([
    {segments: [{text: 'Yes?'}, {sentimentScore: null}], sentiment: null, quality: null},
  ]);
});

it('adds a segment that arrives after the analysis', async () => {
  const context = await createSpeechTestContext();
  await context.speakLine('agent', 'Hello.');
  const lateEvent = context.buildSegmentEvent('Goodbye.');
  await endAndAnalyzeCall(context);

  await context.server.handleTelephonyEvents([lateEvent]);
  await context.advanceClock(ANALYSIS_DELAY_MS);

  expect(await context.workspace.listDocuments('transcripts')).toMatchObject([
    {segments: [{text: 'Hello.'}, {text: 'Goodbye.'}]},
  ]);
});

it('does not restore a flag that a supervisor removed', async () => {
  const context = await createSpeechTestContext({
    rules: [buildKeywordRule({severity: 'critical'})],
  });
  const {callId, driver, server} = context;
  const event = context.buildSegmentEvent('I guarantee it.');
  await server.handleTelephonyEvents([event]);
  await endAndAnalyzeCall(context);
  expect((await driver.getCall(callId)).flagged).toBe(true);

  await context.runCommand(context.sofia, 'setCallFlagged', {callId, isFlagged: false});
  await server.handleTelephonyEvents([event]);
  await context.advanceClock(ANALYSIS_DELAY_MS);

  expect((await driver.getCall(callId)).flagged).toBe(false);
});

it('recovers an analysis whose timer was lost', async () => {
  const {advanceClock, callId, driver, maya, pendingTimers, server, workspace} =
    await createSpeechTestContext();
  await driver.endCall(maya, callId);
  pendingTimers.length = 0;
  await advanceClock(MINUTE_MS + ANALYSIS_DELAY_MS);

  await server.reconcileState();
  await advanceClock(0);

  expect((await driver.getCall(callId)).transcriptId).toBe(callId);
  expect(await workspace.listDocuments('pendingAnalyses')).toEqual([]);
});

it('refuses to let an agent change the flag', async () => {
  const {callId, maya, runCommand} = await createSpeechTestContext();

  await expect(
    runCommand(maya, 'setCallFlagged', {callId, isFlagged: false}),
  ).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
