import {
  canConnectLead,
  type Call,
  type DialerMetadata,
  type DialerParticipant,
  type EpochMs,
  type LeadFeature,
  type SaleModel,
} from '@domain';

import {abandonLead, connectLead} from '../calls';
import type {WorkspaceContext} from '../server';
import {findSession, getLeadRef, loadParticipants} from './dialerDocuments';
import {predictSale, rankAgents} from './saleModel/predictSale';
import {loadCallFeatures} from './saleModel/saleSamples';
import {loadSaleModel} from './saleModel/storedModel';
import {getAgentReference} from './standingLegs';

const AGENT_POLL_INTERVAL_MS = 250;

interface AnsweredLead {
  callId: string;
  leadId: string;
  features: LeadFeature[];
  model: SaleModel | null;
}

/** Tries the connectable agents from best to worst. Returns false if the lead still waits. */
async function connectBestAgent(
  context: WorkspaceContext,
  {callId, leadId, features, model}: AnsweredLead,
  participants: DialerParticipant[],
): Promise<boolean> {
  const candidates = participants
    .filter(canConnectLead)
    .flatMap(({agent: {leg}, user}) => (user && leg ? {...user, legId: leg.id} : []));

  for (const {id: userId, legId} of rankAgents(model, features, candidates)) {
    const prediction = predictSale(model, userId, features);
    const result = await connectLead(context, callId, {
      userId,
      standingLeg: {id: legId, clientReference: getAgentReference(context, userId)},
      saleProbability: prediction?.probability ?? null,
    });
    if (result === 'connected' && prediction) {
      await getLeadRef(context, leadId).update({prediction});
    }
    if (result !== 'agentUnavailable') {
      return true;
    }
  }
  return false;
}

/** Joins the person who answered to an agent by the deadline, or abandons the call. */
export async function connectAnsweredLead(
  context: WorkspaceContext,
  call: Call,
  {sessionId, leadId}: DialerMetadata,
  deadline: EpochMs,
): Promise<void> {
  const {clock} = context;
  const [session, features, model, initialParticipants] = await Promise.all([
    findSession(context, sessionId),
    loadCallFeatures(context, call),
    loadSaleModel(context),
    loadParticipants(context, sessionId),
  ]);
  if (!session) {
    return;
  }
  const lead = {callId: call.id, leadId, features, model};
  let participants = initialParticipants;
  while (!(await connectBestAgent(context, lead, participants))) {
    if (clock.now() >= deadline) {
      return abandonLead(context, call.id);
    }
    await clock.sleep(Math.min(AGENT_POLL_INTERVAL_MS, deadline - clock.now()));
    participants = await loadParticipants(context, sessionId);
  }
}
