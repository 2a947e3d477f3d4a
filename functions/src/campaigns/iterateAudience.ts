import {chunk, sortBy, uniqBy} from 'es-toolkit';
import {FieldPath, type Query} from 'firebase-admin/firestore';

import {
  AUDIENCE_CONTACT_FIELDS,
  getExclusionReason,
  matchesAudienceFilter,
  MAX_CAMPAIGN_BATCH_SIZE,
  MAX_CAMPAIGN_RECIPIENT_COUNT,
  NO_EXCLUSIONS,
  type AudienceContact,
  type AudienceFilter,
  type EpochMs,
  type ExclusionCounts,
} from '@domain';

import {loadContactFields} from '../contacts';
import {
  getCollection,
  iteratePages,
  loadSettings,
  loadSnapshotsById,
  type WorkspaceScope,
} from '../server';

/** The totals up to and including the contact whose phone is cursor. */
export interface AudienceProgress {
  cursor: string | null;
  recipientCount: number;
  exclusions: ExclusionCounts;
}

export const INITIAL_AUDIENCE_PROGRESS: AudienceProgress = {
  cursor: null,
  recipientCount: 0,
  exclusions: NO_EXCLUSIONS,
};

/** Yields nothing for a deleted list. */
async function* iterateLeadList(scope: WorkspaceScope, leadListId: string, afterPhone: string) {
  const leadList = (await getCollection(scope, 'leadLists').doc(leadListId).get()).data();
  const contacts = await loadContactFields(
    scope,
    leadList?.contactIds ?? [],
    AUDIENCE_CONTACT_FIELDS,
  );
  const remainingContacts = contacts.filter(({phone}) => phone > afterPhone);
  yield* chunk(sortBy(remainingContacts, ['phone']), MAX_CAMPAIGN_BATCH_SIZE);
}

function iterateContacts(scope: WorkspaceScope, tags: string[], afterPhone: string) {
  const contacts = getCollection(scope, 'contacts').select(
    ...AUDIENCE_CONTACT_FIELDS,
  ) as Query<AudienceContact>;
  const query = tags.length > 0 ? contacts.where('tags', 'array-contains-any', tags) : contacts;
  return iteratePages(query.orderBy('phone').startAfter(afterPhone), MAX_CAMPAIGN_BATCH_SIZE);
}

/**
 * A range query reads only the consents that exist, which are usually few. If the range of
 * sortedPhones holds more consents than phones, they are read by id instead.
 */
async function loadConsents(scope: WorkspaceScope, sortedPhones: string[]) {
  const {docs} = await getCollection(scope, 'phoneConsents')
    .orderBy(FieldPath.documentId())
    .startAt(sortedPhones.at(0))
    .endAt(sortedPhones.at(-1))
    .limit(sortedPhones.length + 1)
    .get();
  const snapshots =
    docs.length > sortedPhones.length
      ? await loadSnapshotsById(scope, 'phoneConsents', sortedPhones)
      : docs;
  return new Map(snapshots.map(snapshot => [snapshot.id, snapshot.data()]));
}

/**
 * Yields the recipients of filter at the instant `at`, one page at a time, in phone order and with
 * one contact per number. A page without recipients is yielded too, so that a worker can store
 * its cursor. The preview and the sender both use it.
 */
export async function* iterateAudience(
  scope: WorkspaceScope,
  filter: AudienceFilter,
  at: EpochMs,
  start = INITIAL_AUDIENCE_PROGRESS,
): AsyncGenerator<{recipients: AudienceContact[]; progress: AudienceProgress}> {
  const {blockedCountries} = await loadSettings(scope);
  const pages = filter.leadListId
    ? iterateLeadList(scope, filter.leadListId, start.cursor ?? '')
    : iterateContacts(scope, filter.tags, start.cursor ?? '');

  let progress = start;
  for await (const page of pages) {
    const {cursor, recipientCount} = progress;
    const contacts = uniqBy(
      page.filter(
        contact => contact.phone !== cursor && matchesAudienceFilter(contact, filter, at),
      ),
      ({phone}) => phone,
    );
    const phones = contacts.map(({phone}) => phone);
    const consents = phones.length > 0 ? await loadConsents(scope, phones) : null;
    const recipients: AudienceContact[] = [];
    const exclusions = {...progress.exclusions};
    for (const contact of contacts) {
      const isFull = recipientCount + recipients.length >= MAX_CAMPAIGN_RECIPIENT_COUNT;
      const consent = consents?.get(contact.phone) ?? {};
      const reason = getExclusionReason(contact.phone, consent, blockedCountries);
      if (reason || isFull) {
        exclusions[reason ?? 'overLimit'] += 1;
      } else {
        recipients.push(contact);
      }
    }
    progress = {
      cursor: page.at(-1)?.phone ?? cursor,
      recipientCount: recipientCount + recipients.length,
      exclusions,
    };
    yield {recipients, progress};
  }
}
