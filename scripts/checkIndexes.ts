// Checks firestore.indexes.json against the queries that the other test layers have run.
import {isIndexCovered} from '@dev/indexes/indexCoverage';
import {loadRecordedIndexes} from '@dev/indexes/indexUsage';

import indexConfig from '../firestore.indexes.json';

const requiredIndexes = loadRecordedIndexes();
if (requiredIndexes.length === 0) {
  throw new Error('No index usage is recorded: run test:app, test:server and test:e2e first');
}
const missingIndexes = requiredIndexes.filter(index => !isIndexCovered(index, indexConfig));
if (missingIndexes.length > 0) {
  const lines = missingIndexes.map(index => JSON.stringify(index));
  throw new Error(`firestore.indexes.json lacks these indexes:\n${lines.join('\n')}`);
}
console.log(`firestore.indexes.json covers all ${requiredIndexes.length} recorded query shapes`);
