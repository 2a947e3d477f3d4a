import {minBy, pull} from 'es-toolkit';

import {dropAppLeg} from './appMedia';
import {abandonLead, classifyLead} from './leads';
import {finishPrompt} from './legEvents';
import {withdrawOffer} from './offers';
import {announcePosition, offerCallback, overflowQueue} from './queueWait';
import {endCall} from './termination';
import type {Draft} from './transition';
import {closeWrapUp} from './wrapUps';
import type {EpochMs} from '../../common';
import type {Call} from '../call';
import type {QueuedPhase} from '../callPhase';
import {getHandlings} from '../callSelectors';

interface Deadline {
  /** Null while the deadline does not apply. */
  at: EpochMs | null;
  /** Must clear or postpone the deadline. */
  onExpired(draft: Draft): void;
}

function listQueueDeadlines(call: Call, phase: QueuedPhase): Deadline[] {
  const announceAt = call.awaitedPrompt ? null : phase.announceAt;
  return [
    {at: phase.callbackOfferAt, onExpired: draft => offerCallback(draft, phase)},
    {at: phase.overflowAt, onExpired: draft => overflowQueue(draft, phase)},
    {at: announceAt, onExpired: draft => announcePosition(draft, phase)},
    ...phase.declines.map(decline => ({
      at: decline.expiresAt,
      onExpired: () => pull(phase.declines, [decline]),
    })),
  ];
}

/** A lead who answered but was never classified is treated as a person. */
function expireDialing(draft: Draft): void {
  const isAnswered = draft.call.customerLeg.state === 'connected';
  return isAnswered ? classifyLead(draft, 'human') : endCall(draft, 'noAnswer');
}

function listPhaseDeadlines(call: Call): Deadline[] {
  const {phase} = call;
  switch (phase.name) {
    case 'queued':
      // The callback offer, the overflow and announcements wait while an agent is ringing.
      return call.offer ? [] : listQueueDeadlines(call, phase);
    case 'dialing':
      return [{at: phase.deadline, onExpired: expireDialing}];
    case 'awaitingAgent':
      return [{at: phase.deadline, onExpired: abandonLead}];
    case 'voicemail':
      return [{at: phase.deadline, onExpired: draft => endCall(draft, 'voicemail')}];
    default:
      return [];
  }
}

function findEarliestDeadline(call: Call): Deadline | undefined {
  const deadlines: Deadline[] = [
    {at: call.offer?.deadline ?? null, onExpired: draft => withdrawOffer(draft, 'timedOut')},
    {at: call.awaitedPrompt?.deadline ?? null, onExpired: draft => finishPrompt(draft, null)},
    ...listPhaseDeadlines(call),
    ...call.appLegs.map(leg => ({
      at: leg.deadline,
      onExpired: (draft: Draft) => dropAppLeg(draft, leg),
    })),
    ...getHandlings(call).map(handling => ({
      at: handling.wrapUpDeadline,
      onExpired: (draft: Draft) => closeWrapUp(handling, draft.now),
    })),
  ];
  return minBy(deadlines, ({at}) => at ?? Infinity);
}

export function getNextDeadline(call: Call): EpochMs | null {
  return findEarliestDeadline(call)?.at ?? null;
}

/** Expires every elapsed deadline, earliest first. */
export function expireDeadlines(draft: Draft): void {
  const deadline = findEarliestDeadline(draft.call);
  if (deadline && deadline.at !== null && deadline.at <= draft.now) {
    deadline.onExpired(draft);
    expireDeadlines(draft);
  }
}
