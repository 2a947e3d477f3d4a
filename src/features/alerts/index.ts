import type {AppFeature} from '@core/registry';

export type AlertsRoutes = {};

export const alertsFeature: AppFeature<AlertsRoutes> = {};
