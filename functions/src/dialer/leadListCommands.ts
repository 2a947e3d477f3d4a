import {union, uniq, xor} from 'es-toolkit';

import {CommandError, MAX_LEAD_LIST_SIZE, type DialerSession, type LeadListFields} from '@domain';

import {
  getCollection,
  loadDocuments,
  retryOnConflict,
  type CommandHandler,
  type WorkspaceScope,
} from '../server';
import {findSession, getSessionRef} from './dialerDocuments';
import {loadContactFields} from '../contacts';

export function assertNoUnfinishedSession(latestSession: DialerSession | undefined): void {
  if (latestSession && latestSession.state !== 'finished') {
    const {id, leadListId, state} = latestSession;
    throw new CommandError('leadListInSession', `Session ${id} of list ${leadListId} is ${state}`);
  }
}

async function loadTaggedContactIds(scope: WorkspaceScope, tags: string[]): Promise<string[]> {
  if (tags.length === 0) {
    return [];
  }
  const {docs} = await getCollection(scope, 'contacts')
    .where('tags', 'array-contains-any', tags)
    .select()
    .limit(MAX_LEAD_LIST_SIZE + 1)
    .get();
  return docs.map(({id}) => id);
}

/** Returns the selected contacts that exist, then the tagged ones. */
async function resolveContactIds(scope: WorkspaceScope, fields: LeadListFields): Promise<string[]> {
  const [selectedContacts, taggedIds] = await Promise.all([
    loadContactFields(scope, uniq(fields.contactIds), ['id']),
    loadTaggedContactIds(scope, fields.tags),
  ]);
  const selectedIds = selectedContacts.map(({id}) => id);
  const contactIds = union(selectedIds, taggedIds);
  if (contactIds.length === 0) {
    throw new CommandError('leadListEmpty', 'tags and contactIds match no contact');
  }
  if (contactIds.length > MAX_LEAD_LIST_SIZE) {
    const message = `tags and contactIds match more than ${MAX_LEAD_LIST_SIZE} contacts`;
    throw new CommandError('leadListTooLarge', message, {limit: MAX_LEAD_LIST_SIZE});
  }
  return contactIds;
}

/** A session copies the list's contacts, so until it finishes the list can only be renamed. */
export const saveLeadList: CommandHandler<'saveLeadList'> = (context, {leadListId, fields}) =>
  retryOnConflict(async () => {
    const {name, tags} = fields;
    const snapshot = await getCollection(context, 'leadLists').doc(leadListId).get();
    const storedList = snapshot.data();
    if (!storedList) {
      await snapshot.ref.create({
        id: leadListId,
        name,
        contactIds: await resolveContactIds(context, fields),
        latestSessionId: null,
        createdBy: context.member.id,
        createdAt: context.clock.now(),
      });
      return;
    }

    const session = await findSession(context, storedList.latestSessionId);
    let {contactIds} = storedList;
    if (tags.length > 0 || xor(fields.contactIds, contactIds).length > 0) {
      assertNoUnfinishedSession(session);
      contactIds = await resolveContactIds(context, fields);
    }
    const batch = context.firestore.batch();
    batch.update(snapshot.ref, {name, contactIds}, {lastUpdateTime: snapshot.updateTime});
    if (session) {
      batch.update(getSessionRef(context, session.id), {name});
    }
    await batch.commit();
  });

async function assertNoPendingCampaign(scope: WorkspaceScope, leadListId: string): Promise<void> {
  const campaigns = await loadDocuments(
    getCollection(scope, 'campaigns').where('audienceFilter.leadListId', '==', leadListId),
  );
  const campaign = campaigns.find(item => item.state !== 'draft' && item.finishedAt === null);
  if (campaign) {
    const message = `Campaign ${campaign.id} targets lead list ${leadListId}`;
    throw new CommandError('leadListInCampaign', message, {name: campaign.name});
  }
}

export const deleteLeadList: CommandHandler<'deleteLeadList'> = (context, {leadListId}) =>
  retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'leadLists').doc(leadListId).get();
    const leadList = snapshot.data();
    if (leadList) {
      assertNoUnfinishedSession(await findSession(context, leadList.latestSessionId));
      await assertNoPendingCampaign(context, leadListId);
      await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
    }
  });
