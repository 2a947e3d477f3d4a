import {partition} from 'es-toolkit';
import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {
  claimMessage,
  CommandError,
  createSendWindowCheck,
  getDispatchBlock,
  type Campaign,
  type CampaignStallReason,
  type Message,
  type MessageChange,
  type SendWindowCheck,
} from '@domain';

import {reserveDailyUsage} from '../compliance';
import {addMessageWrites} from '../messages';
import {
  loadPlan,
  loadSettings,
  loadSnapshotsById,
  loadWorkspace,
  type WorkspaceContext,
} from '../server';
import {resolveSendTimezones} from './resolveSendTimezones';

interface ClaimResult {
  claimedMessages: Message[];
  /** Set if the plan allows none of the messages that could otherwise be sent. */
  stallReason: CampaignStallReason | null;
}

/** Returns the messages that today's volume allows. A deferred message is counted only once. */
async function reserveUsage(context: WorkspaceContext, messages: Message[]): Promise<Message[]> {
  const [countedMessages, newMessages] = partition(messages, ({claimCount}) => claimCount > 0);
  if (newMessages.length === 0) {
    return countedMessages;
  }
  try {
    const grantedCount = await reserveDailyUsage(context, 'campaignMessage', newMessages.length);
    return [...countedMessages, ...newMessages.slice(0, grantedCount)];
  } catch (error) {
    if (error instanceof CommandError && error.code === 'dailyMessageLimitReached') {
      return countedMessages;
    }
    throw error;
  }
}

/** A message has no timezones if the send window was open in all possible zones at its creation. */
async function addMissingTimezones(
  message: Message,
  fallbackTimezone: string,
  checkSendWindow: SendWindowCheck,
): Promise<Message> {
  if (message.timezones.length > 0) {
    return message;
  }
  const recipient = {phone: message.phone, timezone: null};
  return {
    ...message,
    timezones: await resolveSendTimezones(recipient, fallbackTimezone, checkSendWindow),
  };
}

/**
 * Claims up to claimLimit of the due messages and, in the same commit, holds or ends those that
 * must not be sent. claimLimit is 0 if the campaign's number can no longer send.
 */
export async function claimDueMessages(
  context: WorkspaceContext,
  {expiresAt}: Campaign,
  snapshots: QueryDocumentSnapshot<Message>[],
  claimLimit: number,
): Promise<ClaimResult> {
  const messages = snapshots.map(snapshot => snapshot.data());
  const phones = messages.map(({phone}) => phone);
  const [consents, {sendWindow, blockedCountries}, plan, workspace] = await Promise.all([
    loadSnapshotsById(context, 'phoneConsents', phones),
    loadSettings(context),
    loadPlan(context),
    loadWorkspace(context),
  ]);
  const now = context.clock.now();
  const conditions = {
    isExpired: now >= expiresAt,
    hasSender: claimLimit > 0,
    blockedCountries,
    checkSendWindow: createSendWindowCheck(sendWindow, expiresAt, now),
  };
  const changesById = new Map<string, MessageChange | null>();
  for (const [index, storedMessage] of messages.entries()) {
    const message = await addMissingTimezones(
      storedMessage,
      workspace.timezone,
      conditions.checkSendWindow,
    );
    changesById.set(
      message.id,
      getDispatchBlock(message, consents[index]?.data() ?? {}, conditions),
    );
  }

  const sendableMessages = messages.filter(({id}) => !changesById.get(id)).slice(0, claimLimit);
  const isInPlan = plan.features.includes('campaigns');
  const allowedMessages = isInPlan ? await reserveUsage(context, sendableMessages) : [];
  allowedMessages.forEach(message => changesById.set(message.id, claimMessage(message, now)));

  const batch = context.firestore.batch();
  const changedMessages = addMessageWrites(
    context,
    batch,
    snapshots,
    ({id}) => changesById.get(id) ?? null,
  );
  await batch.commit();

  const isStalled = sendableMessages.length > 0 && allowedMessages.length === 0;
  const stallReason = isInPlan ? 'dailyLimit' : 'notInPlan';
  return {
    claimedMessages: changedMessages.filter(({state}) => state === 'sending'),
    stallReason: isStalled ? stallReason : null,
  };
}
