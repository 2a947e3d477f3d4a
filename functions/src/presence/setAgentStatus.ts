import {CommandError, isAgentIdle, overrideStatus} from '@domain';

import {routeWaitingCalls} from '../routing';
import type {CommandHandler} from '../server';
import {updatePresence} from './updatePresence';

export const setAgentStatus: CommandHandler<'setAgentStatus'> = async (
  context,
  {userId, status},
) => {
  const agent = await updatePresence(context, userId, (user, hasFreshHeartbeat, now) => {
    if (!hasFreshHeartbeat && status !== 'offline') {
      const message = `Status ${status} requires a fresh heartbeat from user ${userId}`;
      throw new CommandError('agentUnreachable', message, {name: user.name});
    }
    return overrideStatus(user, status, 'supervisor', now);
  });
  if (!agent) {
    throw new CommandError('notFound', `User ${userId} is not in workspace ${context.workspaceId}`);
  }
  if (isAgentIdle(agent)) {
    await routeWaitingCalls(context);
  }
};
