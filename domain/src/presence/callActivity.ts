import {union} from 'es-toolkit';

import {CommandError} from '../api/CommandError';
import type {Call} from '../calls/call';
import {getHandlings, getLiveAppLegs} from '../calls/callSelectors';
import type {EpochMs} from '../common';
import type {AgentPresence} from './presence';
import {assignAgent, overrideStatus, releaseAgent} from './presenceTransitions';

/** A change of one user's part in a call. It is committed together with the call. */
export interface ActivityChange {
  userId: string;
  callId: string;
  activity: AgentPresence['activity'];
  hasRingTimedOut: boolean;
}

export function getCallActivities(call: Call): Map<string, AgentPresence['activity']> {
  const activities = new Map<string, AgentPresence['activity']>();
  for (const {agentId, wrapUpDeadline} of getHandlings(call)) {
    if (wrapUpDeadline !== null) {
      activities.set(agentId, 'wrapUp');
    }
  }
  for (const {userId, monitorMode} of getLiveAppLegs(call)) {
    activities.set(userId, monitorMode ? 'monitoring' : 'onCall');
  }
  if (call.offer) {
    activities.set(call.offer.agentId, 'ringing');
  }
  return activities;
}

export function getActivityChanges(previous: Call, next: Call): ActivityChange[] {
  const previousActivities = getCallActivities(previous);
  const nextActivities = getCallActivities(next);
  const finishedRing = next.visits
    .flatMap(({rings}) => rings)
    .find(({offerId}) => offerId === previous.offer?.id);

  return union([...previousActivities.keys()], [...nextActivities.keys()])
    .filter(userId => previousActivities.get(userId) !== nextActivities.get(userId))
    .map(userId => ({
      userId,
      callId: next.id,
      activity: nextActivities.get(userId) ?? null,
      hasRingTimedOut: finishedRing?.agentId === userId && finishedRing.result === 'timedOut',
    }));
}

/** Every reservation of an agent passes through here. Throws if the user holds another call. */
export function applyActivityChange(
  presence: AgentPresence,
  {userId, callId, activity, hasRingTimedOut}: ActivityChange,
  now: EpochMs,
): AgentPresence {
  const holdsOtherCall = presence.activeCallId !== null && presence.activeCallId !== callId;
  if (holdsOtherCall && activity !== null) {
    const message = `User ${userId} has activeCallId ${presence.activeCallId}`;
    throw new CommandError('alreadyInCall', message);
  }
  if (holdsOtherCall) {
    return presence;
  }
  if (activity !== null) {
    return assignAgent(presence, callId, activity, now);
  }
  const released = releaseAgent(presence, now);
  return hasRingTimedOut && released.status === 'available'
    ? overrideStatus(released, 'away', 'ringTimeout', now)
    : released;
}
