import {inferMissedEvents, isAnswerOverdue, type Call} from '@domain';

import {loadActiveLegs} from './activeLegs';
import type {WorkspaceContext} from '../../server';
import {processCallEvents} from '../effects/runCallEffects';

/**
 * Applies the call's elapsed deadlines and returns true if routing must follow. A leg that seems
 * unanswered is first checked at the carrier, because its leg.answered event may have been lost.
 */
export async function expireCallDeadlines(context: WorkspaceContext, call: Call): Promise<boolean> {
  const now = context.clock.now();
  if (call.nextDeadline === null || call.nextDeadline > now) {
    return false;
  }
  const missedEvents = isAnswerOverdue(call, now)
    ? inferMissedEvents(call, await loadActiveLegs(context), now)
    : [];
  return processCallEvents(context, call.id, [...missedEvents, {type: 'deadlineReached'}]);
}
