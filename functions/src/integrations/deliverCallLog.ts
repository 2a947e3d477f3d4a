import type {DocumentReference} from 'firebase-admin/firestore';

import type {CountryCode, CrmCallLog, CrmCallLogDelivery, Integration} from '@domain';

import {findContact, type CallSummary, type CrmSession} from './engine';

interface CallLogJob {
  reference: DocumentReference<CrmCallLog>;
  callLog: CrmCallLog;
  summary: CallSummary;
  phone: string;
  defaultCountry: CountryCode;
}

/**
 * Stores the intent before createEntry. If the outcome of that request is never learned, the next
 * attempt searches the CRM for the entry instead of creating a second one.
 */
export async function deliverCallLog(
  session: CrmSession,
  {system, connectionId}: Integration,
  job: CallLogJob,
): Promise<void> {
  const {api} = session;
  const {callLogger} = session.connector;
  const {revision, deliveries} = job.callLog;
  const previous = deliveries?.[system];
  const knownIds = previous?.connectionId === connectionId ? previous : null;
  const contactId =
    knownIds?.contactId ?? (await findContact(session, job.phone, job.defaultCountry))?.id;
  if (!callLogger || !contactId) {
    return;
  }
  const saveDelivery = (entryId: string | null) => {
    const delivery: CrmCallLogDelivery = {connectionId, contactId, entryId, revision};
    return job.reference.update(`deliveries.${system}`, delivery);
  };

  let entryId =
    previous && (knownIds?.entryId ?? (await callLogger.findEntry(api, contactId, job.summary)));
  if (!entryId) {
    await saveDelivery(null);
    entryId = await callLogger.createEntry(api, contactId, job.summary);
  } else if (previous?.revision !== revision) {
    await callLogger.updateEntry(api, entryId, job.summary);
  }
  await saveDelivery(entryId);
}
