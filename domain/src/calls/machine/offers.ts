import {addAppLeg} from './appLegs';
import {getLookup} from './callConfig';
import type {CallEventOf} from './callEvent';
import {startConversation} from './conversation';
import {requeueCaller} from './routeToTarget';
import {startVoicemail} from './termination';
import {appendLogEntry, type Draft} from './transition';
import {closeOffer, closeVisit, listRecentDeclines, openOffer} from './visits';
import {CommandError} from '../../api/CommandError';
import {isAgentEligible} from '../../routing/matchCallsToAgents';
import {getQueueEntry} from '../../routing/queueEntry';
import {getAgentLeg} from '../callSelectors';
import type {RingResult} from '../callVisit';

/** Has no effect if the call or the agent has changed since the router matched them. */
export function offerToMatchedAgent(draft: Draft, userId: string): void {
  const entry = getQueueEntry(draft.call);
  if (entry?.state !== 'waiting') {
    return;
  }
  const agent = getLookup(draft.config, 'idleAgents', userId);
  if (agent && isAgentEligible(agent, entry)) {
    openOffer(draft, agent);
  }
}

export function acceptOffer(draft: Draft, {userId, offerId}: CallEventOf<'offerAccepted'>): void {
  const {call} = draft;
  const isRepeatedAnswer = getAgentLeg(call)?.userId === userId;
  if (isRepeatedAnswer) {
    return;
  }
  if (call.offer?.id !== offerId || call.offer.agentId !== userId) {
    throw new CommandError('offerExpired', `Offer ${offerId} does not ring user ${userId}`);
  }
  startConversation(draft, call.offer);
  addAppLeg(draft, {userId});
}

/** Ends the ring unanswered. A queued caller keeps their position. */
export function withdrawOffer(draft: Draft, result: Exclude<RingResult, 'answered'>): void {
  const {offer, phase, visits} = draft.call;
  if (!offer) {
    return;
  }
  const {agentName} = offer;
  closeOffer(draft, result);
  if (result !== 'cancelled') {
    appendLogEntry(draft, {type: result === 'declined' ? 'declined' : 'ringTimedOut', agentName});
  }
  if (phase.name === 'queued') {
    phase.declines = listRecentDeclines(draft);
    return;
  }
  closeVisit(draft, 'overflow');
  return visits.at(-1)?.origin === 'transfer' ? requeueCaller(draft) : startVoicemail(draft);
}

export function declineOffer(draft: Draft, {userId, offerId}: CallEventOf<'offerDeclined'>): void {
  const {offer} = draft.call;
  if (offer?.id === offerId && offer.agentId === userId) {
    withdrawOffer(draft, 'declined');
  }
}
