import type {Call} from './call';
import {getHandlings} from './callSelectors';
import type {LastCallSummary} from '../contacts/contact';

/** Describes the call's latest finished conversation. Returns null if it has none. */
export function getLastCallSummary(call: Call): LastCallSummary | null {
  const handling = getHandlings(call)
    .filter(({endedAt}) => endedAt !== null)
    .at(-1);
  if (!handling) {
    return null;
  }
  const {startedAt: at, agentId, agentName, disposition} = handling;
  const {id: callId, queueName, durationSeconds} = call;
  return {callId, at, agentId, agentName, queueName, durationSeconds, disposition};
}
