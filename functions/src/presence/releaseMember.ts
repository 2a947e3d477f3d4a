import {overrideStatus} from '@domain';

import {dispatchCallEvent} from '../calls';
import type {WorkspaceContext} from '../server';
import {updatePresence} from './updatePresence';

/**
 * Sets a member offline and takes them out of their call, whose caller returns to the queue.
 * Call it before deleting the member's document.
 */
export async function releaseMember(context: WorkspaceContext, userId: string): Promise<void> {
  const member = await updatePresence(context, userId, (user, _hasFreshHeartbeat, now) =>
    overrideStatus(user, 'offline', 'supervisor', now),
  );
  if (member?.activeCallId) {
    await dispatchCallEvent(context, member.activeCallId, {type: 'memberRemoved', userId});
  }
}
