import type {Recording} from '../calls/call';
import type {EpochMs} from '../common';

/** Stored under the id of its call. */
export interface Voicemail {
  id: string;
  contactId: string | null;
  contactName: string | null;
  /** Null when the caller withheld their number. */
  contactPhone: string | null;
  /** The workspace number that was called. */
  numberId: string;
  queueId: string | null;
  queueName: string | null;
  /** The user who was called directly. */
  userId: string | null;
  /** That user, else the queue's members. Supervisors and admins read every voicemail. */
  participantIds: string[];
  recording: Recording;
  transcriptText: string | null;
  isAfterHours: boolean;
  receivedAt: EpochMs;
  isHandled: boolean;
  handledBy: {userId: string; name: string; at: EpochMs} | null;
}
