import type {EpochMs} from '../common';
import type {TelephonyEventOf} from '../telephony';

export type MessageState =
  | 'queued'
  /** Outside the recipient's send window. */
  | 'held'
  /** Claimed by one process, which may have submitted it to the carrier. */
  | 'sending'
  /** The carrier may or may not have accepted it. */
  | 'unconfirmed'
  | 'sent'
  | 'delivered'
  | 'failed'
  /** A campaign message that will never be submitted. */
  | 'skipped'
  | 'received';

export type MessageFailureReason =
  NonNullable<TelephonyEventOf<'sms.status'>['failureReason']> | 'refused' | 'carrierUnavailable';

export type MessageSkipReason =
  'optedOut' | 'possibleOptOut' | 'blocked' | 'expired' | 'tooLong' | 'senderUnavailable';

export interface Message {
  id: string;
  /** The customer's address, which is also the id of the MessageThread. */
  phone: string;
  contactId: string | null;
  contactName: string | null;
  /** The workspace's number, in either direction. */
  numberId: string;
  direction: 'inbound' | 'outbound';
  origin: 'customer' | 'member' | 'campaign' | 'autoReply';
  authorId: string | null;
  authorName: string | null;
  body: string;
  state: MessageState;
  reason: MessageFailureReason | MessageSkipReason | null;
  /** When it was received or last claimed. Before the first claim, when it was created. */
  at: EpochMs;
  /** When the server next acts: the earliest send time, or the expiry of the claim. */
  dueAt: EpochMs | null;
  /** The carrier's idempotency key. It equals id until a member retries a failed message. */
  commandId: string;
  claimCount: number;
  campaignId: string | null;
  /** Copied from the campaign, which agents cannot read. */
  campaignName: string | null;
  /**
   * A campaign message is sent only while the send window is open in all of these zones. If there
   * are none, the sender derives them from phone.
   */
  timezones: string[];
  /** The recipient's responses to a campaign message. */
  hasReply: boolean;
  hasOptOut: boolean;
}

export type MessageChange = Partial<Message>;

type RequiredMessageField = 'id' | 'phone' | 'numberId' | 'origin' | 'body' | 'at';

/** Returns a received message if origin is "customer", else a queued one. */
export function createMessage(
  fields: Pick<Message, RequiredMessageField> & MessageChange,
): Message {
  const isInbound = fields.origin === 'customer';
  return {
    contactId: null,
    contactName: null,
    direction: isInbound ? 'inbound' : 'outbound',
    authorId: null,
    authorName: null,
    state: isInbound ? 'received' : 'queued',
    reason: null,
    dueAt: isInbound ? null : fields.at,
    commandId: fields.id,
    claimCount: 0,
    campaignId: null,
    campaignName: null,
    timezones: [],
    hasReply: false,
    hasOptOut: false,
    ...fields,
  };
}

/** A campaign message joins its thread once it has been submitted to the carrier. */
export function isMessageInThread({state}: Message): boolean {
  return state !== 'queued' && state !== 'held' && state !== 'skipped';
}

export function canRetryMessage({origin, state}: Message): boolean {
  return origin === 'member' && (state === 'failed' || state === 'unconfirmed');
}
