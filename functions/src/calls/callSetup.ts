import type {CallPolicy, Contact, WorkspaceSettings} from '@domain';

import {
  getCollection,
  loadDocuments,
  loadPlan,
  loadSettings,
  loadWorkspace,
  type WorkspaceContext,
} from '../server';

export interface CallSetup {
  settings: WorkspaceSettings;
  policy: CallPolicy;
  contact: Contact | null;
}

async function findContact(context: WorkspaceContext, phone: string | null) {
  const contacts = getCollection(context, 'contacts').where('phone', '==', phone).limit(1);
  const [contact] = phone === null ? [] : await loadDocuments(contacts);
  return contact ?? null;
}

/** Loads, in parallel, what a new call in either direction copies into its document. */
export async function loadCallSetup(
  context: WorkspaceContext,
  customerPhone: string | null,
): Promise<CallSetup> {
  const [workspace, settings, {features}, contact] = await Promise.all([
    loadWorkspace(context),
    loadSettings(context),
    loadPlan(context),
    findContact(context, customerPhone),
  ]);
  const {isEnabled, playsNotice} = settings.recording;
  const usesTranscripts = features.includes('monitoring') || features.includes('speechAnalytics');
  const policy = {
    businessName: workspace.name,
    timezone: workspace.timezone,
    isRecorded: isEnabled,
    playsRecordingNotice: playsNotice,
    isTranscribed: isEnabled && usesTranscripts,
  };
  return {settings, policy, contact};
}
