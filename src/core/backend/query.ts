import type {CollectionName} from '@domain';

import type {ReadDocument} from './documents';

type ComparisonOperator = '==' | '!=' | '<' | '<=' | '>' | '>=';
export type FilterOperator = ComparisonOperator | 'in' | 'array-contains' | 'array-contains-any';

type FieldFilter<Path, Value> =
  | readonly [Path, ComparisonOperator, Value]
  | readonly [Path, 'in', readonly Value[]]
  | (Value extends readonly (infer Item)[]
      ? readonly [Path, 'array-contains', Item] | readonly [Path, 'array-contains-any', Item[]]
      : never);

type MapFieldFilter<Prefix extends string, Value> = Value extends readonly unknown[]
  ? never
  : Value extends object
    ? {
        [Field in keyof Value & string]: FieldFilter<`${Prefix}.${Field}`, Value[Field]>;
      }[keyof Value & string]
    : never;

/** Filters a top-level field, or a field of a top-level map by its dotted path. */
type DocumentFilter<Fields> = {
  [Field in keyof Fields & string]:
    FieldFilter<Field, Fields[Field]> | MapFieldFilter<Field, Fields[Field]>;
}[keyof Fields & string];

export type UntypedFilter = readonly [path: string, operator: FilterOperator, value: unknown];

/** A serializable description of a Firestore query, so equal queries share one listener. */
interface QueryDescriptor<Filter extends UntypedFilter> {
  where?: readonly Filter[];
  orderBy?: readonly (readonly [path: Filter[0], direction: 'asc' | 'desc'])[];
  /** The last document's value for each orderBy field. End orderBy with id to break ties. */
  startAfter?: readonly (string | number | boolean | null)[];
  limit?: number;
}

export type QueryFilter<Name extends CollectionName> = Extract<
  DocumentFilter<ReadDocument<Name>>,
  UntypedFilter
>;
export type CollectionQuery<Name extends CollectionName> = QueryDescriptor<QueryFilter<Name>>;
export type UntypedQuery = QueryDescriptor<UntypedFilter>;
