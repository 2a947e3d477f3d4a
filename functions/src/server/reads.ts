import {compact, uniq} from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import {
  CommandError,
  type CollectionName,
  type Plan,
  type Workspace,
  type WorkspaceCollections,
  type WorkspaceSettings,
} from '@domain';

import {
  getCollection,
  getPlanRef,
  getSettingsRef,
  getWorkspaceRef,
  type WorkspaceScope,
} from './references';

/** The number of documents per read or write request in bulk operations. */
export const BULK_CHUNK_SIZE = 500;

/** Throws notFound if the document does not exist. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) {
    throw new CommandError('notFound', `Document ${snapshot.ref.path} does not exist`);
  }
  return data;
}

/** Throws notFound if the document does not exist. */
export async function loadDocument<Data>(reference: DocumentReference<Data>): Promise<Data> {
  return requireData(await reference.get());
}

export async function loadDocuments<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Yields the query's results in pages of pageSize, so that they need not all fit in memory. */
export async function* iteratePages<Data>(
  query: Query<Data>,
  pageSize = BULK_CHUNK_SIZE,
): AsyncGenerator<Data[]> {
  const pageQuery = query.limit(pageSize);
  let cursor: QueryDocumentSnapshot<Data> | undefined;
  do {
    const {docs} = await (cursor ? pageQuery.startAfter(cursor) : pageQuery).get();
    yield docs.map(snapshot => snapshot.data());
    cursor = docs[pageSize - 1];
  } while (cursor);
}

export async function countDocuments(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Returns one snapshot for each id, in the order of ids. */
export async function loadSnapshotsById<Name extends CollectionName>(
  scope: WorkspaceScope,
  name: Name,
  ids: string[],
) {
  const collection = getCollection(scope, name);
  const snapshots =
    ids.length > 0 ? await scope.firestore.getAll(...ids.map(id => collection.doc(id))) : [];
  return snapshots as DocumentSnapshot<WorkspaceCollections[Name]>[];
}

/** Returns each of the documents that exist once. */
export async function loadDocumentsById<Name extends CollectionName>(
  scope: WorkspaceScope,
  name: Name,
  ids: string[],
): Promise<WorkspaceCollections[Name][]> {
  const snapshots = await loadSnapshotsById(scope, name, uniq(ids));
  return compact(snapshots.map(snapshot => snapshot.data()));
}

export function loadWorkspace(scope: WorkspaceScope): Promise<Workspace> {
  return loadDocument(getWorkspaceRef(scope));
}

export function loadSettings(scope: WorkspaceScope): Promise<WorkspaceSettings> {
  return loadDocument(getSettingsRef(scope));
}

export function loadPlan(scope: WorkspaceScope): Promise<Plan> {
  return loadDocument(getPlanRef(scope));
}
