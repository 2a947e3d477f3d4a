import {range} from 'es-toolkit';

import {
  analyzeCall,
  createKeywordRule,
  createRuleMatcher,
  SECOND_MS,
  type Alert,
  type Call,
  type CallAnalysis,
  type KeywordRule,
  type TranscriptContent,
  type TranscriptSegment,
} from '@domain';

import {buildWrapUpCall} from './calls';
import {TEST_TIME} from './workspace';

const SEGMENT_INTERVAL_MS = 5 * SECOND_MS;

export function buildKeywordRule({id = 'guarantee', ...fields}: Partial<KeywordRule> = {}) {
  return createKeywordRule(id, {
    phrase: 'guarantee',
    severity: 'warning',
    speaker: 'anyone',
    liveAlert: true,
    advice: 'Avoid promising results. Offer the trial.',
    ...fields,
  });
}

/** The speaker is Maya Okafor, unless it is the customer. */
export function buildSegment(overrides: Partial<TranscriptSegment> = {}): TranscriptSegment {
  const {speaker = 'agent', startMs = 0} = overrides;
  return {
    id: `${speaker}-${startMs}`,
    speaker,
    userId: speaker === 'customer' ? null : 'maya',
    startMs,
    durationMs: 3 * SECOND_MS,
    text: 'Hello',
    sentimentScore: null,
    ...overrides,
  };
}

/** The agent speaks the lines at even indexes. The lines start 5 s apart. */
export function buildConversation(
  lines: string[],
  rules = [buildKeywordRule()],
): TranscriptContent {
  const segments = lines.map((text, index) =>
    buildSegment({
      text,
      speaker: index % 2 === 0 ? 'agent' : 'customer',
      startMs: index * SEGMENT_INTERVAL_MS,
    }),
  );
  return {segments, keywordHits: createRuleMatcher(rules)(segments).map(({hit}) => hit)};
}

/** A resolved 60 s call that ended at TEST_TIME, with its recording. */
export function buildRecordedCall(overrides: Partial<Call> = {}): Call {
  const call = buildWrapUpCall({id: overrides.id ?? 'call-1'});
  const waveform = range(60).map(index => (index % 5) / 5);
  return {
    ...call,
    state: 'ended',
    disposition: 'resolved',
    recordingState: 'ready',
    hasRecording: true,
    recording: {id: 'recording-1', startedAt: call.startedAt, durationMs: 60_000, waveform},
    ...overrides,
  };
}

export function buildAnalysis(
  content: TranscriptContent,
  call = buildRecordedCall(),
): CallAnalysis {
  return analyzeCall(call, content, {hasSpeechAnalytics: true});
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const {id: ruleId, phrase, severity, advice} = buildKeywordRule();
  return {
    id: 'alert-1',
    callId: 'call-1',
    ruleId,
    raisedAt: TEST_TIME,
    state: 'open',
    acknowledgedBy: null,
    phrase,
    severity,
    advice,
    speaker: 'agent',
    startMs: 10 * SECOND_MS,
    excerpt: 'I guarantee you’ll see it in a week.',
    agentId: 'maya',
    agentName: 'Maya Okafor',
    participantIds: [overrides.agentId ?? 'maya'],
    contactName: 'Lena Weber',
    customerPhone: '+491713920012',
    ...overrides,
  };
}
