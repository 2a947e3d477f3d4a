import {DAY_MS, type EpochMs} from '../common';
import {classifySmsReply, type AutoReplyKind, type SmsReplyKind} from './classifySmsReply';
import {isMessageInThread, type Message} from './message';
import {MAX_AUTO_REPLIES_PER_DAY, REPLY_ATTRIBUTION_WINDOW_MS} from './messages.config';
import {addMessageToThread, type MessageThread} from './messageThread';
import type {PhoneConsent} from '../compliance/consent';

interface ReplyEffects {
  threadChange?: Partial<MessageThread>;
  consentChange?: PhoneConsent;
  autoReply?: AutoReplyKind;
}

export interface InboundMessageResult extends Omit<ReplyEffects, 'threadChange'> {
  kind: SmsReplyKind;
  thread: MessageThread;
}

function getReplyEffects(
  kind: SmsReplyKind,
  message: Message,
  consent: PhoneConsent,
  consentChangedAt: EpochMs | null,
): ReplyEffects {
  if (kind === 'help') {
    return {autoReply: kind};
  }
  if (kind === 'message' || message.at < (consentChangedAt ?? 0)) {
    return {};
  }
  if (kind === 'possibleOptOut') {
    return consent.optOutSms
      ? {}
      : {
          threadChange: {possibleOptOutBody: message.body},
          consentChange: {isCampaignSuspended: true},
        };
  }
  const optOutSms = kind === 'optOut';
  return {
    threadChange: {possibleOptOutBody: null, consentChangedAt: message.at},
    consentChange: {optOutSms, optOutSource: 'customer', isCampaignSuspended: false},
    autoReply: optOutSms === Boolean(consent.optOutSms) ? undefined : kind,
  };
}

/** Records effects.autoReply in the thread, or drops it if its kind has reached the daily limit. */
function applyAutoReplyLimit(
  effects: ReplyEffects,
  thread: MessageThread,
  receivedAt: EpochMs,
): ReplyEffects {
  const {autoReply: kind, threadChange} = effects;
  if (!kind) {
    return effects;
  }
  const replies = thread.recentAutoReplies.filter(({at}) => receivedAt - at < DAY_MS);
  if (replies.filter(reply => reply.kind === kind).length >= MAX_AUTO_REPLIES_PER_DAY) {
    return {...effects, autoReply: undefined};
  }
  const recentAutoReplies = [...replies, {kind, at: receivedAt}];
  return {...effects, threadChange: {...threadChange, recentAutoReplies}};
}

/** Returns what a received message does to its thread and to the sender's consent. */
export function applyInboundMessage(
  previousThread: MessageThread | null,
  consent: PhoneConsent,
  message: Message,
): InboundMessageResult {
  const kind = classifySmsReply(message.body);
  const thread = addMessageToThread(previousThread, message);
  const {threadChange, ...effects} = applyAutoReplyLimit(
    getReplyEffects(kind, message, consent, thread.consentChangedAt),
    thread,
    message.at,
  );
  // A keyword that is answered automatically needs a member only if its thread already exists.
  const isHandled = effects.autoReply !== undefined && previousThread === null;
  const unreadCount = thread.unreadCount + (isHandled ? 0 : 1);
  return {
    ...effects,
    kind,
    thread: {...thread, ...threadChange, unreadCount, isUnread: unreadCount > 0},
  };
}

export function getAutoReplyBody(
  kind: AutoReplyKind,
  workspaceName: string,
  helpText: string,
): string {
  return {
    optOut: `${workspaceName}: you have opted out and will get no more texts. Reply START to opt back in.`,
    optIn: `${workspaceName}: you will get our texts again. Reply HELP for help or STOP to opt out.`,
    help: helpText,
  }[kind];
}

/**
 * Returns the campaign message that a reply at repliedAt responds to, unless a member has written
 * since. recentMessages is ordered newest first.
 */
export function findRepliedCampaignMessage(
  recentMessages: Message[],
  repliedAt: EpochMs,
): Message | null {
  const lastSent = recentMessages
    .filter(message => isMessageInThread(message) && message.state !== 'failed')
    .find(({origin}) => origin === 'member' || origin === 'campaign');
  return lastSent?.origin === 'campaign' && repliedAt - lastSent.at <= REPLY_ATTRIBUTION_WINDOW_MS
    ? lastSent
    : null;
}
