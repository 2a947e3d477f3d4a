import {z} from 'zod';

import {memberSkillsSchema, queueSettingsSchema, type Queue} from './queue';
import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';

const queueIdInputSchema = z.object({queueId: idSchema});
const memberIdsSchema = queueSettingsSchema.shape.memberIds.default([]);

export const queueCommands = {
  /** Idempotent on queueId. Those of numberIds that are unassigned are assigned to the queue. */
  createQueue: defineCommand({
    access: 'admin',
    input: queueIdInputSchema.extend({
      settings: queueSettingsSchema,
      numberIds: z.array(idSchema).max(500).default([]),
    }),
  }),
  /** Takes only what changed, so that concurrent edits of different settings both apply. */
  updateQueue: defineCommand({
    access: 'admin',
    input: queueIdInputSchema.extend({
      changes: queueSettingsSchema.omit({memberIds: true}).partial().default({}),
      addedMemberIds: memberIdsSchema,
      removedMemberIds: memberIdsSchema,
    }),
  }),
  deleteQueue: defineCommand({access: 'admin', input: queueIdInputSchema}),
  setMemberSkills: defineCommand({
    access: 'admin',
    input: memberSkillsSchema.extend({userId: idSchema}),
  }),
};

export type QueueErrorCode =
  | 'queueLimitReached'
  | 'queueNameTaken'
  | 'queueOverflowsToItself'
  | 'queueHasCallers'
  | 'queueHasCallbacks';

export interface QueueCollections {
  queues: Queue;
}
