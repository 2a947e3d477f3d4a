import type {AppFeature} from '@core/registry';

export type PlanRoutes = {};

export const planFeature: AppFeature<PlanRoutes> = {};
