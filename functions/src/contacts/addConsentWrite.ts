import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import {getConsentChange, type ContactRestrictions, type PhoneConsent} from '@domain';

/** The precondition keeps a member's request from overwriting a STOP that arrived after the read. */
export function addConsentWrite(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<PhoneConsent>,
  requested: Partial<ContactRestrictions>,
): void {
  const change = getConsentChange(snapshot.data() ?? {}, requested);
  if (Object.keys(change).length === 0) {
    return;
  }
  if (snapshot.exists) {
    batch.update(snapshot.ref, {...change}, {lastUpdateTime: snapshot.updateTime});
  } else {
    batch.create(snapshot.ref, change);
  }
}
