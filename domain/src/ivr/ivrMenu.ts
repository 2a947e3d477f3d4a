import {z} from 'zod';

import {idSchema, nameSchema, type EpochMs} from '../common';
import {MAX_PROMPT_LENGTH, routeTargetSchema} from '../routing/routeTarget';

export const IVR_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0', '*', '#'] as const;
export type IvrDigit = (typeof IVR_DIGITS)[number];

/** Per workspace. Bounds the commands and listeners that read every menu. */
export const MAX_IVR_MENU_COUNT = 100;
export const MAX_IVR_NODE_COUNT = 50;
/** The root node has depth 1. */
export const MAX_IVR_DEPTH = 5;

/** A "node" target is a node of the same tree. An "ivr" target is another menu's root. */
export const ivrTargetSchema = z.discriminatedUnion('type', [
  ...routeTargetSchema.options,
  z.object({type: z.literal('node'), id: idSchema}),
]);
export type IvrTarget = z.infer<typeof ivrTargetSchema>;

/** Accepts an unfinished draft: an empty prompt, a duplicate digit or an option without a target. */
export const ivrNodeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  prompt: z.string().trim().max(MAX_PROMPT_LENGTH),
  options: z
    .array(z.object({digit: z.enum(IVR_DIGITS), target: ivrTargetSchema.nullable()}))
    .max(IVR_DIGITS.length),
  /** Null means voicemail. */
  timeoutTarget: ivrTargetSchema.nullable().default(null),
});
export type IvrNode = z.infer<typeof ivrNodeSchema>;
export type IvrOption = IvrNode['options'][number];

export const ivrTreeSchema = z.object({
  rootNodeId: idSchema,
  nodes: z.array(ivrNodeSchema).min(1),
});
export type IvrTree = z.infer<typeof ivrTreeSchema>;

/** What an "ivr" RouteTarget names. Calls never read the draft. */
export interface IvrMenu {
  id: string;
  name: string;
  draft: IvrTree;
  /** Incremented by each saved edit, so that a save or a publish can detect a concurrent one. */
  revision: number;
  /** The revision that new calls use. Null until the menu is first published. */
  publishedRevision: number | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** An immutable published tree, stored under getIvrVersionId. */
export interface IvrVersion {
  id: string;
  menuId: string;
  revision: number;
  tree: IvrTree;
  publishedAt: EpochMs;
}

export function getIvrVersionId(menuId: string, revision: number): string {
  return `${menuId}:${revision}`;
}
