import {compact, sumBy, uniq} from 'es-toolkit';

import {getNextDeadline} from './deadlines';
import type {Call, CallState} from '../call';
import {getHandlings, isSpanOpen} from '../callSelectors';

function getEndedState(call: Call): CallState {
  if (getHandlings(call).some(({wrapUpDeadline}) => wrapUpDeadline !== null)) {
    return 'wrapup';
  }
  if (call.answeredAt !== null) {
    return 'ended';
  }
  return call.endReason === 'failed' ? 'failed' : 'missed';
}

function getCallState(call: Call): CallState {
  switch (call.phase.name) {
    case 'queued':
      return call.offer ? 'ringing' : 'queued';
    case 'connected':
      return call.holdSpans.some(isSpanOpen) ? 'hold' : 'active';
    case 'ended':
      return getEndedState(call);
    default:
      return 'ringing';
  }
}

function getWaitSeconds({visits}: Call): number {
  const answeredIndex = visits.findIndex(({outcome}) => outcome === 'answered');
  const countedVisits = answeredIndex >= 0 ? visits.slice(0, answeredIndex + 1) : visits;
  return sumBy(countedVisits, ({waitSeconds}) => waitSeconds ?? 0);
}

/** Recomputes the fields that summarize the rest of the call. No other step writes them. */
export function deriveCallFields(call: Call): Call {
  const handlings = getHandlings(call);
  const handlerIds = handlings.map(({agentId}) => agentId);
  return {
    ...call,
    state: getCallState(call),
    participantIds: uniq(
      compact([...handlerIds, call.agentId, call.directUserId, call.offer?.agentId]),
    ),
    waitSeconds: getWaitSeconds(call),
    durationSeconds: sumBy(handlings, ({talkSeconds}) => talkSeconds ?? 0),
    disposition: handlings.at(-1)?.disposition ?? null,
    note: handlings.at(-1)?.note ?? null,
    nextDeadline: getNextDeadline(call),
  };
}
