import {z} from 'zod';

import type {IvrIssue} from './findIvrIssues';
import type {IvrDailyCount} from './ivrDailyCount';
import {ivrTreeSchema, type IvrMenu, type IvrVersion} from './ivrMenu';
import type {IvrLimit} from './ivrTree';
import {defineCommand} from '../api/defineCommand';
import {idSchema, nameSchema} from '../common';

const menuIdInputSchema = z.object({menuId: idSchema});

/** revision is the one that the editor shows. Any other is refused with ivrMenuChanged. */
const revisionInputSchema = menuIdInputSchema.extend({revision: z.int().positive()});

export const ivrCommands = {
  /** Idempotent on menuId. */
  createIvrMenu: defineCommand({
    access: 'admin',
    input: menuIdInputSchema.extend({name: nameSchema}),
  }),
  /** Repeating a save whose response was lost returns the same revision. */
  saveIvrDraft: defineCommand({
    access: 'admin',
    input: revisionInputSchema.extend({draft: ivrTreeSchema}),
    output: z.custom<Pick<IvrMenu, 'revision'>>(),
  }),
  /** Publishes the draft only if the returned issues are empty. */
  publishIvrMenu: defineCommand({
    access: 'admin',
    input: revisionInputSchema,
    output: z.custom<{issues: IvrIssue[]}>(),
  }),
  /** Replaces the draft with the published tree. */
  discardIvrDraft: defineCommand({
    access: 'admin',
    input: revisionInputSchema,
    output: z.custom<IvrMenu>(),
  }),
  deleteIvrMenu: defineCommand({access: 'admin', input: menuIdInputSchema}),
};

export type IvrErrorCode = 'ivrMenuChanged' | 'ivrMenuLimitReached' | IvrLimit;

export interface IvrCollections {
  ivrMenus: IvrMenu;
  ivrVersions: IvrVersion;
  ivrDailyCounts: IvrDailyCount;
}
