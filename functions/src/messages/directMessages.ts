import {
  addMessageToThread,
  advanceMessageState,
  applySendOutcome,
  claimMessage,
  CommandError,
  createMessage,
  getContactName,
  getDestinationBlock,
  getSendBackoffMs,
  MIN_SEND_BACKOFF_MS,
  SECOND_MS,
  type Message,
  type PhoneNumber,
  type SendOutcome,
} from '@domain';

import {loadPhoneConsent, reserveDailyUsage} from '../compliance';
import {
  addGuardedWrite,
  getCollection,
  loadSettings,
  retryOnConflict,
  type WorkspaceContext,
} from '../server';
import {updateMessages} from './messageChanges';
import {loadSmsSender, postponeCampaignSends} from './smsSender';
import {submitMessage} from './submitMessage';
import {loadThreadSnapshots} from './threadDocuments';

/** The total time that one request waits for a busy carrier. */
const RETRY_BUDGET_MS = 7 * SECOND_MS;

type DirectMessageFields = Pick<Message, 'id' | 'phone' | 'numberId' | 'origin' | 'body'> &
  Partial<Pick<Message, 'authorId' | 'authorName'>>;

/** Throws unless the message may be sent now. Counts it as daily usage and returns its sender. */
export async function authorizeDirectMessage(
  context: WorkspaceContext,
  {phone, numberId, origin}: DirectMessageFields,
): Promise<PhoneNumber> {
  const [sender, consent, {blockedCountries}] = await Promise.all([
    loadSmsSender(context, numberId),
    loadPhoneConsent(context, phone),
    loadSettings(context),
  ]);
  // An automatic reply answers the customer's own keyword, so it is exempt from the opt-out.
  if (consent.optOutSms && origin !== 'autoReply') {
    throw new CommandError('recipientOptedOut', `${phone} has optOutSms set`);
  }
  const destinationBlock = getDestinationBlock(phone, blockedCountries);
  if (destinationBlock) {
    throw new CommandError(destinationBlock, `Messages to ${phone} are blocked`);
  }
  await reserveDailyUsage(context, 'message');
  return sender;
}

/** Retries inside the request, so that a member's next message cannot overtake this one. */
async function submitWithRetries(
  context: WorkspaceContext,
  message: Message,
  sender: PhoneNumber,
): Promise<SendOutcome> {
  let totalDelayMs = 0;
  for (let failureCount = 1; ; failureCount += 1) {
    const outcome = await submitMessage(context, message, sender.e164);
    if (outcome.type !== 'deferred') {
      return outcome;
    }
    const delayMs = getSendBackoffMs(failureCount, outcome.retryAfterMs);
    totalDelayMs += delayMs;
    if (totalDelayMs > RETRY_BUDGET_MS) {
      return outcome;
    }
    await postponeCampaignSends(context, sender.id, delayMs + MIN_SEND_BACKOFF_MS);
    await context.clock.sleep(delayMs);
    if (message.origin === 'member' && (await loadPhoneConsent(context, message.phone)).optOutSms) {
      return outcome;
    }
  }
}

/** Submits a claimed one-to-one message and records the outcome. */
export async function deliverDirectMessage(
  context: WorkspaceContext,
  message: Message,
  sender: PhoneNumber,
): Promise<void> {
  const outcome = await submitWithRetries(context, message, sender);
  await updateMessages(context, [message.id], current =>
    outcome.type === 'deferred'
      ? advanceMessageState(current, 'failed', 'carrierUnavailable')
      : applySendOutcome(current, outcome, context.clock.now()),
  );
}

/** Returns null if a message with this id exists. */
function createClaimedMessage(
  context: WorkspaceContext,
  fields: DirectMessageFields,
): Promise<Message | null> {
  const messageRef = getCollection(context, 'messages').doc(fields.id);
  return retryOnConflict(async () => {
    const [{exists}, {threadSnapshot, contactSnapshot}] = await Promise.all([
      messageRef.get(),
      loadThreadSnapshots(context, fields.phone),
    ]);
    if (exists) {
      return null;
    }
    const now = context.clock.now();
    const queuedMessage = createMessage({
      ...fields,
      contactId: contactSnapshot?.id ?? null,
      contactName: contactSnapshot ? getContactName(contactSnapshot.data()) : null,
      at: now,
    });
    const message = {...queuedMessage, ...claimMessage(queuedMessage, now)};

    const batch = context.firestore.batch().create(messageRef, message);
    addGuardedWrite(
      batch,
      threadSnapshot,
      addMessageToThread(threadSnapshot.data() ?? null, message),
    );
    if (contactSnapshot && message.origin === 'member') {
      const precondition = {lastUpdateTime: contactSnapshot.updateTime};
      batch.update(contactSnapshot.ref, {lastContactedAt: now}, precondition);
    }
    await batch.commit();
    return message;
  });
}

/** Sends a member's message or an automatic reply, at most once for each id. */
export async function sendDirectMessage(
  context: WorkspaceContext,
  fields: DirectMessageFields,
): Promise<void> {
  const sender = await authorizeDirectMessage(context, fields);
  const message = await createClaimedMessage(context, fields);
  if (message) {
    await deliverDirectMessage(context, message, sender);
  }
}
