import type {DocumentData, DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

/** Writes data, and fails the commit if the document was created or changed after snapshot. */
export function addGuardedWrite<Data extends DocumentData>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Data>,
  data: NoInfer<Data>,
): void {
  if (snapshot.exists) {
    batch.update(snapshot.ref, data as DocumentData, {lastUpdateTime: snapshot.updateTime});
  } else {
    batch.create(snapshot.ref, data);
  }
}

/** Commits addGuardedWrite alone. */
export async function commitGuardedWrite<Data extends DocumentData>(
  snapshot: DocumentSnapshot<Data>,
  data: NoInfer<Data>,
): Promise<void> {
  const batch = snapshot.ref.firestore.batch();
  addGuardedWrite(batch, snapshot, data);
  await batch.commit();
}
