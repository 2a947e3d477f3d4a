import {DO_NOT_CALL_DISPOSITION_ID, getAgentHandling, type WrapUp} from '@domain';

import {updatePhoneConsent} from '../compliance';
import {getCollection, loadSettings, type DocumentHandler, type WorkspaceContext} from '../server';
import {getCallRefs} from './commit/commitCallEvent';
import {SnapshotCache} from './commit/SnapshotCache';
import {dispatchCallEvent} from './dispatchCallEvent';

async function loadWrapUp(context: WorkspaceContext, id: string): Promise<WrapUp | undefined> {
  return (await getCollection(context, 'wrapUps').doc(id).get()).data();
}

export const applyWrapUp: DocumentHandler = async (context, wrapUpId) => {
  const [wrapUp, settings] = await Promise.all([
    loadWrapUp(context, wrapUpId),
    loadSettings(context),
  ]);
  if (!wrapUp) {
    return;
  }
  const {callId, agentId, note, callbackAt} = wrapUp;
  const savedAt = Math.round(wrapUp.savedAt.toMillis());
  const [callRef, outboxRef] = getCallRefs(context, callId);
  const snapshots = new SnapshotCache(context.firestore);
  await snapshots.preloadSnapshots([callRef, outboxRef]);
  const call = await snapshots.loadData(callRef);
  const handling = call && getAgentHandling(call, agentId);
  if (!call || !handling || handling.wrapUpSavedAt === savedAt) {
    return;
  }

  // The consent is written first, so that it holds before the agent is released.
  if (wrapUp.disposition === DO_NOT_CALL_DISPOSITION_ID && call.customerPhone !== null) {
    await updatePhoneConsent(context, call.customerPhone, {doNotCall: true});
  }
  const disposition = settings.dispositions.find(({id}) => id === wrapUp.disposition) ?? null;
  await dispatchCallEvent(
    context,
    callId,
    {type: 'wrapUpSaved', userId: agentId, disposition, note, callbackAt, savedAt},
    {snapshots},
  );
};
