import {isIndexCovered, type Index} from './indexCoverage';

function buildHistoryIndex(...equalityPaths: string[]): Index {
  const fields = equalityPaths.map(fieldPath => ({fieldPath, order: 'ASCENDING'}));
  return {
    collectionGroup: 'calls',
    queryScope: 'COLLECTION',
    fields: [...fields, {fieldPath: 'startedAt', order: 'DESCENDING'}],
  };
}

function isCoveredBy(required: Index, ...indexes: Index[]): boolean {
  return isIndexCovered(required, {indexes, fieldOverrides: []});
}

it('accepts indexes that merge into the required one', () => {
  expect(
    isCoveredBy(
      buildHistoryIndex('agentId', 'flagged'),
      buildHistoryIndex('agentId'),
      buildHistoryIndex('flagged'),
    ),
  ).toBe(true);
});

it('rejects indexes that lack an equality field', () => {
  expect(isCoveredBy(buildHistoryIndex('agentId', 'flagged'), buildHistoryIndex('agentId'))).toBe(
    false,
  );
});

it('rejects an index with an extra equality field', () => {
  expect(isCoveredBy(buildHistoryIndex('agentId'), buildHistoryIndex('agentId', 'flagged'))).toBe(
    false,
  );
});

it('rejects an index with another query scope', () => {
  const index = buildHistoryIndex('agentId');

  expect(isCoveredBy({...index, queryScope: 'COLLECTION_GROUP'}, index)).toBe(false);
});
