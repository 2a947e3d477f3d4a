import type {WorkspaceSettings} from './workspace';

export const workspaceCommands = {};

export type WorkspaceErrorCode = never;

export interface SettingsCollections {
  settings: WorkspaceSettings;
}
