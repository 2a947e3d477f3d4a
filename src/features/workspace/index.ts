import type {AppFeature} from '@core/registry';

export type WorkspaceRoutes = {};

export const workspaceFeature: AppFeature<WorkspaceRoutes> = {};
