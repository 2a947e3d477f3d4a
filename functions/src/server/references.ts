import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import {
  CURRENT_DOCUMENT_ID,
  type CollectionName,
  type NumberRoute,
  type Workspace,
  type WorkspaceCollections,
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

export function getSettingsRef(scope: WorkspaceScope) {
  return getCollection(scope, 'settings').doc(CURRENT_DOCUMENT_ID);
}

export function getPlanRef(scope: WorkspaceScope) {
  return getCollection(scope, 'plan').doc(CURRENT_DOCUMENT_ID);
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
