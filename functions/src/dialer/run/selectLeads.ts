import {chunk, maxBy, pull, sortBy} from 'es-toolkit';
import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {
  getLeadFeatures,
  isWithinCallingHours,
  MAX_FILTER_VALUE_COUNT,
  partitionTimezoneKeys,
  screenLeads,
  type DialerAgentPlan,
  type DialerLead,
  type LeadContact,
  type SaleModel,
} from '@domain';

import type {RunInput} from './loadRunInput';
import type {WorkspaceScope} from '../../server';
import {loadLeadContacts, queryLeads} from '../dialerDocuments';
import {getAgentAdvantage, predictSale} from '../saleModel/predictSale';
import {loadSaleModel} from '../saleModel/storedModel';

/** Due leads beyond the required ones, from which preview mode picks each agent's best match. */
const PREVIEW_LOOKAHEAD_COUNT = 9;

export interface LeadSelection {
  snapshots: QueryDocumentSnapshot<DialerLead>[];
  reservedLeads: DialerLead[];
  /** Due leads that screening has closed or moved to a time zone outside calling hours. */
  rejectedLeads: DialerLead[];
  /** The earliest lead that stays pending. */
  nextLead: DialerLead | null;
}

/** Returns the earliest pending leads that are inside calling hours, whether due or not. */
async function loadPendingLeads(scope: WorkspaceScope, {session, now}: RunInput, limit: number) {
  const {insideKeys} = partitionTimezoneKeys(session, now);
  const pages = await Promise.all(
    chunk(insideKeys, MAX_FILTER_VALUE_COUNT).map(timezoneKeys =>
      queryLeads(scope, session.id)
        .where('state', '==', 'pending')
        .where('timezoneKey', 'in', timezoneKeys)
        .orderBy('nextAttemptAt')
        .limit(limit)
        .get(),
    ),
  );
  const snapshots = pages.flatMap(({docs}) => docs);
  return sortBy(snapshots, [snapshot => snapshot.data().nextAttemptAt, 'id']).slice(0, limit);
}

/** Gives each agent the lead on which they most exceed the team, else the first in order. */
function assignPreviewLeads(
  leads: DialerLead[],
  contacts: LeadContact[],
  agentIds: string[],
  model: SaleModel | null,
): DialerLead[] {
  const featuresById = new Map(contacts.map(contact => [contact.id, getLeadFeatures(contact)]));
  const getFeatures = ({contactId}: DialerLead) => featuresById.get(contactId) ?? [];
  const remainingLeads = [...leads];
  return agentIds.flatMap(agentId => {
    const lead = maxBy(remainingLeads, item =>
      getAgentAdvantage(model, agentId, getFeatures(item)),
    );
    if (!lead) {
      return [];
    }
    pull(remainingLeads, [lead]);
    return {...lead, agentId, prediction: predictSale(model, agentId, getFeatures(lead))};
  });
}

export async function selectLeads(
  scope: WorkspaceScope,
  input: RunInput,
  {requiredLeadCount, readyAgentIds}: DialerAgentPlan,
): Promise<LeadSelection> {
  const {session, workspaceTimezone, blockedCountries, now} = input;
  const assignsPreviews = session.mode === 'preview' && requiredLeadCount > 0;
  const candidateCount = requiredLeadCount + (assignsPreviews ? PREVIEW_LOOKAHEAD_COUNT : 0);
  const [snapshots, model] = await Promise.all([
    loadPendingLeads(scope, input, candidateCount + 1),
    assignsPreviews ? loadSaleModel(scope) : null,
  ]);
  const pendingLeads = snapshots.map(snapshot => snapshot.data());
  const dueLeads = pendingLeads.filter(lead => lead.nextAttemptAt <= now).slice(0, candidateCount);

  const contactIds = dueLeads.map(({contactId}) => contactId);
  const contacts = await loadLeadContacts(scope, contactIds, workspaceTimezone);
  const screenedLeads = screenLeads(dueLeads, contacts, {...session, blockedCountries, now});
  const candidates = screenedLeads.filter(
    ({state, timezoneKey}) => state === 'pending' && isWithinCallingHours(timezoneKey, now),
  );
  const rejectedLeads = screenedLeads.filter(lead => !candidates.includes(lead));

  const selectedLeads = assignsPreviews
    ? assignPreviewLeads(candidates, contacts, readyAgentIds.slice(0, requiredLeadCount), model)
    : candidates;
  const changedIds = [...selectedLeads, ...rejectedLeads].map(({id}) => id);
  return {
    snapshots,
    reservedLeads: selectedLeads.map(lead => ({...lead, state: 'reserved', reservedAt: now})),
    rejectedLeads,
    nextLead: pendingLeads.find(({id}) => !changedIds.includes(id)) ?? null,
  };
}
