import {groupBy, sortBy} from 'es-toolkit';

import {
  applyInboundMessage,
  CommandError,
  createMessage,
  getAutoReplyBody,
  getContactName,
  getThreadId,
  type AutoReplyKind,
  type Message,
  type TelephonyEventOf,
} from '@domain';

import {addPhoneConsentWrites, loadPhoneConsent} from '../compliance';
import {
  addGuardedWrite,
  getCollection,
  getNumberRouteRef,
  loadSettings,
  loadWorkspace,
  retryOnConflict,
  waitForAll,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {addCampaignResponseWrites} from './addCampaignResponseWrites';
import {sendDirectMessage} from './directMessages';
import {loadThreadSnapshots} from './threadDocuments';

type ReceivedEvent = TelephonyEventOf<'sms.received'>;

/** Commits the message with its thread and consent. Has no effect on a redelivery. */
function storeInboundMessage(
  context: WorkspaceContext,
  receivedMessage: Message,
): Promise<AutoReplyKind | undefined> {
  const {id, phone} = receivedMessage;
  const messageRef = getCollection(context, 'messages').doc(id);
  return retryOnConflict(async () => {
    const {threadSnapshot, contactSnapshot} = await loadThreadSnapshots(context, phone);
    // These reads follow the thread's, so its precondition covers them too.
    const [{exists}, consent] = await Promise.all([
      messageRef.get(),
      loadPhoneConsent(context, phone),
    ]);
    if (exists) {
      return undefined;
    }
    const message = {
      ...receivedMessage,
      contactId: contactSnapshot?.id ?? null,
      contactName: contactSnapshot ? getContactName(contactSnapshot.data()) : null,
    };
    const {kind, thread, consentChange, autoReply} = applyInboundMessage(
      threadSnapshot.data() ?? null,
      consent,
      message,
    );

    const batch = context.firestore.batch().create(messageRef, message);
    addGuardedWrite(batch, threadSnapshot, thread);
    if (consentChange) {
      await addPhoneConsentWrites(context, batch, phone, consentChange);
    }
    if (kind !== 'optIn') {
      const responseField = kind === 'optOut' ? 'hasOptOut' : 'hasReply';
      await addCampaignResponseWrites(context, batch, phone, responseField);
    }
    await batch.commit();
    return autoReply;
  });
}

async function sendAutoReply(
  context: WorkspaceContext,
  {id, phone, numberId}: Message,
  kind: AutoReplyKind,
): Promise<void> {
  const [{name}, {helpText}] = await Promise.all([loadWorkspace(context), loadSettings(context)]);
  const body = getAutoReplyBody(kind, name, helpText);
  try {
    await sendDirectMessage(context, {
      id: `${id}_reply`,
      phone,
      numberId,
      origin: 'autoReply',
      body,
    });
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
    context.logger.warn(`The automatic reply to message ${id} was refused: ${error.code}`);
  }
}

async function receiveMessage(serverContext: ServerContext, event: ReceivedEvent): Promise<void> {
  const route = (await getNumberRouteRef(serverContext.firestore, event.to).get()).data();
  if (!route) {
    serverContext.logger.warn(`sms.received ${event.eventId} is for unknown number ${event.to}`);
    return;
  }
  const context = {...serverContext, workspaceId: route.workspaceId};
  const message = createMessage({
    id: `in_${event.eventId}`,
    phone: getThreadId(event.from),
    numberId: route.numberId,
    origin: 'customer',
    body: event.body,
    at: event.occurredAt,
  });
  const autoReply = await storeInboundMessage(context, message);
  if (autoReply) {
    await sendAutoReply(context, message, autoReply);
  }
}

/** Handles each customer's messages in the order sent, and different customers concurrently. */
export function receiveMessages(context: ServerContext, events: ReceivedEvent[]): Promise<void> {
  const eventsBySender = groupBy(sortBy(events, ['occurredAt']), ({from}) => from);
  return waitForAll(
    Object.values(eventsBySender).map(async senderEvents => {
      for (const event of senderEvents) {
        await receiveMessage(context, event);
      }
    }),
  );
}
