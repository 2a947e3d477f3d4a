import type {WorkspaceErrorCode} from '@domain';

export const workspaceErrors: Record<WorkspaceErrorCode, string> = {};
