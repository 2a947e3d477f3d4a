import {dropAppLeg} from './appMedia';
import {withdrawOffer} from './offers';
import type {Draft} from './transition';
import {closeWrapUp} from './wrapUps';
import {getAgentHandling, getUserLeg} from '../callSelectors';

/** Ends whatever part the user has in the call, without a wrap-up. */
export function removeMember(draft: Draft, userId: string): void {
  const {call, now} = draft;
  if (call.offer?.agentId === userId) {
    withdrawOffer(draft, 'cancelled');
  }
  const leg = getUserLeg(call, userId);
  if (leg) {
    dropAppLeg(draft, leg);
  }
  const handling = getAgentHandling(call, userId);
  if (handling) {
    closeWrapUp(handling, now);
  }
}
