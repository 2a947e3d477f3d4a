import {assertBelowLimit, type Plan} from '@domain';

import {countDocuments, getCollection, type WorkspaceScope} from '../server';

export function countMembers(scope: WorkspaceScope): Promise<number> {
  return countDocuments(getCollection(scope, 'users'));
}

/** Call it inside the changeRoutingConfig that takes the seat. */
export function assertSeatAvailable(usedSeatCount: number, {limits}: Plan): void {
  assertBelowLimit('seatLimitReached', usedSeatCount, limits.seatCount);
}
