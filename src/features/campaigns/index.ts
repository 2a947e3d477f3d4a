import type {AppFeature} from '@core/registry';

export type CampaignsRoutes = {};

export const campaignsFeature: AppFeature<CampaignsRoutes> = {};
