import {randomUUID} from 'node:crypto';

import {formatClientReference, type DialerAgent, type DialerLeg, type VoiceSession} from '@domain';

import {endOrphanLeg} from '../calls';
import type {WorkspaceContext} from '../server';
import {retryCarrierRequest} from '../telephony';

/** The id names the agent, because the clientReference names the call while the leg is in one. */
export function createStandingLeg(userId: string): DialerLeg {
  return {id: `dialer-leg:${userId}:${randomUUID()}`, isConnected: false, mediaChangedAt: 0};
}

/** Returns null unless legId is a standing leg's. */
export function getStandingLegUserId(legId: string): string | null {
  return /^dialer-leg:(.+):[^:]+$/.exec(legId)?.[1] ?? null;
}

/** An outbound callId cannot contain ":", so no member's call can receive this leg's events. */
export function getAgentReference({workspaceId}: WorkspaceContext, userId: string): string {
  return formatClientReference({workspaceId, documentId: `dialer:${userId}`});
}

export function issueStandingSession(
  context: WorkspaceContext,
  userId: string,
  {id: legId}: DialerLeg,
): Promise<VoiceSession> {
  const params = {legId, commandId: legId, clientReference: getAgentReference(context, userId)};
  return retryCarrierRequest(context, () => context.telephony.createVoiceSession(params));
}

export async function endStandingLeg(
  context: WorkspaceContext,
  {id, leg}: DialerAgent,
): Promise<void> {
  if (leg) {
    await endOrphanLeg(context, leg.id, getAgentReference(context, id));
  }
}
