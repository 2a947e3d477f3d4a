import {formatClientReference, type Message, type SendOutcome} from '@domain';

import type {WorkspaceContext} from '../server';
import {TelephonyError} from '../telephony';

/** Submits a claimed message to the carrier once. Never rejects. */
export async function submitMessage(
  {telephony, workspaceId, logger}: WorkspaceContext,
  message: Message,
  senderPhone: string,
): Promise<SendOutcome> {
  const {id, phone, body} = message;
  // Command ids are global at the carrier, and the app chooses message and campaign ids.
  const commandId = formatClientReference({workspaceId, documentId: message.commandId});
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
