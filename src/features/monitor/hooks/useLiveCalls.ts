import {useCollection, type QueryResult} from '@core/data';
import type {Call} from '@domain';

/** The calls that are with an agent, in no order. Requires a supervisor. */
export function useLiveCalls(): QueryResult<Call[]> {
  return useCollection('calls', {where: [['state', 'in', ['active', 'hold']]]});
}
