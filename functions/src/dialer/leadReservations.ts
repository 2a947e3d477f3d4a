import {
  countDialAttempts,
  excludeLead,
  isDestinationBlock,
  isLeadReservedFor,
  releaseLead,
  type CommandError,
  type DialerLead,
  type ErrorCode,
  type LeadExclusion,
} from '@domain';

import type {OutboundCallRequest} from '../calls';
import {retryOnConflict, type WorkspaceScope} from '../server';
import {addLeadWrites, getLeadRef} from './dialerDocuments';

function getExclusion(code: ErrorCode): LeadExclusion | null {
  if (code === 'doNotCall') {
    return code;
  }
  return isDestinationBlock(code) ? 'blockedDestination' : null;
}

export function buildLeadCallRequest(lead: DialerLead, callId: string): OutboundCallRequest {
  const {id: leadId, sessionId, agentId, phone, prediction} = lead;
  const mode = agentId === null ? 'auto' : 'preview';
  return {
    callId,
    to: phone,
    fields: {
      dialer: {sessionId, leadId, mode, attemptNumber: countDialAttempts(lead) + 1},
      saleProbability: prediction?.probability ?? null,
    },
  };
}

/** Has no effect if the lead is no longer reserved for the same agent. */
export function updateReservedLead(
  scope: WorkspaceScope,
  {id, agentId}: DialerLead,
  getNextLead: (lead: DialerLead) => DialerLead,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getLeadRef(scope, id).get();
    const lead = snapshot.data();
    if (lead && isLeadReservedFor(lead, agentId)) {
      const batch = scope.firestore.batch();
      addLeadWrites(scope, batch, snapshot, getNextLead(lead));
      await batch.commit();
    }
  });
}

/** Ends the reservation of a lead whose call was refused. Returns true if it excluded the lead. */
export async function releaseRefusedLead(
  scope: WorkspaceScope,
  reservedLead: DialerLead,
  {code}: CommandError,
): Promise<boolean> {
  const exclusion = getExclusion(code);
  await updateReservedLead(scope, reservedLead, lead =>
    exclusion ? excludeLead(lead, exclusion) : releaseLead(lead),
  );
  return exclusion !== null;
}
