import type {ServerFeature} from '../server';
import {HEARTBEAT_TIMER_NAME, reconcilePresence} from './reconcilePresence';
import {refreshPresence} from './refreshPresence';
import {setAgentStatus} from './setAgentStatus';

export {refreshPresence};
export {releaseMember} from './releaseMember';

export const presenceFeature: ServerFeature = {
  commandHandlers: {
    resumePresence: context => refreshPresence(context, context.member.id),
    setAgentStatus,
  },
  timerHandlers: {[HEARTBEAT_TIMER_NAME]: refreshPresence},
  triggerHandlers: {requestedStatusChanged: refreshPresence},
  reconcileState: reconcilePresence,
};
