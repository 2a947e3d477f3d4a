import {sortBy} from 'es-toolkit';

import {joinSegmentTexts, type RuleHit} from './keywordHit';
import type {KeywordSeverity} from './keywordRule';
import {isHitInSegment} from './transcriptChunk';
import {getTranscriptStart, type Speaker, type TranscriptSegment} from './transcriptSegment';
import type {Call} from '../calls/call';
import {getHandlings} from '../calls/callSelectors';
import type {CallHandling} from '../calls/callVisit';
import type {EpochMs} from '../common';

export const ALERT_STATES = ['open', 'acknowledged'] as const;

/** One live hit. It copies what it shows, so it outlasts a change to its rule. */
export interface Alert extends Pick<Call, 'contactName' | 'customerPhone'> {
  id: string;
  callId: string;
  ruleId: string;
  raisedAt: EpochMs;
  state: (typeof ALERT_STATES)[number];
  acknowledgedBy: {userId: string; name: string; at: EpochMs} | null;
  phrase: string;
  severity: KeywordSeverity;
  advice: string;
  speaker: Speaker;
  startMs: number;
  /** The text of the segments that contain the phrase. */
  excerpt: string;
  /** The agent who had the call when the phrase was spoken, and the only one in participantIds. */
  agentId: string;
  agentName: string;
  participantIds: string[];
}

/** Returns the handling that was the call's latest at a segment's startMs. */
export function getHandlingAt(call: Call, startMs: number): CallHandling {
  const at = getTranscriptStart(call) + startMs;
  const handlings = getHandlings(call);
  const handling = handlings.filter(({startedAt}) => startedAt <= at).at(-1) ?? handlings[0];
  if (!handling) {
    throw new Error(`Call ${call.id} has a segment at startMs=${startMs} but no handling`);
  }
  return handling;
}

export function createAlert(
  {rule, hit}: RuleHit,
  source: {id: string; call: Call; segments: TranscriptSegment[]; raisedAt: EpochMs},
): Alert {
  const {id, call, segments, raisedAt} = source;
  const {agentId, agentName} = getHandlingAt(call, hit.startMs);
  const hitSegments = segments.filter(segment => isHitInSegment(hit, segment));
  return {
    id,
    callId: call.id,
    ruleId: rule.id,
    raisedAt,
    state: 'open',
    acknowledgedBy: null,
    phrase: rule.phrase,
    severity: rule.severity,
    advice: rule.advice,
    speaker: hit.speaker,
    startMs: hit.startMs,
    excerpt: joinSegmentTexts(sortBy(hitSegments, ['startMs'])),
    agentId,
    agentName,
    participantIds: [agentId],
    contactName: call.contactName,
    customerPhone: call.customerPhone,
  };
}
