import {z} from 'zod';

import {idSchema} from '../common';

export const MAX_PROMPT_LENGTH = 600;

export const skillSchema = z.string().trim().min(1).max(40);

/** Where a number, a menu option, closed hours or a queue overflow sends the caller. */
export const routeTargetSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ivr'), id: idSchema}),
  z.object({type: z.literal('queue'), id: idSchema, skill: skillSchema.nullish()}),
  z.object({type: z.literal('user'), id: idSchema}),
  z.object({type: z.literal('voicemail')}),
  z.object({type: z.literal('message'), text: z.string().trim().min(1).max(MAX_PROMPT_LENGTH)}),
]);
export type RouteTarget = z.infer<typeof routeTargetSchema>;
