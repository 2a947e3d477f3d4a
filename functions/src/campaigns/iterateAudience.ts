import {chunk, sortBy, uniq, uniqBy} from 'es-toolkit';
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
  type PhoneConsent,
} from '@domain';

import {loadLeadListContactIds} from '../dialer';
import {getCollection, loadDocuments, loadSettings, type WorkspaceScope} from '../server';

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

async function* iterateLeadList(scope: WorkspaceScope, leadListId: string, afterPhone: string) {
  const contactIds = uniq(await loadLeadListContactIds(scope, leadListId));
  const contacts: AudienceContact[] = [];
  for (const pageIds of chunk(contactIds, MAX_CAMPAIGN_BATCH_SIZE)) {
    const references = pageIds.map(id => getCollection(scope, 'contacts').doc(id));
    const snapshots = await scope.firestore.getAll(...references, {
      fieldMask: [...AUDIENCE_CONTACT_FIELDS],
    });
    contacts.push(
      ...snapshots.flatMap(snapshot => (snapshot.data() as AudienceContact | undefined) ?? []),
    );
  }
  const remainingContacts = contacts.filter(({phone}) => phone > afterPhone);
  yield* chunk(sortBy(remainingContacts, ['phone']), MAX_CAMPAIGN_BATCH_SIZE);
}

async function* iterateContacts(scope: WorkspaceScope, tags: string[], afterPhone: string) {
  const contacts = getCollection(scope, 'contacts').select(
    ...AUDIENCE_CONTACT_FIELDS,
  ) as Query<AudienceContact>;
  const query = (tags.length > 0 ? contacts.where('tags', 'array-contains-any', tags) : contacts)
    .orderBy('phone')
    .limit(MAX_CAMPAIGN_BATCH_SIZE);
  let cursor: string | undefined = afterPhone;
  while (cursor !== undefined) {
    const page: AudienceContact[] = await loadDocuments(query.startAfter(cursor));
    yield page;
    cursor = page[MAX_CAMPAIGN_BATCH_SIZE - 1]?.phone;
  }
}

/** One range query reads only the consents that exist, which are few among many contacts. */
async function loadConsentRange(
  scope: WorkspaceScope,
  firstPhone: string,
  lastPhone: string,
): Promise<Map<string, PhoneConsent>> {
  const {docs} = await getCollection(scope, 'phoneConsents')
    .orderBy(FieldPath.documentId())
    .startAt(firstPhone)
    .endAt(lastPhone)
    .get();
  return new Map(docs.map(snapshot => [snapshot.id, snapshot.data()]));
}

/**
 * Yields the recipients of filter at the instant `at`, one page at a time, in phone order and with
 * one contact per number. The preview and the sender both use it.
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
    const [firstPhone, lastPhone] = [contacts.at(0)?.phone, contacts.at(-1)?.phone];
    if (!firstPhone || !lastPhone) {
      continue;
    }
    const consents = await loadConsentRange(scope, firstPhone, lastPhone);
    const recipients: AudienceContact[] = [];
    const exclusions = {...progress.exclusions};
    for (const contact of contacts) {
      const isFull = recipientCount + recipients.length >= MAX_CAMPAIGN_RECIPIENT_COUNT;
      const consent = consents.get(contact.phone) ?? {};
      const reason = getExclusionReason(contact.phone, consent, blockedCountries);
      if (reason || isFull) {
        exclusions[reason ?? 'overLimit'] += 1;
      } else {
        recipients.push(contact);
      }
    }
    progress = {cursor: lastPhone, recipientCount: recipientCount + recipients.length, exclusions};
    yield {recipients, progress};
  }
}
