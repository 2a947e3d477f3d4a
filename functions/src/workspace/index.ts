import type {ServerFeature} from '../server';

export const workspaceFeature: ServerFeature = {};
