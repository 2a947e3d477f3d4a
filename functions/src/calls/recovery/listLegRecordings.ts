import {DAY_MS, type EpochMs, type TelephonyResult} from '@domain';

import type {ServerContext} from '../../server';
import {isTelephonyError, retryCarrierRequest} from '../../telephony';

/** A recording that is still processing this long after its leg ended is no longer awaited. */
const RECORDING_TIMEOUT_MS = DAY_MS;

/** The list also counts as complete for an unknown leg, and after RECORDING_TIMEOUT_MS. */
export async function listLegRecordings(
  context: ServerContext,
  legId: string,
  endedAt: EpochMs,
): Promise<TelephonyResult<'listRecordings'>> {
  try {
    const {recordings, isComplete} = await retryCarrierRequest(context, () =>
      context.telephony.listRecordings({legId}),
    );
    const hasTimedOut = context.clock.now() - endedAt >= RECORDING_TIMEOUT_MS;
    return {recordings, isComplete: isComplete || hasTimedOut};
  } catch (error) {
    if (!isTelephonyError(error, 'notFound')) {
      throw error;
    }
    return {recordings: [], isComplete: true};
  }
}
