import type {DocumentReference, DocumentSnapshot} from 'firebase-admin/firestore';

import type {ServerContext} from '../../server';
import {loadBatchedSnapshot} from '../batchedRequests';

/**
 * Holds the reads of one commit attempt, so that a decision and the precondition that guards it
 * use the same snapshot, and so that a caller can pass in what it has already read.
 */
export class SnapshotCache {
  private readonly snapshotsByPath = new Map<string, DocumentSnapshot<unknown>>();

  constructor(private readonly context: ServerContext) {}

  addSnapshots(snapshots: DocumentSnapshot<unknown>[]): void {
    snapshots.forEach(snapshot => this.snapshotsByPath.set(snapshot.ref.path, snapshot));
  }

  /** Reads the documents that are not cached yet in one request, at one point in time. */
  async preloadSnapshots(references: DocumentReference<unknown>[]): Promise<void> {
    const missingReferences = references.filter(({path}) => !this.snapshotsByPath.has(path));
    if (missingReferences.length > 0) {
      const reads = missingReferences.map(reference =>
        loadBatchedSnapshot(this.context, reference),
      );
      this.addSnapshots(await Promise.all(reads));
    }
  }

  async loadSnapshot<Data>(reference: DocumentReference<Data>): Promise<DocumentSnapshot<Data>> {
    await this.preloadSnapshots([reference]);
    return this.snapshotsByPath.get(reference.path) as DocumentSnapshot<Data>;
  }

  async loadData<Data>(reference: DocumentReference<Data>): Promise<Data | undefined> {
    return (await this.loadSnapshot(reference)).data();
  }

  async loadRequiredData<Data>(reference: DocumentReference<Data>): Promise<Data> {
    const data = await this.loadData(reference);
    if (data === undefined) {
      throw new Error(`Document ${reference.path} does not exist`);
    }
    return data;
  }
}
