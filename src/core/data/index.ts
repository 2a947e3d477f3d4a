export * from './commandHooks';
export * from './connectionHooks';
export * from './listenerHooks';
export type {QueryResult} from './QueryResult';
export {combineResults} from './QueryResult';
export * from './useAsyncAction';
export * from './useDatabase';
export * from './useOptimisticValue';
export * from './usePagedCollection';
