import {chunk, memoize} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';

import {
  analyzeCall,
  createAlert,
  createRuleMatcher,
  getHandlingAt,
  getTranscriptStart,
  MINUTE_MS,
  type Alert,
  type Call,
  type ReviewComment,
  type TranscriptSegment,
} from '@domain';
import {scoreSentiment} from '@functions/monitoring/scoreSentiment';
import {addAnalysisWrites} from '@functions/review/runAnalysis';

import {storeKeywordRules} from '../../builders/storeKeywordRules';
import {NORTHWIND_KEYWORD_RULES} from '../northwind/keywordRules';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

const CALLS_PER_BATCH = 50;
const OPEN_ALERT_COUNT = 3;
const SUPERVISOR = {userId: 'sofia', name: 'Sofia Marchetti'};

const COMMENTS_BY_RULE_ID: Record<string, string> = {
  guarantee: 'Great energy here. Next time offer the trial instead of a promise.',
  nothingICanDo: 'Let’s go through this one together. A callback would have kept them on side.',
};

const findRuleHits = createRuleMatcher(NORTHWIND_KEYWORD_RULES);
const scoreRepeatedLine = memoize(scoreSentiment);

function createSegments(context: SeedContext, call: Call): Promise<TranscriptSegment[]> {
  const lines = context.recordingsByCallId.get(call.id)?.segments ?? [];
  return Promise.all(
    lines.map(async (line, index): Promise<TranscriptSegment> => {
      const segment = {...line, id: `segment-${index}`, userId: null, sentimentScore: null};
      return line.speaker === 'customer'
        ? {...segment, speaker: 'customer', sentimentScore: await scoreRepeatedLine(line.text)}
        : {...segment, speaker: 'agent', userId: getHandlingAt(call, line.startMs).agentId};
    }),
  );
}

async function reviewCall(context: SeedContext, call: Call) {
  const segments = await createSegments(context, call);
  const ruleHits = findRuleHits(segments);
  const keywordHits = ruleHits.map(({hit}) => hit);
  const alerts = ruleHits
    .filter(({rule}) => rule.liveAlert)
    .map((ruleHit, index) => {
      const raisedAt = getTranscriptStart(call) + ruleHit.hit.startMs;
      return createAlert(ruleHit, {id: `${call.id}_${index}`, call, segments, raisedAt});
    });
  return {alerts, analysis: analyzeCall(call, {segments, keywordHits}, {hasSpeechAnalytics: true})};
}

function acknowledgeAlert(alert: Alert): Alert {
  const acknowledgedBy = {...SUPERVISOR, at: alert.raisedAt + MINUTE_MS};
  return {...alert, state: 'acknowledged', acknowledgedBy};
}

function createComments({now}: SeedContext, alerts: Alert[]): ReviewComment[] {
  return alerts.flatMap(({id, callId, ruleId, startMs, raisedAt}) => {
    const text = COMMENTS_BY_RULE_ID[ruleId];
    const author = {authorId: SUPERVISOR.userId, authorName: SUPERVISOR.name};
    const createdAt = Timestamp.fromMillis(Math.min(now, raisedAt + 20 * MINUTE_MS));
    return text ? {id, callId, ...author, text, positionMs: startMs, createdAt} : [];
  });
}

export async function seedSupervision(context: SeedContext): Promise<void> {
  const calls = context.calls.filter(({hasRecording}) => hasRecording);
  const reviews = await Promise.all(calls.map(call => reviewCall(context, call)));
  const alerts = reviews.flatMap(review => review.alerts);

  await Promise.all([
    storeKeywordRules(context, NORTHWIND_KEYWORD_RULES),
    writeDocuments(context, 'reviewComments', createComments(context, alerts)),
    writeDocuments(context, 'alerts', [
      ...alerts.slice(0, -OPEN_ALERT_COUNT).map(acknowledgeAlert),
      ...alerts.slice(-OPEN_ALERT_COUNT),
    ]),
    ...chunk(reviews, CALLS_PER_BATCH).map(batchReviews => {
      const batch = context.firestore.batch();
      batchReviews.forEach(({analysis}) => addAnalysisWrites(context, batch, analysis));
      return batch.commit();
    }),
  ]);
}
