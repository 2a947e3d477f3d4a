import {DO_NOT_CALL_DISPOSITION_ID, getAgentHandling} from '@domain';

import {updatePhoneConsent} from '../compliance';
import {getCollection, getSettingsRef, type DocumentHandler} from '../server';
import {getCallRefs} from './commit/commitCallEvent';
import {SnapshotCache} from './commit/SnapshotCache';
import {dispatchCallEvent} from './dispatchCallEvent';

export const applyWrapUp: DocumentHandler = async (context, wrapUpId) => {
  const snapshots = new SnapshotCache(context);
  const [wrapUp, settings] = await Promise.all([
    snapshots.loadData(getCollection(context, 'wrapUps').doc(wrapUpId)),
    snapshots.loadRequiredData(getSettingsRef(context)),
  ]);
  if (!wrapUp) {
    return;
  }
  const {callId, agentId, note, callbackAt} = wrapUp;
  const savedAt = Math.round(wrapUp.savedAt.toMillis());
  const [callRef, outboxRef] = getCallRefs(context, callId);
  const agentRef = getCollection(context, 'users').doc(agentId);
  await snapshots.preloadSnapshots([callRef, outboxRef, agentRef]);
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
