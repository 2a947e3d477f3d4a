import {chunk} from 'es-toolkit';

import type {CollectionName, WorkspaceCollections} from '@domain';
import {getCollection, type WorkspaceScope} from '@functions/server';

const BATCH_SIZE = 250;

/** Stores each document under its id. */
export async function writeDocuments<Name extends CollectionName>(
  scope: WorkspaceScope,
  name: Name,
  documents: (WorkspaceCollections[Name] & {id: string})[],
): Promise<void> {
  const collection = getCollection(scope, name);
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = scope.firestore.batch();
    batchDocuments.forEach(document => batch.set(collection.doc(document.id), document));
    await batch.commit();
  }
}
