import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

import {assertBelowLimit, buildDefaultSettings, MAX_TRIAL_COUNT, TRIAL_PLAN} from '@domain';

import {
  addGuardedWrite,
  getCollection,
  getPlanRef,
  getSettingsRef,
  getWorkspaceRef,
  retryOnConflict,
  type CommandHandler,
} from '../server';
import {buildMember, deriveDocumentId, getVerifiedEmail} from '../team/identity';

interface TrialRecord {
  workspaceIds: string[];
}

/** Keyed by the address without its +tag, so neither an alias nor a new account resets the count. */
function getTrialRecordRef(firestore: Firestore, email: string) {
  const recordId = deriveDocumentId(email.replace(/\+.*@/, '@'));
  return firestore.collection('trialRecords').doc(recordId) as DocumentReference<TrialRecord>;
}

export const createWorkspace: CommandHandler<'createWorkspace'> = async (context, input) => {
  const {requestId, name, timezone, defaultCountry} = input;
  const {firestore, idToken} = context;
  const recordRef = getTrialRecordRef(firestore, getVerifiedEmail(context));
  // A client that chose the id could take over the paid plan of a deleted workspace.
  const workspaceId = deriveDocumentId(`${idToken.uid}/${requestId}`);
  const scope = {firestore, workspaceId};
  const admin = await buildMember(context, {workspaceId, role: 'admin', skills: [], queueIds: []});

  await retryOnConflict(async () => {
    const record = await recordRef.get();
    const previousIds = record.data()?.workspaceIds ?? [];
    if (previousIds.includes(workspaceId)) {
      return;
    }
    assertBelowLimit('trialLimitReached', previousIds.length, MAX_TRIAL_COUNT);
    const settings = buildDefaultSettings(name, defaultCountry);
    const batch = firestore
      .batch()
      .create(getWorkspaceRef(scope), {id: workspaceId, name, timezone, createdAt: admin.createdAt})
      .create(getSettingsRef(scope), settings)
      .create(getPlanRef(scope), TRIAL_PLAN)
      .create(getCollection(scope, 'users').doc(admin.id), admin);
    addGuardedWrite(batch, record, {workspaceIds: [...previousIds, workspaceId]});
    await batch.commit();
  });
  return {workspaceId};
};
