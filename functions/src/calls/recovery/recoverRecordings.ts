import {CARRIER_EVENT_GRACE_MS, DAY_MS, type Call, type TelephonyResult} from '@domain';

import {getCollectionGroup, loadDocuments, waitForAll, type ServerContext} from '../../server';
import {isTelephonyError, retryCarrierRequest} from '../../telephony';
import {processCallEvents} from '../effects/runCallEffects';

/** A recording that is still processing this long after its call is no longer requested. */
const RECORDING_TIMEOUT_MS = DAY_MS;

async function listRecordings(
  context: ServerContext,
  legId: string,
): Promise<TelephonyResult<'listRecordings'>> {
  try {
    return await retryCarrierRequest(context, () => context.telephony.listRecordings({legId}));
  } catch (error) {
    if (!isTelephonyError(error, 'notFound')) {
      throw error;
    }
    return {recordings: [], isComplete: true};
  }
}

async function recoverCallRecordings(context: ServerContext, call: Call): Promise<void> {
  const now = context.clock.now();
  const elapsedMs = now - (call.endedAt ?? now);
  if (elapsedMs < CARRIER_EVENT_GRACE_MS) {
    return;
  }
  const {recordings, isComplete} = await listRecordings(context, call.customerLeg.id);
  await processCallEvents({...context, workspaceId: call.workspaceId}, call.id, [
    {
      type: 'recordingsListed',
      recordings,
      isComplete: isComplete || elapsedMs >= RECORDING_TIMEOUT_MS,
    },
  ]);
}

/** Asks the carrier for each recording and voicemail whose recording.ready event is overdue. */
export async function recoverRecordings(context: ServerContext): Promise<void> {
  const calls = await loadDocuments(
    getCollectionGroup(context.firestore, 'calls').where('awaitsRecording', '==', true),
  );
  await waitForAll(calls.map(call => recoverCallRecordings(context, call)));
}
