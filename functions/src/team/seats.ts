import {CommandError, type Plan} from '@domain';

import {getCollection, type WorkspaceScope} from '../server';

export async function countMembers(scope: WorkspaceScope): Promise<number> {
  return (await getCollection(scope, 'users').count().get()).data().count;
}

/** Call it inside the changeRoutingConfig that takes the seat. */
export function assertSeatAvailable(usedSeatCount: number, {limits}: Plan): void {
  if (usedSeatCount >= limits.seatCount) {
    const message = `usedSeatCount ${usedSeatCount} reached limit ${limits.seatCount}`;
    throw new CommandError('seatLimitReached', message);
  }
}
