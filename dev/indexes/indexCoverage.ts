import {isEqual} from 'es-toolkit';

export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** The contents of firestore.indexes.json. */
export interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: {queryScope: string; order?: string; arrayConfig?: string}[];
  }[];
}

function listDeclaredIndexes(config: IndexConfig): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({collectionGroup, fieldPath, indexes}) =>
      indexes.map(({queryScope, ...mode}) => ({
        collectionGroup,
        queryScope,
        fields: [{fieldPath, ...mode}],
      })),
  );
  return [...config.indexes, ...singleFieldIndexes];
}

function includesFields(fields: IndexField[], subset: IndexField[]): boolean {
  return subset.every(field => fields.some(candidate => isEqual(candidate, field)));
}

/**
 * Firestore merges indexes that end in the same sort order, so a query is covered if such indexes
 * together hold its equality fields. The emulator's report does not mark where the sort order starts:
 * it is taken to be the first descending field, else the last field.
 */
export function isIndexCovered(required: Index, config: IndexConfig): boolean {
  const descendingIndex = required.fields.findIndex(({order}) => order === 'DESCENDING');
  const sortFieldCount = descendingIndex === -1 ? 1 : required.fields.length - descendingIndex;
  const equalityFields = required.fields.slice(0, -sortFieldCount);

  const usablePrefixes = listDeclaredIndexes(config)
    .filter(
      ({collectionGroup, queryScope, fields}) =>
        collectionGroup === required.collectionGroup &&
        queryScope === required.queryScope &&
        isEqual(fields.slice(-sortFieldCount), required.fields.slice(-sortFieldCount)),
    )
    .map(({fields}) => fields.slice(0, -sortFieldCount))
    .filter(prefix => includesFields(equalityFields, prefix));

  return usablePrefixes.length > 0 && includesFields(usablePrefixes.flat(), equalityFields);
}
