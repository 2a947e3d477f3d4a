import {pick} from 'es-toolkit';

import {
  canRetryMessage,
  claimMessage,
  CommandError,
  getMessageLengthError,
  selectThreadSender,
} from '@domain';

import {
  getCollection,
  loadDocument,
  loadDocuments,
  loadSettings,
  type CommandHandler,
  type WorkspaceScope,
} from '../server';
import {authorizeDirectMessage, deliverDirectMessage, sendDirectMessage} from './directMessages';
import {updateMessages} from './messageChanges';

async function loadThreadSenderId(scope: WorkspaceScope, phone: string): Promise<string> {
  const [phoneNumbers, threadSnapshot, {defaultNumberId}] = await Promise.all([
    loadDocuments(getCollection(scope, 'numbers')),
    getCollection(scope, 'messageThreads').doc(phone).get(),
    loadSettings(scope),
  ]);
  const lastNumberId = threadSnapshot.data()?.numberId ?? null;
  const sender = selectThreadSender(phoneNumbers, phone, lastNumberId, defaultNumberId);
  if (!sender) {
    throw new CommandError(
      'smsSenderUnavailable',
      `Workspace ${scope.workspaceId} has no SMS number`,
    );
  }
  return sender.id;
}

export const sendMessage: CommandHandler<'sendMessage'> = async (
  context,
  {messageId, ...input},
) => {
  const lengthError = getMessageLengthError(input.body);
  if (lengthError) {
    throw lengthError;
  }
  const messageRef = getCollection(context, 'messages').doc(messageId);
  // A repeated command must succeed even if the first one used the last of the daily volume.
  if (!(await messageRef.get()).exists) {
    await sendDirectMessage(context, {
      ...input,
      id: messageId,
      numberId: input.numberId ?? (await loadThreadSenderId(context, input.phone)),
      origin: 'member',
      authorId: context.member.id,
      authorName: context.member.name,
    });
  }
  return pick(await loadDocument(messageRef), ['state', 'reason']);
};

export const retryMessage: CommandHandler<'retryMessage'> = async (context, {messageId}) => {
  const message = await loadDocument(getCollection(context, 'messages').doc(messageId));
  if (!canRetryMessage(message)) {
    return;
  }
  const sender = await authorizeDirectMessage(context, message);
  const [claimedMessage] = await updateMessages(context, [messageId], current =>
    canRetryMessage(current) ? claimMessage(current, context.clock.now()) : null,
  );
  if (claimedMessage) {
    await deliverDirectMessage(context, claimedMessage, sender);
  }
};
