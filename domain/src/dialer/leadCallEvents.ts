import {
  recordLeadAttempt,
  releaseLead,
  type DialerLead,
  type LeadAttemptResult,
} from './dialerLead';
import type {DialerCounters, DialerSettings} from './dialerSession';
import {CommandError} from '../api/CommandError';
import type {Call} from '../calls/call';
import {getHandlings} from '../calls/callSelectors';
import type {EpochMs} from '../common';

/** What one change of a dialer call means for its lead. */
export type LeadCallEvent =
  | {type: 'callCreated'}
  /** The call ended before the agent's audio connected, so the lead's phone never rang. */
  | {type: 'callCancelled'}
  | {type: 'attemptFinished'; result: LeadAttemptResult}
  | {type: 'dispositionChanged'};

function isInFlight({phase}: Call): boolean {
  return phase.name === 'starting' || phase.name === 'dialing' || phase.name === 'awaitingAgent';
}

function isConverted(call: Call | null): boolean {
  return call !== null && getHandlings(call).some(({isConversion}) => isConversion);
}

/** Classifies a call that has stopped ringing and was not abandoned. */
export function getDialResult({answeredAt, endReason}: Call): LeadAttemptResult {
  if (answeredAt !== null) {
    return 'connected';
  }
  return endReason === 'answeringMachine' || endReason === 'busy' || endReason === 'failed'
    ? endReason
    : 'noAnswer';
}

export function getLeadCallEvent(previous: Call | null, next: Call): LeadCallEvent | null {
  if (!previous) {
    return {type: 'callCreated'};
  }
  if (!isInFlight(previous) || isInFlight(next)) {
    return previous.disposition === next.disposition ? null : {type: 'dispositionChanged'};
  }
  if (previous.phase.name === 'starting') {
    return {type: 'callCancelled'};
  }
  // A person who hangs up while waiting for an agent also counts as abandoned.
  const isAbandoned = previous.phase.name === 'awaitingAgent' && next.answeredAt === null;
  return {type: 'attemptFinished', result: isAbandoned ? 'abandoned' : getDialResult(next)};
}

export function getDialerCounterDeltas(previous: Call | null, next: Call): DialerCounters {
  const event = getLeadCallEvent(previous, next);
  const result = event?.type === 'attemptFinished' ? event.result : null;
  return {
    dialed: Number(next.phase.name === 'dialing' && previous?.phase.name !== 'dialing'),
    connected: Number(result === 'connected'),
    abandoned: Number(result === 'abandoned'),
    converted: Number(isConverted(next)) - Number(isConverted(previous)),
  };
}

/** agentId is null for a reservation of the auto dialer. */
export function isLeadReservedFor(lead: DialerLead, agentId: string | null): boolean {
  return lead.state === 'reserved' && lead.agentId === agentId;
}

/** Throws leadUnavailable for a new call without a reservation, so no lead is dialed twice. */
export function applyLeadCallEvent(
  lead: DialerLead,
  event: LeadCallEvent,
  {call, settings, now}: {call: Call; settings: DialerSettings; now: EpochMs},
): DialerLead {
  const {id: callId, agentId, agentName, disposition} = call;
  switch (event.type) {
    case 'callCreated':
      if (!isLeadReservedFor(lead, agentId)) {
        const message = `Lead ${lead.id} is not reserved for agentId ${agentId}`;
        throw new CommandError('leadUnavailable', message);
      }
      return {...lead, state: 'dialing'};
    case 'callCancelled':
      return releaseLead(lead);
    case 'attemptFinished': {
      const attempt = {at: now, result: event.result, callId, agentName, disposition};
      const prediction = event.result === 'connected' ? lead.prediction : null;
      return {...recordLeadAttempt(lead, attempt, settings), prediction};
    }
    case 'dispositionChanged':
      return {
        ...lead,
        prediction: null,
        attempts: lead.attempts.map(attempt =>
          attempt.callId === callId ? {...attempt, disposition} : attempt,
        ),
      };
  }
}
