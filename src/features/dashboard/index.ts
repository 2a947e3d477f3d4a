import type {AppFeature} from '@core/registry';

export type DashboardRoutes = {};

export const dashboardFeature: AppFeature<DashboardRoutes> = {};
