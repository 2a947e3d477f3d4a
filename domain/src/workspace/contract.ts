import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {dispositionSchema, newWorkspaceSchema, workspaceFieldsSchema} from './settingsSchemas';
import type {WorkspaceSettings} from './workspace';

export const workspaceCommands = {
  /** Repeating a requestId returns the workspace of the first request. */
  createWorkspace: defineCommand({
    access: 'signedIn',
    input: newWorkspaceSchema.extend({requestId: idSchema}),
    output: z.object({workspaceId: idSchema}),
  }),
  /** Changes only the fields that the input has. */
  updateWorkspace: defineCommand({access: 'admin', input: workspaceFieldsSchema.partial()}),
  saveDisposition: defineCommand({access: 'admin', input: dispositionSchema}),
  deleteWorkspace: defineCommand({access: 'admin', input: z.object({}), workload: 'bulk'}),
};

export type WorkspaceErrorCode =
  | 'dispositionLabelTaken'
  | 'dispositionLimitReached'
  | 'lastDisposition'
  | 'sendWindowEmpty'
  | 'trialLimitReached'
  | 'workspaceHasCalls'
  | 'workspaceHasMembers';

export interface SettingsCollections {
  settings: WorkspaceSettings;
}
