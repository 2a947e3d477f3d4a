// Checks firestore.indexes.json against the queries that the other test layers have run.
import {isIndexCovered, type Index} from '@dev/indexes/indexCoverage';
import {loadRecordedIndexes} from '@dev/indexes/indexUsage';

import indexConfig from '../firestore.indexes.json';

/** The emulator reports these too, but single-field indexes serve a query of equality filters. */
const EQUALITY_ONLY_QUERIES = [
  'alerts: callId, participantIds',
  'callbacks: queueId, state',
  'campaigns: senderNumberId, state',
  'dialerLeads: sessionId, state',
  'messages: campaignId, hasOptOut',
  'messages: campaignId, hasReply',
  'messages: campaignId, state',
];

function needsDeclaredIndex({collectionGroup, fields}: Index): boolean {
  const fieldPaths = fields.map(({fieldPath}) => fieldPath);
  return !EQUALITY_ONLY_QUERIES.includes(`${collectionGroup}: ${fieldPaths.join(', ')}`);
}

const requiredIndexes = loadRecordedIndexes().filter(needsDeclaredIndex);
if (requiredIndexes.length === 0) {
  throw new Error('No index usage is recorded: run test:app, test:server and test:e2e first');
}
const missingIndexes = requiredIndexes.filter(index => !isIndexCovered(index, indexConfig));
if (missingIndexes.length > 0) {
  const lines = missingIndexes.map(index => JSON.stringify(index));
  throw new Error(`firestore.indexes.json lacks these indexes:\n${lines.join('\n')}`);
}
console.log(`firestore.indexes.json covers all ${requiredIndexes.length} recorded query shapes`);
