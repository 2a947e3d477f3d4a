import {CARRIER_EVENT_GRACE_MS, type Call} from '@domain';

import {listLegRecordings} from './listLegRecordings';
import {getCollectionGroup, loadDocuments, waitForAll, type ServerContext} from '../../server';
import {processCallEvents} from '../effects/runCallEffects';

async function recoverCallRecordings(context: ServerContext, call: Call): Promise<void> {
  const now = context.clock.now();
  const endedAt = call.endedAt ?? now;
  if (now - endedAt < CARRIER_EVENT_GRACE_MS) {
    return;
  }
  const result = await listLegRecordings(context, call.customerLeg.id, endedAt);
  await processCallEvents({...context, workspaceId: call.workspaceId}, call.id, [
    {type: 'recordingsListed', ...result},
  ]);
}

/** Asks the carrier for each recording and voicemail whose recording.ready event is overdue. */
export async function recoverRecordings(context: ServerContext): Promise<void> {
  const calls = await loadDocuments(
    getCollectionGroup(context.firestore, 'calls').where('awaitsRecording', '==', true),
  );
  await waitForAll(calls.map(call => recoverCallRecordings(context, call)));
}
