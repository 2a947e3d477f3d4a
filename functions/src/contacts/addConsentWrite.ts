import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import {getConsentChange, type ContactRestrictions, type PhoneConsent} from '@domain';

import {addGuardedWrite} from '../server';

/** The precondition keeps a member's request from overwriting a STOP that arrived after the read. */
export function addConsentWrite(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<PhoneConsent>,
  requested: Partial<ContactRestrictions>,
): void {
  const change = getConsentChange(snapshot.data() ?? {}, requested);
  if (Object.keys(change).length > 0) {
    addGuardedWrite(batch, snapshot, change);
  }
}
