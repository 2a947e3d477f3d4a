import {isEqual} from 'es-toolkit';
import {get} from 'es-toolkit/compat';

import type {DocumentFields, FilterOperator, UntypedQuery} from '@core/backend';

type Predicate = (fieldValue: unknown, operand: unknown) => boolean;

/** Null sorts before every other value, as in Firestore. */
function compareValues(left: unknown, right: unknown): number {
  if (left === right) {
    return 0;
  }
  return left === null || (right !== null && (left as number) < (right as number)) ? -1 : 1;
}

/** A range filter matches only values of the operand's type. */
function createRangePredicate(acceptedOrders: number[]): Predicate {
  return (fieldValue, operand) =>
    typeof fieldValue === typeof operand &&
    acceptedOrders.includes(compareValues(fieldValue, operand));
}

function containsValue(list: unknown, value: unknown): boolean {
  return Array.isArray(list) && list.some(item => isEqual(item, value));
}

const PREDICATES: Record<FilterOperator, Predicate> = {
  '==': isEqual,
  '!=': (fieldValue, operand) => fieldValue !== null && !isEqual(fieldValue, operand),
  '<': createRangePredicate([-1]),
  '<=': createRangePredicate([-1, 0]),
  '>': createRangePredicate([1]),
  '>=': createRangePredicate([0, 1]),
  in: (fieldValue, operand) => containsValue(operand, fieldValue),
  'array-contains': containsValue,
  'array-contains-any': (fieldValue, operand) =>
    (operand as unknown[]).some(item => containsValue(fieldValue, item)),
};

export function runQuery(
  documents: DocumentFields[],
  {where = [], orderBy = [], startAfter, limit}: UntypedQuery,
): DocumentFields[] {
  const getSortKey = (document: DocumentFields) => orderBy.map(([path]) => get(document, path));

  function compareSortKeys(left: readonly unknown[], right: readonly unknown[]): number {
    const orders = orderBy.map(
      ([, direction], index) =>
        compareValues(left[index], right[index]) * (direction === 'asc' ? 1 : -1),
    );
    return orders.find(order => order !== 0) ?? 0;
  }

  function matchesQuery(document: DocumentFields): boolean {
    return (
      [...where, ...orderBy].every(([path]) => get(document, path) !== undefined) &&
      where.every(([path, operator, value]) => PREDICATES[operator](get(document, path), value)) &&
      (!startAfter || compareSortKeys(getSortKey(document), startAfter) > 0)
    );
  }

  return documents
    .filter(matchesQuery)
    .sort((left, right) => compareSortKeys(getSortKey(left), getSortKey(right)))
    .slice(0, limit);
}
