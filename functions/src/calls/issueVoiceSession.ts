import {randomUUID} from 'node:crypto';

import {
  CommandError,
  getCallReference,
  getUserLeg,
  inferLegEnded,
  type AppLeg,
  type Call,
  type VoiceSession,
} from '@domain';

import type {WorkspaceContext} from '../server';
import {dispatchCallEvent} from './dispatchCallEvent';
import {isTelephonyError, retryCarrierRequest} from '../telephony';

function requireUserLeg(call: Call, userId: string): AppLeg {
  const leg = getUserLeg(call, userId);
  if (!leg) {
    throw new CommandError('callNotActive', `User ${userId} has no live leg in call ${call.id}`);
  }
  return leg;
}

function createVoiceSession(context: WorkspaceContext, call: Call, {id: legId}: AppLeg) {
  const params = {legId, commandId: randomUUID(), clientReference: getCallReference(call)};
  return retryCarrierRequest(context, () => context.telephony.createVoiceSession(params));
}

/** Returns a session for the user's own leg. A leg that has ended at the carrier is replaced. */
export async function issueVoiceSession(
  context: WorkspaceContext,
  call: Call,
  userId: string,
): Promise<VoiceSession> {
  const leg = requireUserLeg(call, userId);
  try {
    return await createVoiceSession(context, call, leg);
  } catch (error) {
    if (!isTelephonyError(error, 'notFound')) {
      throw error;
    }
    const event = inferLegEnded(leg.id, 'failed', context.clock.now());
    const {call: nextCall} = await dispatchCallEvent(context, call.id, event);
    return createVoiceSession(context, nextCall, requireUserLeg(nextCall, userId));
  }
}
