import {playRecordingNotice} from './recording';
import {appendLogEntry, createSequenceId, getElapsedSeconds, type Draft} from './transition';
import {getCallbackId} from '../../callbacks/callback';
import {DEFAULT_QUEUE_SETTINGS} from '../../queues/queue';
import type {User} from '../../team/user';
import type {QueuedPhase} from '../callPhase';
import {DECLINE_COOLDOWN_MS, RING_TIMEOUT_MS} from '../calls.config';
import type {CallOutcome, CallVisit, RingResult} from '../callVisit';

export function openVisit(
  draft: Draft,
  fields: Pick<CallVisit, 'kind' | 'origin'> & Partial<CallVisit>,
): void {
  if (draft.call.visits.length === 0) {
    playRecordingNotice(draft);
  }
  draft.call.visits.push({
    queueId: null,
    queueName: null,
    skill: null,
    userId: null,
    enqueuedAt: draft.now,
    serviceLevelSeconds: DEFAULT_QUEUE_SETTINGS.serviceLevelSeconds,
    outcome: null,
    waitSeconds: null,
    rings: [],
    handling: null,
    ...fields,
  });
}

export function openOffer(draft: Draft, agent: User): void {
  draft.call.offer = {
    id: createSequenceId(draft),
    agentId: agent.id,
    agentName: agent.name,
    startedAt: draft.now,
    deadline: draft.now + RING_TIMEOUT_MS,
  };
  appendLogEntry(draft, {type: 'rang', agentName: agent.name});
}

export function closeOffer({call, now}: Draft, result: RingResult): void {
  if (call.offer) {
    const {id: offerId, agentId, startedAt} = call.offer;
    call.visits.at(-1)?.rings.push({offerId, agentId, startedAt, endedAt: now, result});
    call.offer = null;
  }
}

/** Creates the caller's queue callback, or updates whether they are still on the line. */
export function requestCallback(draft: Draft, phase: QueuedPhase, isCallerWaiting: boolean): void {
  const {id, customerPhone: contactPhone} = draft.call;
  if (contactPhone === null) {
    return;
  }
  const {queueId, queueName, enqueuedAt: requestedAt} = phase;
  const waitingCallId = isCallerWaiting ? id : null;
  phase.offeredCallbackId = getCallbackId('queue', queueId, contactPhone);
  draft.callbackActions.push({
    type: 'request',
    callbackId: phase.offeredCallbackId,
    fields: {contactPhone, queueId, queueName, requestedAt, waitingCallId},
  });
}

/** Records the outcome of the open visit, if there is one, and stops its ring. */
export function closeVisit(draft: Draft, outcome: CallOutcome): void {
  const {phase, visits} = draft.call;
  const visit = visits.at(-1);
  if (!visit || visit.outcome !== null) {
    return;
  }
  closeOffer(draft, outcome === 'answered' ? 'answered' : 'cancelled');
  visit.outcome = outcome;
  visit.waitSeconds =
    visit.kind === 'outbound' ? 0 : getElapsedSeconds(visit.enqueuedAt, draft.now);
  if (outcome !== 'answered' && phase.name === 'queued' && phase.offeredCallbackId !== null) {
    requestCallback(draft, phase, false);
  }
}

/** Returns the declines of every visit whose DECLINE_COOLDOWN_MS has not elapsed. */
export function listRecentDeclines({call, now}: Draft): QueuedPhase['declines'] {
  return call.visits
    .flatMap(({rings}) => rings)
    .filter(({result}) => result === 'declined')
    .map(({agentId, endedAt}) => ({agentId, expiresAt: endedAt + DECLINE_COOLDOWN_MS}))
    .filter(({expiresAt}) => expiresAt > now);
}
