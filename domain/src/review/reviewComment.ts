import {z} from 'zod';

import {MAX_COMMENT_LENGTH} from './review.config';
import type {EpochMs} from '../common';

export const commentFieldsSchema = z.object({
  text: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
});

/** Written by its author, who is a supervisor or an admin. The call's agents can read it. */
export interface ReviewComment {
  id: string;
  callId: string;
  authorId: string;
  authorName: string;
  text: string;
  /** The position in the recording, or null for a comment on the whole call. */
  positionMs: number | null;
  /** A Firestore server timestamp. */
  createdAt: {toMillis(): EpochMs};
}
