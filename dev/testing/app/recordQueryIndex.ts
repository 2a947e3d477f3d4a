import {partition, uniqBy} from 'es-toolkit';

import type {UntypedQuery} from '@core/backend';

import {recordIndexes} from '../../indexes/indexUsage';

const RANGE_OPERATORS = ['!=', '<', '<=', '>', '>='];
const ORDERS = {asc: 'ASCENDING', desc: 'DESCENDING'};

/** Records the composite index that Firestore would need for the query, if it needs one. */
export function recordQueryIndex(path: string, {where = [], orderBy = []}: UntypedQuery): void {
  const [rangeFilters, equalityFilters] = partition(where, ([, operator]) =>
    RANGE_OPERATORS.includes(operator),
  );
  const sortFields = uniqBy(
    [
      ...orderBy.map(([fieldPath, direction]) => ({fieldPath, order: ORDERS[direction]})),
      ...rangeFilters.map(([fieldPath]) => ({fieldPath, order: ORDERS.asc})),
    ],
    ({fieldPath}) => fieldPath,
  );
  const equalityFields = equalityFilters.map(([fieldPath, operator]) =>
    operator.startsWith('array-contains')
      ? {fieldPath, arrayConfig: 'CONTAINS'}
      : {fieldPath, order: ORDERS.asc},
  );

  const fields = [...equalityFields, ...sortFields];
  if (sortFields.length > 0 && fields.length > 1) {
    recordIndexes([{collectionGroup: path.split('/').at(-1)!, queryScope: 'COLLECTION', fields}]);
  }
}
