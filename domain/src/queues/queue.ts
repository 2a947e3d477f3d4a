import {z} from 'zod';

import {MAX_QUEUE_WAIT_MS} from '../calls/calls.config';
import {idSchema, nameSchema, SECOND_MS, type EpochMs} from '../common';
import {routeTargetSchema, skillSchema} from '../routing/routeTarget';

/** Per workspace. Bounds the commands and listeners that read every queue. */
export const MAX_QUEUE_COUNT = 200;
export const MAX_QUEUE_PRIORITY = 5;

export const queueSettingsSchema = z.object({
  name: nameSchema,
  memberIds: z.array(idSchema).max(500),
  requiredSkills: z.array(skillSchema).max(10),
  /** Callers in a queue with a higher priority are served first. */
  priority: z.int().min(1).max(MAX_QUEUE_PRIORITY),
  maxWaitSeconds: z
    .int()
    .min(10)
    .max(MAX_QUEUE_WAIT_MS / SECOND_MS),
  callbackEnabled: z.boolean(),
  overflowTarget: routeTargetSchema,
  serviceLevelSeconds: z.int().min(1).max(600),
  /** The share (0-1) of offered calls to answer within serviceLevelSeconds. */
  serviceLevelTarget: z.number().min(0.01).max(1),
});
export type QueueSettings = z.infer<typeof queueSettingsSchema>;

export const memberSkillsSchema = z.object({skills: z.array(skillSchema).max(20)});

export interface Queue extends QueueSettings {
  id: string;
  createdAt: EpochMs;
}

export const DEFAULT_QUEUE_SETTINGS: Omit<QueueSettings, 'name'> = {
  memberIds: [],
  requiredSkills: [],
  priority: 3,
  maxWaitSeconds: 120,
  callbackEnabled: true,
  overflowTarget: {type: 'voicemail'},
  serviceLevelSeconds: 20,
  serviceLevelTarget: 0.8,
};
