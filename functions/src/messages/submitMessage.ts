import {formatClientReference, type Message, type SendOutcome} from '@domain';

import type {WorkspaceContext} from '../server';
import {TelephonyError} from '../telephony';

/** Submits a claimed message to the carrier once. Never rejects. */
export async function submitMessage(
  {telephony, workspaceId, logger}: WorkspaceContext,
  {id, commandId, phone, body}: Message,
  senderPhone: string,
): Promise<SendOutcome> {
  const clientReference = formatClientReference({workspaceId, documentId: id});
  try {
    await telephony.sendSms({commandId, clientReference, from: senderPhone, to: phone, body});
    return {type: 'accepted'};
  } catch (error) {
    if (!(error instanceof TelephonyError)) {
      logger.error(`sendSms threw an unexpected error for message ${clientReference}`, error);
      return {type: 'unconfirmed'};
    }
    if (error.code === 'rateLimited' || error.code === 'unavailable') {
      return {type: 'deferred', retryAfterMs: error.retryAfterMs ?? 0};
    }
    return {type: error.code === 'unconfirmed' ? 'unconfirmed' : 'refused'};
  }
}
