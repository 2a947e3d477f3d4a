import type {DocumentReference} from 'firebase-admin/firestore';

import {hasTranscription, type CallPolicy, type Contact, type WorkspaceSettings} from '@domain';

import {getPlanRef, getSettingsRef, getWorkspaceRef, type WorkspaceContext} from '../server';
import {findBatchedContact} from './batchedRequests';
import {SnapshotCache} from './commit/SnapshotCache';

export interface CallSetup {
  settings: WorkspaceSettings;
  policy: CallPolicy;
  contact: Contact | null;
  /** Holds additionalRefs too. */
  snapshots: SnapshotCache;
}

/** Loads, in one round trip, what a new call in either direction copies into its document. */
export async function loadCallSetup(
  context: WorkspaceContext,
  customerPhone: string | null,
  additionalRefs: DocumentReference<unknown>[] = [],
): Promise<CallSetup> {
  const workspaceRef = getWorkspaceRef(context);
  const settingsRef = getSettingsRef(context);
  const planRef = getPlanRef(context);
  const snapshots = new SnapshotCache(context);
  const [contact] = await Promise.all([
    customerPhone === null ? null : findBatchedContact(context, customerPhone),
    snapshots.preloadSnapshots([workspaceRef, settingsRef, planRef, ...additionalRefs]),
  ]);
  const workspace = await snapshots.loadRequiredData(workspaceRef);
  const settings = await snapshots.loadRequiredData(settingsRef);
  const {features} = await snapshots.loadRequiredData(planRef);
  const {isEnabled, playsNotice} = settings.recording;
  const policy = {
    businessName: workspace.name,
    timezone: workspace.timezone,
    isRecorded: isEnabled,
    playsRecordingNotice: playsNotice,
    isTranscribed: hasTranscription(features),
  };
  return {settings, policy, contact, snapshots};
}
