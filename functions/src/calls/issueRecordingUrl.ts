import {CommandError, type Recording, type TelephonyResult} from '@domain';

import type {ServerContext} from '../server';
import {isTelephonyError, retryCarrierRequest} from '../telephony';

/** The caller must have checked the member's access. */
export async function issueRecordingUrl(
  context: ServerContext,
  {id: recordingId}: Recording,
): Promise<TelephonyResult<'getRecordingUrl'>> {
  try {
    return await retryCarrierRequest(context, () =>
      context.telephony.getRecordingUrl({recordingId}),
    );
  } catch (error) {
    if (isTelephonyError(error, 'notFound')) {
      throw new CommandError('recordingUnavailable', `The carrier has no recording ${recordingId}`);
    }
    throw error;
  }
}
