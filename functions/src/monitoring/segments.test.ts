import {buildKeywordRule} from '@dev/builders/supervision';
import {TEST_TIME} from '@dev/builders/workspace';
import {createSpeechTestContext} from '@dev/testing/createSpeechTestContext';
import {mergeTranscriptContents, MINUTE_MS} from '@domain';

describe('alerts', () => {
  it('opens an alert for the agent who says a live phrase', async () => {
    const {callId, speakLine, workspace} = await createSpeechTestContext();

    await speakLine('agent', 'I guarantee it.');

    expect(await workspace.listDocuments('alerts')).toMatchObject([
      {
        callId,
        ruleId: 'guarantee',
        state: 'open',
        excerpt: 'I guarantee it.',
        participantIds: ['maya'],
      },
    ]);
  });

  it('opens one alert for each occurrence, and none for later segments', async () => {
    const {speakLine, workspace} = await createSpeechTestContext();

    await speakLine('agent', 'I guarantee it.');
    await speakLine('agent', 'A real guarantee.');
    await speakLine('agent', 'Shall we start?');

    expect(await workspace.listDocuments('alerts')).toHaveLength(2);
  });

  it.each([
    ['a rule without liveAlert', {rules: [buildKeywordRule({liveAlert: false})]}],
    ['a plan without monitoring', {plan: {features: ['speechAnalytics' as const]}}],
  ])('stores the hit without an alert for %s', async (_description, options) => {
    const {speakLine, workspace} = await createSpeechTestContext(options);

    await speakLine('agent', 'I guarantee it.');

    const chunks = await workspace.listDocuments('transcriptChunks');
    expect(mergeTranscriptContents(chunks).keywordHits).toHaveLength(1);
    expect(await workspace.listDocuments('alerts')).toEqual([]);
  });

  it('opens one alert for concurrent and repeated deliveries of a segment', async () => {
    const {buildSegmentEvent, server, workspace} = await createSpeechTestContext();
    const event = buildSegmentEvent('I guarantee it.');

    await Promise.all([
      server.handleTelephonyEvents([event]),
      server.handleTelephonyEvents([event, event]),
    ]);

    expect(await workspace.listDocuments('alerts')).toHaveLength(1);
  });
});

describe('a phrase whose segments lie in different chunks', () => {
  async function createSplitPhrase() {
    const context = await createSpeechTestContext({
      rules: [buildKeywordRule({phrase: 'money back'})],
    });
    const startedAt = TEST_TIME + MINUTE_MS;
    const first = context.buildSegmentEvent('You get your money', {startedAt: startedAt - 1000});
    const second = context.buildSegmentEvent('back today.', {startedAt});
    return {...context, first, second};
  }

  it('opens one alert if they arrive reversed and twice', async () => {
    const {first, second, server, workspace} = await createSplitPhrase();

    for (const event of [second, first, second, first]) {
      await server.handleTelephonyEvents([event]);
    }

    expect(await workspace.listDocuments('alerts')).toMatchObject([
      {excerpt: 'You get your money back today.'},
    ]);
  });

  it('opens one alert if they arrive at the same time', async () => {
    const {first, second, server, workspace} = await createSplitPhrase();

    await Promise.all([first, second].map(event => server.handleTelephonyEvents([event])));

    expect(await workspace.listDocuments('alerts')).toHaveLength(1);
  });
});

describe('speech that is not stored', () => {
  it('drops a segment that started during a pause', async () => {
    const context = await createSpeechTestContext();
    const {callId, maya, server, workspace} = context;
    await context.runCommand(maya, 'setRecordingPaused', {callId, isPaused: true});
    await context.advanceClock(100);

    await server.handleTelephonyEvents([context.buildSegmentEvent('4111 1111 1111 1111')]);

    expect(await workspace.listDocuments('transcriptChunks')).toEqual([]);
  });

  it('keeps barge and drops whisper', async () => {
    const context = await createSpeechTestContext();
    const {buildSegmentEvent, callId, runCommand, sofia} = context;
    const session = await runCommand(sofia, 'startMonitoring', {callId, mode: 'barge'});
    const legId = await context.driver.connectAudio(session);
    const bargeEvent = buildSegmentEvent('This is the supervisor.', {legId});
    await runCommand(sofia, 'setMonitorMode', {callId, mode: 'whisper'});
    await context.advanceClock(100);

    await context.server.handleTelephonyEvents([
      bargeEvent,
      buildSegmentEvent('Offer less.', {legId}),
    ]);

    expect(await context.workspace.listDocuments('transcriptChunks')).toMatchObject([
      {segments: [{speaker: 'supervisor', userId: 'sofia', text: 'This is the supervisor.'}]},
    ]);
  });

  it('ignores segments of an unknown call or leg', async () => {
    const {buildSegmentEvent, server, workspace} = await createSpeechTestContext();

    await server.handleTelephonyEvents([
      buildSegmentEvent('guarantee', {clientReference: null}),
      buildSegmentEvent('guarantee', {clientReference: `${workspace.workspaceId}/unknown`}),
      buildSegmentEvent('guarantee', {legId: 'unknown'}),
    ]);

    expect(await workspace.listDocuments('transcriptChunks')).toEqual([]);
  });
});
