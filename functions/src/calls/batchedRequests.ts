import DataLoader from 'dataloader';
import {noop, uniq} from 'es-toolkit';
import type {DocumentReference, DocumentSnapshot, Precondition} from 'firebase-admin/firestore';

import {MAX_FILTER_VALUE_COUNT, type Contact} from '@domain';

import {
  defineInstanceState,
  getCollection,
  loadDocuments,
  type ServerContext,
  type WorkspaceContext,
} from '../server';

/**
 * A Firestore request costs far more CPU than a document in it, so the concurrent handlers of one
 * instance share a request per event loop iteration. No result is cached.
 */
const LOADER_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatchBatch: () => void) => setImmediate(dispatchBatch),
};

interface Deletion {
  reference: DocumentReference<unknown>;
  precondition: Precondition;
}

const getSnapshotLoader = defineInstanceState(
  (context: ServerContext) =>
    new DataLoader(
      (references: readonly DocumentReference[]) => context.firestore.getAll(...references),
      LOADER_OPTIONS,
    ),
);

async function findContacts(context: WorkspaceContext, phones: readonly string[]) {
  const query = getCollection(context, 'contacts').where('phone', 'in', uniq(phones));
  const contacts = await loadDocuments(query);
  return phones.map(phone => contacts.find(contact => contact.phone === phone) ?? null);
}

const getContactLoader = defineInstanceState(
  (context: WorkspaceContext) =>
    new DataLoader((phones: readonly string[]) => findContacts(context, phones), {
      ...LOADER_OPTIONS,
      maxBatchSize: MAX_FILTER_VALUE_COUNT,
    }),
  ({workspaceId}) => workspaceId,
);

/** Each deletion succeeds or fails alone. DataLoader rejects the keys whose result is an Error. */
async function deleteDocuments({firestore}: ServerContext, deletions: readonly Deletion[]) {
  const writer = firestore.bulkWriter({throttling: false});
  const results = deletions.map(({reference, precondition}) =>
    writer.delete(reference, precondition).then(noop, (error: Error) => error),
  );
  await writer.close();
  return Promise.all(results);
}

const getDeletionLoader = defineInstanceState(
  (context: ServerContext) =>
    new DataLoader(
      (deletions: readonly Deletion[]) => deleteDocuments(context, deletions),
      LOADER_OPTIONS,
    ),
);

/** Documents that are requested in the same tick are read at one point in time. */
export function loadBatchedSnapshot<Data>(
  context: ServerContext,
  reference: DocumentReference<Data>,
): Promise<DocumentSnapshot<Data>> {
  const snapshot = getSnapshotLoader(context).load(reference as DocumentReference);
  return snapshot as Promise<DocumentSnapshot<Data>>;
}

export function findBatchedContact(
  context: WorkspaceContext,
  phone: string,
): Promise<Contact | null> {
  return getContactLoader(context).load(phone);
}

export async function deleteBatchedDocument(
  context: ServerContext,
  deletion: Deletion,
): Promise<void> {
  await getDeletionLoader(context).load(deletion);
}
