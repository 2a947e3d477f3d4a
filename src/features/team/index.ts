import type {AppFeature} from '@core/registry';

export type TeamRoutes = {};

export const teamFeature: AppFeature<TeamRoutes> = {};
