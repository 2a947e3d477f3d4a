import {chunk, isEqual, zip} from 'es-toolkit';

import {
  addContactRow,
  applyContactChanges,
  buildBlankContact,
  getRestrictions,
  IMPORT_CHUNK_ROW_COUNT,
  mergeContactRows,
  sanitizeContactRow,
  sumUpsertCounts,
  type Contact,
  type ContactRow,
  type RawContactRow,
  type UpsertCounts,
} from '@domain';

import {addConsentWrite} from './addConsentWrite';
import {loadContactsByPhone} from './contactLookup';
import {addContactWrites, type ContactChange} from './contactWrites';
import {getCollection, loadSnapshotsById, retryOnConflict, type WorkspaceContext} from '../server';

function buildNewContact(context: WorkspaceContext, phone: string): Contact {
  const {id} = getCollection(context, 'contacts').doc();
  return buildBlankContact({
    id,
    workspaceId: context.workspaceId,
    phone,
    createdAt: context.clock.now(),
  });
}

async function upsertChunk(context: WorkspaceContext, rows: ContactRow[]): Promise<UpsertCounts> {
  const phones = rows.map(({phone}) => phone);
  const contactsByPhone = await loadContactsByPhone(context, phones);
  // Read after the contacts: a later consent change then fails the contact's precondition.
  const consentSnapshots = await loadSnapshotsById(context, 'phoneConsents', phones);

  const batch = context.firestore.batch();
  const changes: ContactChange[] = [];
  for (const [row, consentSnapshot] of zip(rows, consentSnapshots)) {
    const previous = contactsByPhone.get(row.phone) ?? null;
    const contact = previous?.contact ?? buildNewContact(context, row.phone);
    const restrictions = getRestrictions(consentSnapshot.data() ?? {});
    const next = applyContactChanges(contact, mergeContactRows({...contact, ...restrictions}, row));
    addConsentWrite(batch, consentSnapshot, next);
    if (!isEqual(next, previous?.contact)) {
      changes.push({previous, next});
    }
  }
  addContactWrites(context, batch, changes);
  await batch.commit();

  const updatedCount = changes.filter(({previous}) => previous !== null).length;
  return {
    addedCount: changes.length - updatedCount,
    updatedCount,
    unchangedCount: rows.length - changes.length,
  };
}

/**
 * Creates or updates one contact for each distinct phone. Empty values erase nothing, and tags and
 * restrictions are only added, so repeating a call changes nothing.
 */
export async function upsertContacts(
  context: WorkspaceContext,
  rows: RawContactRow[],
): Promise<UpsertCounts> {
  const rowsByPhone = new Map<string, ContactRow>();
  rows.forEach(row => addContactRow(rowsByPhone, sanitizeContactRow(row)));

  const chunkCounts: UpsertCounts[] = [];
  for (const chunkRows of chunk([...rowsByPhone.values()], IMPORT_CHUNK_ROW_COUNT)) {
    chunkCounts.push(await retryOnConflict(() => upsertChunk(context, chunkRows)));
  }
  return sumUpsertCounts(chunkCounts);
}
