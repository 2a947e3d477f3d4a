import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import {
  CommandError,
  CURRENT_DOCUMENT_ID,
  type CollectionName,
  type NumberRoute,
  type Plan,
  type Workspace,
  type WorkspaceCollections,
  type WorkspaceSettings,
} from '@domain';

export interface WorkspaceScope {
  firestore: Firestore;
  workspaceId: string;
}

export function getWorkspaceRef({firestore, workspaceId}: WorkspaceScope) {
  return firestore.collection('workspaces').doc(workspaceId) as DocumentReference<Workspace>;
}

export function getCollection<Name extends CollectionName>(scope: WorkspaceScope, name: Name) {
  return getWorkspaceRef(scope).collection(name) as CollectionReference<WorkspaceCollections[Name]>;
}

/** Queries one collection across all workspaces. */
export function getCollectionGroup<Name extends CollectionName>(firestore: Firestore, name: Name) {
  return firestore.collectionGroup(name) as Query as Query<WorkspaceCollections[Name]>;
}

export function getNumberRouteRef(firestore: Firestore, e164: string) {
  return firestore.collection('numberRoutes').doc(e164) as DocumentReference<NumberRoute>;
}

export function getParentWorkspaceId({path}: {path: string}): string {
  const [rootCollection, workspaceId] = path.split('/');
  if (rootCollection !== 'workspaces' || !workspaceId) {
    throw new Error(`path must start with workspaces/{id}, received ${path}`);
  }
  return workspaceId;
}

/** Throws notFound if the document does not exist. */
export async function loadDocument<Data>(reference: DocumentReference<Data>): Promise<Data> {
  const data = (await reference.get()).data();
  if (data === undefined) {
    throw new CommandError('notFound', `Document ${reference.path} does not exist`);
  }
  return data;
}

export async function loadDocuments<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

export function loadWorkspace(scope: WorkspaceScope): Promise<Workspace> {
  return loadDocument(getWorkspaceRef(scope));
}

export function loadSettings(scope: WorkspaceScope): Promise<WorkspaceSettings> {
  return loadDocument(getCollection(scope, 'settings').doc(CURRENT_DOCUMENT_ID));
}

export function loadPlan(scope: WorkspaceScope): Promise<Plan> {
  return loadDocument(getCollection(scope, 'plan').doc(CURRENT_DOCUMENT_ID));
}
