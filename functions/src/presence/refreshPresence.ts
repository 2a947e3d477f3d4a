import {isAgentIdle} from '@domain';

import {routeWaitingCalls} from '../routing';
import type {DocumentHandler} from '../server';
import {syncPresence} from './updatePresence';

export const refreshPresence: DocumentHandler = async (context, userId) => {
  const user = await syncPresence(context, userId);
  if (user && isAgentIdle(user)) {
    await routeWaitingCalls(context);
  }
};
