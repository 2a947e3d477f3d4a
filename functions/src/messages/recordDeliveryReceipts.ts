import {chunk, groupBy} from 'es-toolkit';

import {applyDeliveryReceipts, parseClientReference, type TelephonyEventOf} from '@domain';

import {waitForAll, type ServerContext} from '../server';
import {updateMessages} from './messageChanges';

const MESSAGES_PER_COMMIT = 200;

export function recordDeliveryReceipts(
  context: ServerContext,
  events: TelephonyEventOf<'sms.status'>[],
): Promise<void> {
  const receipts = events.flatMap(event => {
    const reference = parseClientReference(event.clientReference);
    const commandId = parseClientReference(event.commandId)?.documentId ?? null;
    return reference ? {...event, ...reference, commandId} : [];
  });
  const receiptsByWorkspaceId = groupBy(receipts, ({workspaceId}) => workspaceId);

  return waitForAll(
    Object.entries(receiptsByWorkspaceId).map(async ([workspaceId, workspaceReceipts]) => {
      const receiptsByMessageId = groupBy(workspaceReceipts, ({documentId}) => documentId);
      for (const messageIds of chunk(Object.keys(receiptsByMessageId), MESSAGES_PER_COMMIT)) {
        await updateMessages({...context, workspaceId}, messageIds, message =>
          applyDeliveryReceipts(message, receiptsByMessageId[message.id] ?? []),
        );
      }
    }),
  );
}
