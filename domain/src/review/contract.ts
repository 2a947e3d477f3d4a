import {z} from 'zod';

import type {QualityRecord} from './qualityRecord';
import type {ReviewComment} from './reviewComment';
import type {Transcript} from './transcript';
import {defineCommand} from '../api/defineCommand';
import {idSchema, type EpochMs} from '../common';

export const reviewCommands = {
  setCallFlagged: defineCommand({
    access: 'supervisor',
    input: z.object({callId: idSchema, isFlagged: z.boolean()}),
  }),
};

export interface ReviewCollections {
  /** Stored under a call's id until its analysis commits, so that a lost timer can be recovered. */
  pendingAnalyses: {dueAt: EpochMs};
  qualityRecords: QualityRecord;
  reviewComments: ReviewComment;
  transcripts: Transcript;
}
